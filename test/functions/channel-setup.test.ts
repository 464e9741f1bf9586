import { expect, test } from 'vitest';
import { botTokenOf, SMTP_PASSWORD } from '../../dev/channels/addresses';
import { standInCertificate } from '../../dev/channels/outside';
import { NORTHLINE } from '../../dev/seed/plans';
import { HOST, urlOf } from '../../dev/stack/addresses';
import { sweepChannels } from '../../functions/src/channels';
import { testChannel } from '../../functions/src/channels/check';
import { unsubscribe } from '../../functions/src/channels/max/subscription';
import { readSettings, writeSettings } from '../../functions/src/channels/settings';
import { channelCompany, rawMail } from '../support/channels';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { testPorts } from '../support/stack';

test('MAX connects only with a token that it knows, and the sweep restores a dropped subscription', async () => {
  const company = await channelCompany();
  const server = testServer();
  const { administer } = await clientOf(company.admin);
  const write = () => company.customer('max').write({ name: 'Kirill', text: 'Hello' });

  await administer('channels.disconnect', { channel: 'max' });
  await expect(write()).rejects.toThrow();
  await expect(administer('channels.saveMax', { token: 'not-a-real-token' })).rejects.toMatchObject(
    { reason: 'max-token', field: 'token' },
  );
  expect(
    await administer('channels.saveMax', { token: ` ${botTokenOf(company.id)}\n` }),
  ).toBeNull();
  await write();

  await unsubscribe(server, company.id, (await readSettings(server.db, company.id)).max);
  await sweepChannels(server);
  await write();

  const overview = await administer('channels.overview');
  expect(overview.health.max).toEqual({
    lastMessageAt: (await company.messages())[1].sentAt,
    lastProblem: null,
  });
  expect(JSON.stringify(overview)).not.toMatch(/dev-(max|smtp|email)-/);

  const withoutCa = { ...server, max: { ...server.max, ca: async () => '' } };
  expect(await testChannel(withoutCa, company.id, 'max')).toMatchObject({ kind: 'certificate' });
});

test('the mail test names a wrong password and a certificate that is trusted only for MAX', async () => {
  const company = await channelCompany();
  const { administer } = await clientOf(company.admin);
  const typed = {
    address: ' Help@Northline.example ',
    senderName: 'Northline',
    host: HOST,
    port: String(testPorts().smtp),
    security: 'starttls',
    username: company.id,
    password: '',
    caCertificate: await standInCertificate(testPorts()),
    maxMegabytes: '25',
  };
  async function problemWith(changes) {
    await administer('channels.saveEmail', { ...typed, ...changes });
    return (await administer('channels.test', { channel: 'email' }))?.kind;
  }

  expect(await problemWith({})).toBeUndefined();
  expect(await problemWith({ caCertificate: '' })).toBe('certificate');
  expect(await problemWith({ security: 'tls' })).toBe('encryption');
  expect(await problemWith({ password: 'wrong' })).toBe('credentials');
  expect((await administer('channels.overview')).health.email.lastProblem).toMatchObject({
    kind: 'credentials',
  });
  expect(await problemWith({ password: SMTP_PASSWORD })).toBeUndefined();
  await expect(problemWith({ username: 'another' })).rejects.toMatchObject({ field: 'password' });
  const damaged = typed.caCertificate.split('\n').toSpliced(3, 1).join('\n');
  await expect(problemWith({ caCertificate: damaged })).rejects.toMatchObject({
    field: 'caCertificate',
  });

  expect(await company.post('email', rawMail({}))).toBe(200);
  const secret = await administer('channels.newEmailSecret');
  expect(await company.post('email', rawMail({}))).toBe(401);
  expect(await company.post('email', rawMail({}), { 'X-Offhook-Secret': secret })).toBe(200);
  expect(await company.messages()).toHaveLength(2);
});

test("the website test looks for the company's own script in the home page", async () => {
  const server = testServer();
  async function problemOf(companyId) {
    await writeSettings(server.db, companyId, {
      web: { origins: [urlOf(testPorts().site)] },
    }).commit();
    return testChannel(server, companyId, 'web');
  }
  expect(await problemOf(NORTHLINE.id)).toBeNull();
  expect(await problemOf(NORTHLINE.id.slice(0, -1))).toMatchObject({ kind: 'script-missing' });
});
