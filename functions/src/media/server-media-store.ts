import type { UploadGrant } from '@schemas/message';

/**
 * The server's half of media storage. The operator hands in a version for their own storage.
 * A key is a path of ids, made by `fileKey`. Nothing may be readable without a link.
 */
export interface ServerMediaStore {
  /**
   * Lets its holder upload this key, with exactly this size, for a short time, and only while
   * nothing is stored under it: a grant outlives the sending of its message.
   */
  grantUpload(key: string, sizeBytes: number): Promise<UploadGrant>;
  /** A short-lived address that serves the file as a download called `name`. */
  readLink(key: string, name: string): Promise<string>;
  /** Stores a file that reached the server itself. Returns the attachment's `url`. */
  put(key: string, bytes: Uint8Array): Promise<string>;
  /** Null if nothing is stored under the key. */
  read(key: string): Promise<Buffer | null>;
  /** Deletes a key, or every key below a folder. What is absent counts as deleted. */
  delete(keyOrFolder: string): Promise<void>;
}
