import { disableNetwork } from 'firebase/firestore';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { catchUpListeners } from '@/api-client/catch-up';
import { fetchStanding, watchUser } from '@/api-client/users';
import { admit } from '@/services/session/admit';
import { clientOf, newClient } from '../support/client';
import { newCompany, testServer } from '../support/company';

let company;
beforeAll(async () => {
  company = await newCompany();
});

const userDoc = ({ id }) => testServer().db.doc(`users/${id}`);

describe('SIP credentials', () => {
  it('go to their owner alone', async () => {
    const { anna, boris } = company.employees;
    const client = await clientOf(anna);
    expect(await client.perform('session.sipAccount')).toMatchObject({
      userId: anna.id,
      username: '101',
      password: anna.sipPassword,
      domain: company.domain,
      transport: 'tls',
    });
    await expect(client.perform('session.sipAccount', { userId: boris.id })).rejects.toMatchObject({
      reason: 'invalid',
    });
  });

  it('are null until the administrator has entered them', async () => {
    const { vera } = company.employees;
    await testServer().db.doc(`sipAccounts/${vera.id}`).delete();
    expect(await (await clientOf(vera)).perform('session.sipAccount')).toBeNull();
  });
});

describe('signing in', () => {
  it('takes the login in any case and with stray spaces', async () => {
    const { anna } = company.employees;
    const typed = ` Anna @ ${company.id.toUpperCase()} `;
    expect(await admit(newClient().backend, typed, anna.password)).toMatchObject({ id: anna.id });
  });

  it('names why someone is turned away, and keeps no session for them', async () => {
    const { dina, egor } = company.employees;
    await userDoc(dina).update({ active: false });
    await userDoc(egor).delete();
    for (const [person, reason] of [
      [company.admin, 'administrator'],
      [dina, 'disabled'],
      [egor, 'invalid-credentials'],
      [{ ...egor, login: `nobody@${company.id}` }, 'invalid-credentials'],
    ]) {
      const { backend } = newClient();
      await expect(admit(backend, person.login, person.password)).rejects.toMatchObject({ reason });
      expect(backend.auth.currentUser).toBeNull();
    }
  });
});

it('brings listeners up to date for the task with no screen, though Firestore had given up', async () => {
  const { anna } = company.employees;
  const [{ backend }, next] = [await clientOf(anna), vi.fn()];
  onTestFinished(watchUser(backend, anna.id, { next, error: next }));
  await expect.poll(() => next).toHaveBeenCalled();
  await disableNetwork(backend.db);
  await userDoc(anna).update({ displayName: 'Renamed' });

  await catchUpListeners(backend);
  await expect.poll(() => next.mock.lastCall).toMatchObject([{ displayName: 'Renamed' }]);
});

it('tells a reset password from a deactivation and an erasure, also with no sign-in', async () => {
  const { boris } = company.employees;
  const backends = [(await clientOf(boris)).backend, newClient().backend];
  const standings = () => Promise.all(backends.map((backend) => fetchStanding(backend, boris.id)));

  expect(await standings()).toEqual(['active', 'expired']);
  await userDoc(boris).update({ validSince: Math.ceil(Date.now() / 1000) + 1 });
  expect(await standings()).toEqual(['expired', 'expired']);
  await userDoc(boris).update({ active: false });
  expect(await standings()).toEqual(['disabled', 'disabled']);
  await userDoc(boris).delete();
  expect(await standings()).toEqual(['erased', 'erased']);
});
