import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fills } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { avatarFill, initialsOf } from '@/utils/initials';
import { IconDisc } from './icon';
import { Text } from './text';

interface AvatarProps {
  /** A name without letters, such as a phone number, gives a grey silhouette. */
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const initials = initialsOf(name);
  if (!initials) return <IconDisc glyph={IconUser} fill="neutral" size={size} />;
  const backgroundColor = fills[avatarFill(name)];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        tone="onFill"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
