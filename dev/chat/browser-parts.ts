import type { Platform } from '@/platform';
import type { ChatParts } from '@/platform/chat-parts';
import { blobMediaStore, putWithProgress } from '../media/blob-media-store';
import { browserUnsentFiles, pickBrowserFiles, saveInBrowser } from './files';
import { browserNotifications } from './notifications';

export function browserChatParts(): ChatParts & Pick<Platform, 'media'> {
  return {
    media: blobMediaStore(putWithProgress),
    pickFiles: pickBrowserFiles,
    openFile: saveInBrowser,
    unsentFiles: browserUnsentFiles,
    notifications: browserNotifications,
  };
}
