import type { StackContext } from '../stack/context';
import { servePage } from '../stack/pages';

export function startDashboardPage(context: StackContext): Promise<void> {
  return servePage(context, 'dashboard');
}
