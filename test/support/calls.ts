import { matchKey } from '@schemas/phone-number';
import { all, collection } from '../../functions/src/core/documents';
import { testServer } from './company';

/** An employee's records on the server, newest first. */
export async function recordsOf({ id, companyId }) {
  const own = collection(testServer().db, 'callRecords')
    .where('companyId', '==', companyId)
    .where('userId', '==', id);
  return all(await own.orderBy('startedAt', 'desc').get());
}

export async function addCustomerWithPhone(companyId: string, name: string, phone: string) {
  const { id } = await collection(testServer().db, 'customers').add({
    v: 1,
    companyId,
    name,
    phones: [phone],
    phoneKeys: [matchKey(phone)],
    emails: [],
    webVisitorId: null,
    maxUserId: null,
    searchTokens: [],
  });
  return id;
}
