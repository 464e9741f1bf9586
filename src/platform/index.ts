import type { Language } from '@schemas/device';
import type { Backend } from '@/api-client/backend';
import type { AddressBook } from './address-book';
import type { AudioDevices } from './audio-devices';
import type { ChatParts } from './chat-parts';
import type { DatePicker } from './date-picker';
import type { Foreground } from './foreground';
import type { MediaStore } from './media-store';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PushGateway } from './push-gateway';
import type { SipEngine } from './sip-engine';
import type { KeyValueStorage, Secrets } from './storage';
import type { SystemCalls } from './system-calls';

/** Everything that the app needs from outside itself. An entry point hands it to `createApp`. */
export interface Platform extends ChatParts {
  backend: Backend;
  /** The language to start in, until the user picks one. */
  systemLanguage: Language;
  storage: KeyValueStorage;
  secrets: Secrets;
  network: Network;
  foreground: Foreground;
  permissions: Permissions;
  addressBook: AddressBook;
  sipEngine: SipEngine;
  systemCalls: SystemCalls;
  audioDevices: AudioDevices;
  /** Null until the operator hands in their own. */
  push: PushGateway | null;
  /** Null until the operator hands in their own. */
  media: MediaStore | null;
  /** Leaves a notification about the app itself. */
  notify(title: string, body: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  DatePicker: DatePicker;
}
