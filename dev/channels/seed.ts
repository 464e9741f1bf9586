import type { SeededCompany, Webhook } from '../seed/company';
import type { Ports } from '../stack/addresses';

/** Connects a company's three channels to the stand-ins. */
export async function seedChannels(_ports: Ports, _company: SeededCompany): Promise<void> {}

export function channelWebhooks(
  _ports: Ports,
  _companyId: string,
): Record<'email' | 'max', Webhook> {
  return { email: { url: '', headers: {} }, max: { url: '', headers: {} } };
}
