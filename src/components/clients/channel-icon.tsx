import IconMail from '@tabler/icons-react-native/IconMail';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconWorld from '@tabler/icons-react-native/IconWorld';
import type { ReactElement } from 'react';
import type { Channel } from '@schemas/conversation';
import { IconDisc, type Glyph } from '@/components/ui/icon';
import type { Fill } from '@/constants/colors';

const LOOKS: Record<Channel, { glyph: Glyph; fill: Fill }> = {
  web: { glyph: IconWorld, fill: 'info' },
  max: { glyph: IconMessageCircle, fill: 'violet' },
  email: { glyph: IconMail, fill: 'orange' },
};

export function ChannelIcon({ channel, size }: { channel: Channel; size?: number }): ReactElement {
  return <IconDisc {...LOOKS[channel]} size={size} />;
}
