import { defineString } from 'firebase-functions/params';
import { releaseChannelParts } from './channels';
import { createFunctions } from './create-functions';

export const {
  employee,
  admin,
  standing,
  pbxWebhook,
  emailWebhook,
  maxWebhook,
  webChat,
  messageCreated,
  retryRequested,
  sweep,
} = createFunctions({
  region: defineString('OFFHOOK_REGION', { description: 'The region of the Firestore database' }),
  // An operator hands in their own push sender and media store here: see docs/push-and-media.md.
  push: null,
  media: null,
  ...releaseChannelParts(),
});
