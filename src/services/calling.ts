import { matchKey } from '@schemas/phone-number';
import { watchOwnCalls } from '@/api-client/call-records';
import { fetchCustomerByPhoneKey } from '@/api-client/customers';
import { newId } from '@/api-client/documents';
import { showCallerNames } from './call/caller-names';
import { startCalls, type Calls } from './call/calls';
import { endAllCalls } from './call/end-all-calls';
import { followSystemRequests, type SystemRequests } from './call/system-requests';
import { startCallLog, type CallLog } from './call-log/call-log';
import { startContacts, type Contacts } from './contacts/contacts';
import type { Directory } from './directory/directory';
import { startLine, type Line } from './line/line';
import { LINE_SCHEDULE } from './line/schedule';
import type { Account } from './session/account';

export interface Calling {
  line: Line;
  calls: Calls;
  callLog: CallLog;
  contacts: Contacts;
  requests: SystemRequests['store'];
  unsentCount(): number;
  sync(): Promise<void>;
}

function openCallLog(account: Account): CallLog {
  const { backend, companyId, userId } = account;
  return startCallLog(account, {
    async report(calls) {
      const deviceId = await account.deviceId;
      return account.perform('calls.report', { deviceId, sentAt: Date.now(), calls });
    },
    watch: (filter, ...page) =>
      watchOwnCalls(backend, { companyId, userId, missedOnly: filter === 'missed' }, ...page),
  });
}

/** Keeps the line up with the app closed, and the shade in the app's language. */
function setUpSystem({ platform: { systemCalls }, settings, log, onClose }: Account): void {
  const failed = log.failure('setting up system calls');
  systemCalls.setLanguage(settings.store.getState().language).catch(failed);
  systemCalls.setBackgroundService(true).catch(failed);
  onClose(
    settings.store.subscribe(({ language }, before) => {
      if (language !== before.language) systemCalls.setLanguage(language).catch(failed);
    }),
  );
}

export function startCalling(account: Account, directory: Directory): Calling {
  const { platform, backend, companyId, permissions, log, onClose } = account;
  const { sipEngine: engine, systemCalls, foreground } = platform;
  const contacts = startContacts(account, directory);
  const callLog = openCallLog(account);
  const line = startLine({
    ...account,
    engine,
    foreground,
    schedule: LINE_SCHEDULE,
    secrets: platform.secrets,
    kept: account.saved.kept,
    fetchAccount: () => account.perform('session.sipAccount', {}),
  });
  const calls = startCalls({
    ...account,
    engine,
    line: line.store,
    push: platform.push,
    newCallId: () => newId(backend),
    // A permission that could not be read must not cost a call.
    hasMicrophone: () => (permissions.store.getState().microphone ?? 'granted') === 'granted',
    record: callLog.record,
  });
  const requests = followSystemRequests(systemCalls, line.store);
  const stopNaming = showCallerNames({
    calls: calls.store,
    contacts,
    systemCalls,
    log,
    async fetchCustomerName(number) {
      const key = matchKey(number);
      return key ? (await fetchCustomerByPhoneKey(backend, companyId, key))?.name : undefined;
    },
  });
  const syncCalls = (): Promise<void> =>
    calls.catchUp().catch(log.failure('catching up')).then(callLog.flush);

  setUpSystem(account);
  [line.close, calls.close, requests.close, stopNaming].forEach(onClose);
  onClose(() => endAllCalls(engine).then(callLog.reportLast));
  onClose(
    foreground.subscribe((active) => {
      if (active) void syncCalls();
    }),
  );

  return {
    line,
    calls,
    callLog,
    contacts,
    requests: requests.store,
    unsentCount: callLog.unsentCount,
    async sync() {
      await Promise.all([line.sync(), syncCalls()]);
    },
  };
}
