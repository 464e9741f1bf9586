import type { Customer, Fault, OutsideMessage } from './outside';

interface Thread {
  messages: OutsideMessage[];
  faults: Fault[];
}

/** What each customer has sent and received, and the faults that await their next messages. */
export type Correspondence = (customer: Customer) => Thread;

export function createCorrespondence(): Correspondence {
  const threads = new Map<string, Thread>();
  return ({ companyId, channel, address }) => {
    const key = `${companyId} ${channel} ${address.toLowerCase()}`;
    if (!threads.has(key)) threads.set(key, { messages: [], faults: [] });
    return threads.get(key)!;
  };
}
