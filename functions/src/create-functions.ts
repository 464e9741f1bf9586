import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { adminActions, employeeActions } from '@schemas/actions';
import { toModel } from '@schemas/document';
import type { Message } from '@schemas/message';
import { sweepAccounts } from './accounts';
import { createPbxWebhook } from './calls';
import { afterClientMessage, createChannelEndpoints, sweepChannels } from './channels';
import { afterTeamMessage } from './chat';
import { requireAdmin, requireEmployee } from './core/callers';
import { serveActions } from './core/serve-actions';
import { createServer, type ServerParts } from './core/server';
import { settleAll } from './core/settle-all';
import { adminHandlers, employeeHandlers } from './handlers';
import { sweepInbox } from './inbox';
import { sweepUploads } from './media/unsent-uploads';
import { createStandingFunction } from './session/standing';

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
    employee: serveActions(server, requireEmployee, employeeActions, employeeHandlers),
    admin: serveActions(server, requireAdmin, adminActions, adminHandlers),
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
