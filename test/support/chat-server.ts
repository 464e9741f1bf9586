import { Timestamp } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';
import { chatActions } from '@schemas/actions/chat';
import { localPushGateway } from '../../dev/push/push-gateway';
import { chatHandlers } from '../../functions/src/chat';
import { collection, one } from '../../functions/src/core/documents';
import { parseInput } from '../../functions/src/core/serve-actions';
import { mediaHandlers } from '../../functions/src/media/handlers';
import { testServer } from './company';
import { memoryStorage } from './memory-storage';
import { testPorts } from './stack';

/** Runs a chat action in this process, as the `employee` function would. */
export const act = async (user, action: string, input: unknown, server = testServer()) =>
  ({ ...chatHandlers, ...mediaHandlers })[action](
    server,
    user,
    parseInput(chatActions[action].input, input),
  );

/** Why a request was refused, by a handler or through the app's client. */
export const refusal = (request: Promise<unknown>) =>
  request.then(
    () => 'accepted',
    (error) => (error.details ?? error).reason,
  );

export const chatOf = async (id) =>
  one(await collection(testServer().db, 'teamChats').doc(id).get());
export const messageOf = async (id) =>
  one(await collection(testServer().db, 'messages').doc(id).get());

/** Gives a user a phone for this test. The list fills with the message pushes that it gets. */
export async function pushesOf({ id: userId, companyId }, language) {
  const [gateway, pushes] = [localPushGateway(testPorts(), memoryStorage()), []];
  gateway.onMessage((push) => pushes.push(push));
  const device = { userId, companyId, language, pushToken: await gateway.register() };
  await testServer()
    .db.collection('devices')
    .add({ ...device, reportedAt: Timestamp.now() });
  onTestFinished(() => gateway.unregister());
  return pushes;
}
