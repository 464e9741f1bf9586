import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/platform/subscription';
import type { SystemCalls } from '@/platform/system-calls';
import { isOutsider, nameOf, type Contacts } from '../contacts/contacts';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import { liveCalls, type Call, type CallState } from './state';

interface NamingParts {
  calls: StoreApi<CallState>;
  contacts: Contacts;
  systemCalls: Pick<SystemCalls, 'setCallerName'>;
  log: DiagnosticLog;
  fetchCustomerName(number: string): Promise<string | undefined>;
}

/** Gives the shade and the lock screen each caller's name, and a better one when it turns up. */
export function showCallerNames(parts: NamingParts): Unsubscribe {
  const { calls, contacts, systemCalls, log } = parts;
  const failed = log.failure('naming a caller');
  let named = new Map<string, { shown?: string; customer?: string }>();

  async function lookUp({ id, remoteNumber }: Call): Promise<void> {
    await contacts.load();
    if (!isOutsider(contacts.store.getState(), remoteNumber) || named.get(id)?.shown) return;
    const customer = await parts.fetchCustomerName(remoteNumber);
    named.set(id, { ...named.get(id), customer });
    update();
  }

  function update(): void {
    const before = named;
    named = new Map();
    for (const call of liveCalls(calls.getState())) {
      const known = before.get(call.id);
      const shown = nameOf(contacts.store.getState(), call.remoteNumber) ?? known?.customer;
      named.set(call.id, { ...known, shown });
      if (shown && shown !== known?.shown) systemCalls.setCallerName(call.id, shown).catch(failed);
      if (!known) lookUp(call).catch(failed);
    }
  }

  const stops = [calls.subscribe(update), contacts.store.subscribe(update)];
  update();
  return () => stops.forEach((stop) => stop());
}
