import { createHash } from 'node:crypto';
import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createPbx } from './pbx';
import { formatSip, header, methodOf, parseSip, responseTo, statusOf } from './sip-message';

const md5 = (text) => createHash('md5').update(text).digest('hex');
const EXTENSIONS = { anna: '101', boris: '102' };
const lineOf = (id) => ({
  id,
  password: `${id}-secret`,
  owner: EXTENSIONS[id] ? { companyId: 'acme', extension: EXTENSIONS[id] } : null,
});

function setUp({ webhook = true } = {}) {
  const notices = [];
  let phones = 0;
  const pbx = createPbx({
    accounts: async (_domain, username) => [lineOf(username)],
    route: async (_domain, number) =>
      lineOf(Object.keys(EXTENSIONS).find((id) => EXTENSIONS[id] === number) ?? 'outside'),
    webhook: () => (webhook ? (notice) => notices.push(notice) : null),
  });

  async function phone(user, { password = `${user}-secret`, domain = 'a.test' } = {}) {
    const got = [];
    const name = `phone${++phones}`;
    const connection = pbx.connect({ send: (text) => got.push(parseSip(text)), close() {} });
    async function send(message) {
      connection.receive(formatSip(message));
      await settled();
    }
    const request = (method, to, more = {}) =>
      send({
        firstLine: `${method} sip:${to}@${domain} SIP/2.0`,
        headers: Object.entries({
          From: `<sip:${user}@${domain}>;tag=1`,
          To: `<sip:${to}@${domain}>`,
          'Call-ID': name,
          CSeq: `1 ${method}`,
          Contact: `<sip:${name}@phone.invalid>`,
          ...more,
        }),
        body: '',
      });

    await request('REGISTER', user);
    const [, nonce] = /nonce="(.+?)"/.exec(header(got.pop(), 'WWW-Authenticate'));
    const response = md5(`${md5(`${user}:r:${password}`)}:${nonce}:1:c:auth:${md5('REGISTER:u')}`);
    const proof = `realm="r", nonce="${nonce}", uri="u", nc=1, cnonce="c", response="${response}"`;
    await request('REGISTER', user, { Authorization: `Digest username="${user}", ${proof}` });

    const invite = () => got.find((message) => message.firstLine.startsWith('INVITE'));
    return {
      got,
      invite,
      request,
      registration: statusOf(got.shift()),
      reply: (status) => send(responseTo(invite(), status)),
      heard: () => got.map((message) => statusOf(message) || methodOf(message)),
    };
  }
  return { phone, notices };
}

test('a wrong password is refused, and that phone cannot call', async () => {
  const { phone } = setUp();
  const [anna, boris] = [await phone('anna', { password: 'guess' }), await phone('boris')];
  await anna.request('INVITE', '102');
  expect([anna.registration, boris.registration]).toEqual([403, 200]);
  expect([anna.heard(), boris.heard()]).toEqual([[401], []]);
});

test("an employee's call shows their extension, and stays within their domain", async () => {
  const { phone } = setUp();
  const [anna, outside] = [await phone('anna'), await phone('outside')];
  const stranger = await phone('outside', { domain: 'b.test' });
  await anna.request('INVITE', '+15550100', { From: '<sip:+1999@a.test>;tag=1' });
  expect(header(outside.invite(), 'From')).toBe('<sip:101@a.test>;tag=1');
  expect(stranger.heard()).toEqual([]);
});

test('every phone of a line rings, and the others learn that one has answered', async () => {
  const { phone, notices } = setUp();
  const [desk, pocket, boris] = [await phone('anna'), await phone('anna'), await phone('boris')];
  await boris.request('INVITE', '101');
  await pocket.reply('200 OK');
  expect(header(desk.got.at(-1), 'Reason')).toContain('cause=200');

  await desk.reply('200 OK');
  expect(desk.heard()).toEqual(['INVITE', 'CANCEL', 'ACK', 'BYE']);
  expect(boris.heard()).toEqual([100, 200]);
  const call = { callId: header(pocket.invite(), 'X-Offhook-Call'), extension: '101', from: '102' };
  expect(notices).toEqual(['incoming', 'answered'].map((event) => ({ event, ...call })));
});

test('a parked call that is given up rings nothing later', async () => {
  const { phone, notices } = setUp();
  const boris = await phone('boris');
  await boris.request('INVITE', '101');
  await boris.request('CANCEL', '101');
  expect(boris.heard()).toEqual([100, 200, 487]);
  expect((await phone('anna')).heard()).toEqual([]);
  expect(notices.map(({ event }) => event)).toEqual(['incoming', 'ended']);
});

test('with no webhook nothing can wake a phone, so its caller is not kept waiting', async () => {
  const boris = await setUp({ webhook: false }).phone('boris');
  await boris.request('INVITE', '101');
  expect(boris.heard()).toEqual([100, 480]);
});
