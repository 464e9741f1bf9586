import { Directory, File, Paths } from 'expo-file-system';
import type { UnsentFiles } from '../chat-parts';
import { fileIn, removeFolder } from './file-folder';

/** Where the pickers leave their copies, among them the ones that were refused as too large. */
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker'];

const unsent = (...path: string[]): Directory => new Directory(Paths.document, 'unsent', ...path);

export const phoneUnsentFiles: UnsentFiles = {
  keep: async ({ id, name }, pickedUri) => new File(pickedUri).move(fileIn(unsent(id), name)),
  async locate({ id, name }) {
    const file = fileIn(unsent(id), name);
    return file.exists ? file.uri : null;
  },
  remove: async (id) => removeFolder(unsent(id)),
  async clear() {
    removeFolder(unsent());
    for (const name of PICKER_FOLDERS) removeFolder(new Directory(Paths.cache, name));
  },
};
