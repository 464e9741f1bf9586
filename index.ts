import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { connectPhoneBackend } from '@/api-client/phone-backend';
import { phoneParts } from '@/platform/phone';
import { registerBackgroundTask } from '@/platform/phone/background-task';

const { App, sync } = createApp({
  ...phoneParts,
  backend: connectPhoneBackend(phoneParts.storage),
  // An operator hands in their own push gateway and media store here: see docs/push-and-media.md.
  push: null,
  media: null,
});

registerBackgroundTask(sync);
registerRootComponent(App);
