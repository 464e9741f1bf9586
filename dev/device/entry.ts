// A development build: the phone's real parts, on the emulators and the local push and media.
import { registerRootComponent } from 'expo';
import { phonePersistence } from '@/api-client/phone-backend';
import { createApp } from '@/create-app';
import { phoneParts } from '@/platform/phone';
import { registerBackgroundTask } from '@/platform/phone/background-task';
import { connectEmulators } from '../emulator-backend';
import { deviceMediaStore } from '../media/device-media-store';
import { localPushGateway } from '../push/push-gateway';
import { FIRST_PORT, portsFrom } from '../stack/addresses';

const ports = portsFrom(FIRST_PORT);

const { App, sync } = createApp({
  ...phoneParts,
  backend: connectEmulators(ports, phonePersistence(phoneParts.storage)),
  push: localPushGateway(ports, phoneParts.storage),
  media: deviceMediaStore,
});

registerBackgroundTask(sync);
registerRootComponent(App);
