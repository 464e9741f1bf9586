import { randomUUID } from 'node:crypto';
import type { FormData } from 'undici';
import type { OutsideFile } from '../outside';
import { ApiError } from './limits';

export interface AttachmentRequest {
  type: string;
  payload: { token?: string; photos?: Record<string, { token: string }> };
}

interface Slot {
  type: string;
  file?: OutsideFile;
  isReady?: boolean;
}

/** The stand-in's uploads and downloads. Each kind of file gives its token in another way. */
export class MaxFiles {
  private readonly slots = new Map<string, Slot>();

  constructor(private readonly baseUrl: string) {}

  openUpload(type: string): object {
    if (!['image', 'video', 'audio', 'file'].includes(type))
      throw new ApiError(400, 'proto.payload');
    const token = randomUUID();
    this.slots.set(token, { type });
    const url = `${this.baseUrl}/upload?slot=${token}`;
    return type === 'video' || type === 'audio' ? { url, token } : { url };
  }

  async upload(token: string, form: FormData): Promise<object | string> {
    const slot = this.slots.get(token);
    const data = form.get('data');
    if (!slot || !data || typeof data === 'string') throw new ApiError(400, 'proto.payload');
    const base64 = Buffer.from(await data.arrayBuffer()).toString('base64');
    slot.file = { name: data.name, mimeType: data.type, base64 };
    slot.isReady = slot.type === 'image';
    if (slot.type === 'image') return { photos: { original: { token } } };
    return slot.type === 'file' ? { token } : '<retval>1</retval>';
  }

  /** Anything but a picture is "not ready" the first time that a message uses it. */
  take({ type, payload }: AttachmentRequest): OutsideFile {
    const slot = this.slots.get(payload.token ?? payload.photos?.original?.token ?? '');
    if (!slot?.file || slot.type !== type) throw new ApiError(400, 'proto.payload');
    if (slot.isReady) return slot.file;
    slot.isReady = true;
    throw new ApiError(400, 'attachment.not.ready');
  }

  /** A customer's file, as an update carries it. */
  offer(file: OutsideFile): object {
    const type = /^(image|video|audio)\//.exec(file.mimeType)?.[1] ?? 'file';
    const token = randomUUID();
    this.slots.set(token, { type, file });
    const payload = { url: `${this.baseUrl}/download?slot=${token}`, token };
    const size = Buffer.byteLength(file.base64, 'base64');
    return type === 'file' ? { type, payload, filename: file.name, size } : { type, payload };
  }

  download(token: string): Blob {
    const file = this.slots.get(token)?.file;
    if (!file) throw new ApiError(404, 'not.found');
    return new Blob([Buffer.from(file.base64, 'base64')], { type: file.mimeType });
  }
}
