import { Timestamp } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';
import { localPushGateway } from '../../dev/push/push-gateway';
import { testServer } from './company';
import { memoryStorage } from './memory-storage';
import { testPorts } from './stack';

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
