import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { all } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { problemOf } from './channel-error';
import { drain } from './delivery/drain';
import { deliveryQueues } from './delivery/queue';
import { noteProblem } from './health';
import { channelLinks } from './links';
import { download } from './max/downloads';
import { ensureSubscribed } from './max/subscription';
import { channelSettings } from './settings';

/** What is left over waits for the next run, oldest first. */
const PER_RUN = 200;

async function resumeDeliveries(server: Server): Promise<void> {
  const due = deliveryQueues(server.db).where('dueAt', '<=', Timestamp.now());
  await mapLimited(all(await due.limit(PER_RUN).get()), ({ id }) =>
    drain(server, id).catch((error: unknown) => logger.error('A delivery was not resumed', error)),
  );
}

async function retryDownloads(server: Server): Promise<void> {
  const due = channelLinks(server.db).where('downloadAt', '<=', Timestamp.now());
  await mapLimited(all(await due.limit(PER_RUN).get()), (link) => download(server, link));
}

async function restoreSubscriptions(server: Server): Promise<void> {
  const connected = all(await channelSettings(server.db).orderBy('max.botName').get());
  await mapLimited(connected, ({ companyId, max }) =>
    ensureSubscribed(server, companyId, max!).catch((error: unknown) =>
      noteProblem(server.db, { companyId, channel: 'max' }, problemOf(error)),
    ),
  );
}

/** Takes up what a crash or an outage has left undone. */
export function sweepChannels(server: Server): Promise<void> {
  return settleAll([
    resumeDeliveries(server),
    retryDownloads(server),
    restoreSubscriptions(server),
  ]);
}
