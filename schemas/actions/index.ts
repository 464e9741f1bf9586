import { accountActions } from './accounts';
import { callActions } from './calls';
import { channelActions } from './channels';
import { chatActions } from './chat';
import { deliveryActions } from './delivery';
import { inboxActions } from './inbox';
import { sessionActions } from './session';
import { supervisorActions } from './supervisor';

/** What the app asks of the `employee` function. */
export const employeeActions = {
  ...sessionActions,
  ...callActions,
  ...chatActions,
  ...inboxActions,
  ...deliveryActions,
  ...supervisorActions,
};
export type EmployeeActions = typeof employeeActions;

/** What the dashboard asks of the `admin` function. */
export const adminActions = { ...accountActions, ...channelActions };
export type AdminActions = typeof adminActions;
