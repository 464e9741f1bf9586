import type { Attachment, UploadGrant } from '@schemas/message';

/** A file on the phone, with the id that its attachment will have. */
interface LocalFile extends Pick<Attachment, 'id' | 'name' | 'sizeBytes'> {
  uri: string;
}

export interface Upload {
  messageId: string;
  grant: UploadGrant;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface Download {
  /** Authors choose their files' ids, so an id is unique only within its message. */
  messageId: string;
  name: string;
  /** Asks the server for a short-lived link. It needs the network. */
  link: () => Promise<string>;
}

/** The phone's half of media storage. The operator hands in a version for their own storage. */
export interface MediaStore {
  upload(file: LocalFile, upload: Upload): Promise<Pick<Attachment, 'id' | 'url'>>;
  /** Returns the address of a copy on the phone, and downloads only what it does not hold. */
  get(id: string, download: Download): Promise<string>;
  /** Removes every copy from the phone. */
  clear(): Promise<void>;
}
