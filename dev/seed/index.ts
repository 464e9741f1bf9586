import { seedChannels } from '../channels/seed';
import type { Ports } from '../stack/addresses';
import { seedCalls } from './calls';
import { seedChats } from './chats';
import { seedCompany, type SeededCompany } from './company';
import { seedConversations } from './conversations';
import { HARBOR, NORTHLINE } from './plans';

/** Two companies. The first has a working week behind it; the second is new. */
export async function seed(ports: Ports): Promise<[SeededCompany, SeededCompany]> {
  const northline = await seedCompany(ports, NORTHLINE);
  await seedChannels(ports, northline);
  await seedConversations(ports, northline);
  await Promise.all([seedCalls(ports, northline), seedChats(ports, northline)]);
  return [northline, await seedCompany(ports, HARBOR)];
}
