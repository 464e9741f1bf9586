import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { MAX_ATTACHMENTS, type Attachment } from '@schemas/message';
import type { PickedFile } from '../chat-parts';

/** The pickers may report no size, or the size before conversion, so the copy is measured. */
function describe(uri: string, name: string | null | undefined): PickedFile {
  const copy = new File(uri);
  return { uri, name: name ?? copy.name, sizeBytes: copy.size };
}

export async function pickPhoneFiles(type: Attachment['type']): Promise<PickedFile[]> {
  if (type === 'file') {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => describe(uri, name));
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: type === 'image' ? 'images' : 'videos',
    allowsMultipleSelection: true,
    selectionLimit: MAX_ATTACHMENTS,
    // A customer's browser cannot show an iPhone's HEIC.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName }) => describe(uri, fileName));
}
