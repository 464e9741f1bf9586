import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useAttachment, type MessageFile } from '@/hooks/use-attachment';

/** A larger photo is downloaded only when it is opened. */
const LARGEST_UNASKED = 12 * 1024 * 1024;

/** Fills its parent with a photo. */
export function Thumbnail(source: MessageFile): ReactElement {
  const { messageId, file } = source;
  const { copy } = useAttachment(source, messageId === null || file.sizeBytes <= LARGEST_UNASKED);
  const [unreadable, setUnreadable] = useState<string>();
  if (!copy.data || copy.data === unreadable) {
    const failed = copy.isError || unreadable !== undefined;
    return <Icon glyph={failed ? IconPhotoOff : IconPhoto} size="lg" tone="muted" />;
  }
  return (
    <Image
      source={copy.data}
      accessibilityLabel={file.name}
      // The media store holds the copy, and signing out must leave no other.
      cachePolicy="memory"
      onError={() => setUnreadable(copy.data)}
      style={StyleSheet.absoluteFill}
    />
  );
}
