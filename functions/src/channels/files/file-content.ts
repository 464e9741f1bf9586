import { extension } from 'mime-types';
import type { Attachment } from '@schemas/message';

const MAX_NAME_LENGTH = 120;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

/** A sender's file name without its folders, or the marks that can disguise an extension. */
export function fileName(
  given: string | null | undefined,
  mimeType: string,
  unnamed = 'file',
): string {
  const base = given?.split(/[/\\]/).at(-1) ?? '';
  const plain = base.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '').trim();
  const name = [...plain].slice(-MAX_NAME_LENGTH).join('');
  return /[^.]/.test(name) ? name : [unnamed, extension(mimeType)].filter(Boolean).join('.');
}

/** Only what every phone can draw counts as a picture or a video. */
export function attachmentType(mimeType: string): Attachment['type'] {
  if (/^image\/(jpe?g|png|gif|webp)$/.test(mimeType)) return 'image';
  return /^video\/(mp4|quicktime)$/.test(mimeType) ? 'video' : 'file';
}
