// The dev entry of the Cloud Functions.
import { createFunctions } from '../functions/src/create-functions';
import { devServerParts } from './server-parts';
import { DEMO_PROJECT, portsFrom } from './stack/addresses';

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
  region: DEMO_PROJECT.region,
  ...devServerParts(portsFrom(Number(process.env.OFFHOOK_PORT))),
});
