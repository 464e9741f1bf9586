import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { adminActions, employeeActions } from '@schemas/actions';
import { toModel } from '@schemas/document';
import type { Message } from '@schemas/message';
import { accountHandlers, sweepAccounts } from './accounts';
import { callHandlers, createPbxWebhook } from './calls';
import {
  afterClientMessage,
  channelHandlers,
  createChannelEndpoints,
  deliveryHandlers,
  sweepChannels,
} from './channels';
import { afterTeamMessage, chatHandlers } from './chat';
import { requireAdmin, requireEmployee } from './core/callers';
import { serveActions } from './core/serve-actions';
import { createServer, type ServerParts } from './core/server';
import { settleAll } from './core/settle-all';
import { inboxHandlers, sweepInbox } from './inbox';
import { mediaHandlers } from './media/handlers';
import { sweepUploads } from './media/open-uploads';
import { sessionHandlers } from './session/handlers';
import { createStandingFunction } from './session/standing';
import { supervisorHandlers } from './supervisor';

type FunctionName =
  | 'employee'
  | 'admin'
  | 'standing'
  | 'pbxWebhook'
  | 'emailWebhook'
  | 'maxWebhook'
  | 'webChat'
  | 'messageCreated'
  | 'retryRequested'
  | 'sweep';

/** Every Cloud Function of Offhook, built on the parts that an entry hands in. */
export function createFunctions({
  region,
  ...parts
}: ServerParts & Pick<GlobalOptions, 'region'>): Record<FunctionName, unknown> {
  setGlobalOptions({ region, maxInstances: 20 });
  const server = createServer(initializeApp(), parts);

  return {
    // The app's actions share one function, so a rare action finds a warm instance too.
    employee: serveActions(server, requireEmployee, employeeActions, {
      ...sessionHandlers,
      ...callHandlers,
      ...chatHandlers,
      ...mediaHandlers,
      ...inboxHandlers,
      ...deliveryHandlers,
      ...supervisorHandlers,
    }),
    admin: serveActions(server, requireAdmin, adminActions, {
      ...accountHandlers,
      ...channelHandlers,
    }),
    standing: createStandingFunction(server),
    pbxWebhook: createPbxWebhook(server),
    ...createChannelEndpoints(server),
    messageCreated: onDocumentCreated(
      { document: 'messages/{id}', retry: true, memory: '1GiB', timeoutSeconds: 540 },
      async ({ data }) => {
        if (!data) return;
        const message = toModel<Message>(data.id, data.data());
        await (message.kind === 'team' ? afterTeamMessage : afterClientMessage)(server, message);
      },
    ),
    sweep: onSchedule({ schedule: 'every 5 minutes', memory: '1GiB', timeoutSeconds: 280 }, () =>
      settleAll([
        sweepAccounts(server),
        sweepChannels(server),
        sweepInbox(server),
        sweepUploads(server),
      ]),
    ),
  };
}
