import { afterEach, describe, expect, it, vi } from 'vitest';
import { fetchStanding, fetchUser } from '@/api-client/users';
import { sweepAccounts } from '../../functions/src/accounts';
import { requireAdmin } from '../../functions/src/core/callers';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { authUserOf, editOf, newcomer } from '../support/employees';
import { conversationOf } from '../support/inbox';
import { documentsHolding, stored } from '../support/stored';

afterEach(() => vi.restoreAllMocks());

/** Anna, signed in, with a phone that gets pushes and a customer of her own. */
async function annaAtWork() {
  const { id: companyId, admin, employees } = await newCompany();
  const { anna } = employees;
  const { db } = testServer();
  const deviceId = `${anna.id}_phone`;
  await db
    .doc(`devices/${deviceId}`)
    .set({ companyId, userId: anna.id, pushToken: null, reportedAt: new Date() });
  const { conversationId } = await conversationOf(anna);
  const { administer } = await clientOf(admin);
  const departure = { userId: anna.id, successorId: '' };
  return {
    admin,
    administer,
    anna,
    phone: await clientOf(anna),
    deviceId,
    conversationId,
    departure,
  };
}

describe('a password reset', () => {
  it('voids a sign-in of the same second, and the new password works at once', async () => {
    const { admin, anna, deviceId } = await annaAtWork();
    const { auth } = testServer();
    let lastMoment;
    vi.spyOn(auth, 'updateUser').mockImplementationOnce(async (...change) => {
      lastMoment = await clientOf(anna);
      return auth.updateUser(...change);
    });
    const fresh = await clientOf(await act(admin, 'employee.resetPassword', { userId: anna.id }));

    expect(await fetchUser(fresh.backend, anna.id)).toMatchObject({ active: true });
    await expect(lastMoment.perform('session.sipAccount')).rejects.toThrow('expired');
    await expect(fetchUser(lastMoment.backend, anna.id)).rejects.toThrow('forbidden');
    await expect(clientOf(anna)).rejects.toThrow('invalid-credentials');
    expect(await stored('devices', deviceId)).toBeNull();
  });
});

describe('deactivation', () => {
  it('locks out at once and frees the customers, and reactivation revives no session', async () => {
    const { administer, anna, phone, deviceId, conversationId, departure } = await annaAtWork();
    await administer('employee.deactivate', departure);
    await expect(phone.perform('session.sipAccount')).rejects.toThrow('disabled');
    await expect(clientOf(anna)).rejects.toThrow('disabled');
    expect(await fetchStanding(phone.backend, anna.id)).toBe('disabled');
    expect(await stored('devices', deviceId)).toBeNull();
    expect(await stored('clientConversations', conversationId)).toMatchObject({
      status: 'unattended',
      assigneeId: null,
    });

    await administer('employee.reactivate', { userId: anna.id });
    await expect(phone.perform('session.sipAccount')).rejects.toThrow('expired');
    expect(await fetchStanding((await clientOf(anna)).backend, anna.id)).toBe('active');
  });
});

it("takes a person's customers from their former supervisor, and leaves their phone alone", async () => {
  const { administer, anna, deviceId, conversationId } = await annaAtWork();
  await administer('employee.update', editOf(anna, { supervisorId: '' }));
  expect((await stored('clientConversations', conversationId)).viewers).toEqual([anna.id]);
  expect(await stored('devices', deviceId)).not.toBeNull();
});

describe('erasure', () => {
  it.each([
    ['asked for', (phone) => phone.perform('session.requestDeletion')],
    [
      'asked for in release 1.0.0',
      (_phone, user) => user.update({ deletionRequestedAt: new Date() }),
    ],
  ])('that was %s can be declined', async (_how, ask) => {
    const { administer, anna, phone } = await annaAtWork();
    const asking = async () =>
      (await administer('employee.list')).flatMap(({ id, deletionRequestedAt }) =>
        deletionRequestedAt ? id : [],
      );
    await ask(phone, testServer().db.doc(`users/${anna.id}`));
    expect(await asking()).toEqual([anna.id]);
    expect(await phone.perform('session.deletionRequested')).toBe(true);
    await administer('employee.declineDeletion', { userId: anna.id });
    expect(await asking()).toEqual([]);
    expect(await phone.perform('session.deletionRequested')).toBe(false);
  });

  it('is asked for without a change in what colleagues read', async () => {
    const { anna } = (await newCompany()).employees;
    const before = await stored('users', anna.id);
    await act(anna, 'session.requestDeletion', {});
    expect(await stored('users', anna.id)).toEqual(before);
  });

  it('frees the login, extension and SIP user for a new account, which deactivation does not', async () => {
    const { admin, employees } = await newCompany();
    const administer = act.bind(null, admin);
    const departure = { userId: employees.anna.id, successorId: '' };
    const successor = newcomer('anna', '101', { sipUser: '101', sipPassword: 'new' });
    await administer('employee.deactivate', departure);
    await expect(administer('employee.create', successor)).rejects.toThrow('in-use');
    await administer('employee.erase', departure);
    expect((await administer('employee.create', successor)).id).not.toBe(departure.userId);
  });

  it('ends access first, and the sweep finishes what was interrupted', async () => {
    const { admin, administer, anna, phone, deviceId, departure } = await annaAtWork();
    const server = testServer();
    const duty = server.db.doc(`accountFollowUps/${anna.id}`);
    const media: any = { delete: vi.fn().mockRejectedValue(new Error('down')) };
    await server.db.doc(`preferences/${anna.id}`).set({ muteUnattended: true });
    vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('down'));

    expect(await act(admin, 'employee.erase', departure, { ...server, media })).toEqual({
      finished: false,
    });
    expect(await fetchStanding(phone.backend, anna.id)).toBe('erased');
    await expect(phone.perform('session.sipAccount')).rejects.toThrow('forbidden');

    media.delete = vi.fn();
    await sweepAccounts({ ...server, media });
    expect(media.delete).toHaveBeenCalledWith(expect.stringContaining(anna.id));
    expect(await authUserOf(anna.login)).toBeUndefined();
    expect(
      await documentsHolding(
        anna.login,
        `devices/${deviceId}`,
        `sipAccounts/${anna.id}`,
        `preferences/${anna.id}`,
      ),
    ).toEqual([]);
    expect((await administer('audit.list', { after: null })).entries).toMatchObject([
      { event: 'employee.erased', subjectName: null },
    ]);

    await duty.update({ queuedAt: new Date(0) });
    await sweepAccounts(server);
    expect((await duty.get()).exists).toBe(false);
  });
});

describe('administrators', () => {
  async function twoAdmins() {
    const { admin } = await newCompany({});
    const first = await clientOf(admin);
    const made = await first.administer('admin.create', { login: 'Oleg', displayName: 'Oleg' });
    return { admin, first, oleg: { ...admin, ...made }, second: await clientOf(made) };
  }

  it('change and reset passwords, which ends the old sessions', async () => {
    const { admin, first, oleg, second } = await twoAdmins();
    const reset = await first.administer('admin.resetPassword', { adminId: oleg.id });
    await expect(first.administer('admin.changePassword', { password: 'short' })).rejects.toThrow(
      'invalid: password',
    );
    const fresh = await clientOf(admin);
    await fresh.administer('admin.changePassword', { password: 'a longer password' });

    for (const old of [first, second])
      await expect(old.administer('admin.list')).rejects.toThrow('expired');
    for (const credentials of [reset, { ...admin, password: 'a longer password' }]) {
      expect(await (await clientOf(credentials)).administer('admin.list')).toHaveLength(2);
    }
  });

  it('get no new password of their own from a session that was left open', async () => {
    const { admin } = await newCompany({});
    const token = { auth_time: Math.floor(Date.now() / 1000) - 90 };
    const caller = await requireAdmin(testServer(), { uid: admin.id, token } as any);
    for (const [action, input] of Object.entries({
      'admin.changePassword': { password: 'a longer password' },
      'admin.resetPassword': { adminId: admin.id },
    })) {
      await expect(act(caller, action, input)).rejects.toThrow('current-password-needed');
    }
    await expect(clientOf(admin)).resolves.toBeDefined();
  });

  it('remove one another, but never the last one', async () => {
    const { admin, first, oleg, second } = await twoAdmins();
    await first.administer('admin.remove', { adminId: oleg.id });
    await expect(second.administer('admin.list')).rejects.toThrow('forbidden');
    expect(await authUserOf(oleg.login)).toBeUndefined();
    await expect(first.administer('admin.remove', { adminId: admin.id })).rejects.toThrow(
      'last-admin',
    );
    await first.administer('admin.create', { login: oleg.login, displayName: 'Another Oleg' });
  });

  it('leave one when two remove each other at the same moment', async () => {
    const { admin, oleg } = await twoAdmins();
    await Promise.allSettled([
      act(admin, 'admin.remove', { adminId: oleg.id }),
      act(oleg, 'admin.remove', { adminId: admin.id }),
    ]);
    expect(await act(admin, 'admin.list')).toHaveLength(1);
  });
});
