import { shareAsync } from 'expo-sharing';
import type { ChatParts } from '../chat-parts';
import { phoneNotifications } from './message-notifications';
import { pickPhoneFiles } from './pick-files';
import { phoneUnsentFiles } from './unsent-files';

export const phoneChatParts: ChatParts = {
  pickFiles: pickPhoneFiles,
  openFile: (uri) => shareAsync(uri),
  unsentFiles: phoneUnsentFiles,
  notifications: phoneNotifications,
};
