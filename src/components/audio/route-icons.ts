import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import type { Glyph } from '@/components/ui/icon';
import type { AudioRoute } from '@/platform/audio-devices';

export const ROUTE_ICONS: Record<AudioRoute, Glyph> = {
  bluetooth: IconBluetooth,
  wired: IconHeadphones,
  earpiece: IconDeviceMobile,
  speaker: IconVolume,
};
