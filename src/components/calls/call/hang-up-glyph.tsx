import IconPhone from '@tabler/icons-react-native/IconPhone';
import { View } from 'react-native';
import type { Glyph } from '@/components/ui/icon';

/** The handset laid down, as every phone draws it. Tabler has only the raised one. */
export const HangUpGlyph: Glyph = (props) => (
  <View style={{ transform: [{ translateY: 2 }, { rotate: '135deg' }] }}>
    <IconPhone {...props} />
  </View>
);
