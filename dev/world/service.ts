import { startPbx } from '../pbx/service';
import { startPushRelay } from '../push/relay';
import type { StackContext } from '../stack/context';
import { servePage } from '../stack/pages';
import { readRoster } from './roster';

/** Everything outside the company's phones: the PBX, the push service, and the page to play them. */
export async function startWorld(context: StackContext): Promise<void> {
  await startPbx(context, {
    roster: ({ companyId }: { companyId: string }) => readRoster(context.ports, companyId),
  });
  await startPushRelay(context);
  await servePage(context, 'world');
}
