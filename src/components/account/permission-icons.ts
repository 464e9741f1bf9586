import IconAddressBook from '@tabler/icons-react-native/IconAddressBook';
import IconBatteryCharging from '@tabler/icons-react-native/IconBatteryCharging';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import type { Glyph } from '@/components/ui/icon';
import type { PermissionName } from '@/platform/permissions';

export const PERMISSION_ICONS: Record<PermissionName, Glyph> = {
  microphone: IconMicrophone,
  notifications: IconBell,
  contacts: IconAddressBook,
  bluetooth: IconBluetooth,
  background: IconBatteryCharging,
  fullScreen: IconLock,
};
