import type { Workspace } from '../workspace';

/** Hands support the state of the line and its recent events. It holds no secret and no name. */
export function shareDiagnostics(workspace: Workspace): void {
  const { account, calling, device } = workspace;
  const { registrationState, lastError } = calling.line.store.getState();
  const facts = {
    account: `${account.companyId}/${account.userId}`,
    line: registrationState,
    'line error': lastError ?? 'none',
    online: account.network.getState().online,
    'push registered': device.store.getState().pushToken !== null,
    unsent: workspace.unsentCount(),
    ...account.permissions.store.getState(),
  };
  const summary = Object.entries(facts).map(([name, value]) => `${name}: ${String(value)}`);
  account.platform
    .shareText([...summary, '', ...account.log.lines()].join('\n'))
    .catch(account.log.failure('sharing the log'));
}
