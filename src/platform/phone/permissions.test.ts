import { expect, it, vi } from 'vitest';
import { phonePermissions } from './permissions';

const opened = vi.hoisted(() => []);
vi.mock('expo-contacts', () => ({}));
vi.mock('expo-notifications', () => ({}));
vi.mock('expo-linking', () => ({ openSettings: () => opened.push('the app') }));
vi.mock('../../../modules/telephony', () => ({
  telephony: { openSettings: (name) => opened.push(name) },
}));

it('opens the page of Settings that holds the permission', async () => {
  await phonePermissions.openSettings('microphone');
  await phonePermissions.openSettings('notifications');
  expect(opened).toEqual(['the app', 'notifications']);
});
