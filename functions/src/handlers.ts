import { accountHandlers } from './accounts';
import { callHandlers } from './calls';
import { channelHandlers, deliveryHandlers } from './channels';
import { chatHandlers } from './chat';
import { inboxHandlers } from './inbox';
import { mediaHandlers } from './media/handlers';
import { sessionHandlers } from './session/handlers';
import { supervisorHandlers } from './supervisor';

export const employeeHandlers = {
  ...sessionHandlers,
  ...callHandlers,
  ...chatHandlers,
  ...mediaHandlers,
  ...inboxHandlers,
  ...deliveryHandlers,
  ...supervisorHandlers,
};

export const adminHandlers = { ...accountHandlers, ...channelHandlers };
