import { catchUpListeners } from '@/api-client/catch-up';
import { within } from '@/utils/within';
import { startAudio, type Audio } from './audio';
import { startCalling, type Calling } from './calling';
import { startChat, type Chat } from './chat';
import { startDeviceReport, type DeviceReport } from './device/device-report';
import { startDirectory, type Directory } from './directory/directory';
import { startInbox, type Inbox } from './inbox';
import type { Account } from './session/account';

const CATCH_UP_MS = 10_000;
const RENEW_PUSH_MS = 20_000;

/** Every service of a signed-in employee. It starts without React, for the task with no screen. */
export interface Workspace {
  account: Account;
  directory: Directory;
  calling: Calling;
  audio: Audio;
  chat: Chat;
  inbox: Inbox;
  device: DeviceReport;
  /** How many messages and calls have not reached the server. Signing out would lose them. */
  unsentCount(): number;
  sync(): Promise<void>;
}

export function startWorkspace(account: Account): Workspace {
  const directory = startDirectory(account);
  const calling = startCalling(account, directory);
  const chat = startChat(account, directory);
  const device = startDeviceReport(account, calling.line.store);

  async function sendAndListen(): Promise<void> {
    const { backend, network, log } = account;
    await Promise.all([
      calling.sync().catch(log.failure('syncing calls')),
      chat.sync().catch(log.failure('syncing messages')),
    ]);
    // Android stops timers after the task, and Firestore needs them to deliver anything.
    if (!network.getState().online) return;
    await within(CATCH_UP_MS, catchUpListeners(backend)).catch(log.failure('catching up'));
  }

  return {
    account,
    directory,
    calling,
    audio: startAudio(account),
    chat,
    inbox: startInbox(account, chat),
    device,
    unsentCount: () => calling.unsentCount() + chat.unsentCount(),
    async sync() {
      // A push service may replace a token at any time.
      const renewed = within(RENEW_PUSH_MS, device.registerPush());
      await Promise.all([sendAndListen(), renewed.catch(account.log.failure('renewing push'))]);
    },
  };
}
