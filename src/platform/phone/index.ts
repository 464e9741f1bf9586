import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import type { Platform } from '..';
import { phoneAddressBook } from './address-book';
import { phoneAudioDevices } from './audio-devices';
import { phoneChatParts } from './chat-parts';
import { PhoneDatePicker } from './date-picker';
import { phoneForeground } from './foreground';
import { phoneLanguage } from './language';
import { phoneNetwork } from './network';
import { notifyOnPhone } from './notify';
import { phonePermissions } from './permissions';
import { phoneSecrets } from './secrets';
import { phoneSipEngine } from './sip-engine';
import { phoneSystemCalls } from './system-calls';

/** The phone's real version of every part that needs no outside service. */
export const phoneParts = {
  ...phoneChatParts,
  systemLanguage: phoneLanguage(),
  storage: AsyncStorage,
  secrets: phoneSecrets,
  network: phoneNetwork,
  foreground: phoneForeground,
  permissions: phonePermissions,
  addressBook: phoneAddressBook,
  sipEngine: phoneSipEngine,
  systemCalls: phoneSystemCalls,
  audioDevices: phoneAudioDevices,
  notify: notifyOnPhone,
  DatePicker: PhoneDatePicker,
  async shareText(message: string): Promise<void> {
    await Share.share({ message });
  },
} satisfies Omit<Platform, 'backend' | 'push' | 'media'>;
