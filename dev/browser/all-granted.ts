import type { PermissionName } from '@/platform/permissions';

export const ALL_GRANTED: Record<PermissionName, 'granted'> = {
  microphone: 'granted',
  notifications: 'granted',
  contacts: 'granted',
  bluetooth: 'granted',
  background: 'granted',
  fullScreen: 'granted',
};
