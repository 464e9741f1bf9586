import { startPbx } from '../pbx/service';
import { startPushRelay } from '../push/relay';
import type { StackContext } from '../stack/context';

export async function startWorld(context: StackContext): Promise<void> {
  await startPbx(context, {});
  await startPushRelay(context);
}
