import { Directory, File } from 'expo-file-system';
import { safeFileName } from '@/utils/file-name';

export function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** A file gets a folder of its own, so that it can keep the name that other apps will show. */
export function fileIn(folder: Directory, name: string): File {
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, safeFileName(name));
}
