import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { WebSocketServer } from 'ws';
import { createPbx } from '../../dev/pbx/pbx';
import { HOST } from '../../dev/stack/addresses';
import type { FarEnd, Harness, Pbx } from '../engine-contract/harness';
import { heardTone, openLab, OUTSIDE_TONE, plainPhone } from './phone-lab';

const DOMAIN = 'contract.test';
const OURS = '101';

const lineOf = (extension) => ({
  id: extension,
  password: `secret-${extension}`,
  owner: { companyId: 'contract', extension },
});

const isOurRegistration = (text) =>
  text.includes(`From: <sip:${OURS}@`) && /CSeq: \d+ REGISTER/.test(text);

/** The dev PBX on a port of its own, with a tap on the connection of the engine under test. */
async function tappedPbx() {
  const seen = { registrations: 0, refusals: 0, expiry: 0, notices: [] };
  const silenced = new Set();
  let enginesSocket;
  const core = createPbx({
    accounts: async (_domain, username) => [lineOf(username)],
    route: async (_domain, number) => (number.startsWith('1') ? lineOf(number) : null),
    webhook: () => (notice) => seen.notices.push(notice),
  });

  const server = new WebSocketServer({ host: HOST, port: 0 }).on('connection', (socket) => {
    const connection = core.connect({
      close: () => socket.terminate(),
      send(text) {
        if (silenced.has(socket)) return;
        if (isOurRegistration(text)) {
          enginesSocket = socket;
          if (text.startsWith('SIP/2.0 200')) seen.registrations += 1;
          if (text.startsWith('SIP/2.0 403')) seen.refusals += 1;
        }
        socket.send(text);
      },
    });
    socket.on('message', (data) => {
      if (silenced.has(socket)) return;
      const text = String(data);
      if (isOurRegistration(text)) seen.expiry = Number(/^Expires: (\d+)/m.exec(text)?.[1]);
      connection.receive(text);
    });
    socket.on('close', () => silenced.has(socket) || connection.closed());
  });
  await once(server, 'listening');

  const pbx: Pbx = {
    stop: async () => core.exchange(DOMAIN).setRunning(false),
    start: async () => core.exchange(DOMAIN).setRunning(true),
    silenceConnection: async () => void silenced.add(enginesSocket),
    registrations: async () => seen.registrations,
    requestedExpiry: async () => seen.expiry,
    refusals: async () => seen.refusals,
    notices: async () => seen.notices,
  };
  return { pbx, server, port: (server.address() as AddressInfo).port };
}

/** The engine runs in the page. Its commands and events cross over in order. */
async function engineIn(page: Page): Promise<Harness['engine']> {
  const listeners = new Set<(event) => void>();
  await page.exposeFunction('onEngineEvent', (event) => listeners.forEach((tell) => tell(event)));
  const engine = await page.evaluateHandle((tone) => {
    const { lab, onEngineEvent } = window as any;
    const output = lab.createOutput('engine');
    const created = lab.createBrowserEngine({
      openSocket: (url, protocol) => new WebSocket(url, protocol),
      openMicrophone: async () => lab.steadyTone(tone),
      play: (sound) => output.play(sound === 'ringback' ? null : sound),
      loadJournal: () => [],
      saveJournal() {},
    });
    created.subscribe(onEngineEvent);
    return created;
  }, OUTSIDE_TONE);

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const command =
    (name) =>
    (...args) =>
      engine.evaluate((it, [name, args]) => it[name](...args), [name, args]);
  const own: any = { subscribe, then: undefined };
  return new Proxy(own, { get: (_, name) => (name in own ? own[name] : command(name)) });
}

export async function browserHarness(page: Page): Promise<Harness & { close(): void }> {
  const { pbx, server, port } = await tappedPbx();
  await openLab(page);
  const hears = (output) => async () => (await heardTone(page, output)) === OUTSIDE_TONE;
  let lastNumber = Number(OURS);

  async function farEnd(): Promise<FarEnd> {
    const number = String(++lastNumber);
    const { password } = lineOf(number);
    const wsUrl = `ws://${HOST}:${port}`;
    const phone = await plainPhone(page, { wsUrl, domain: DOMAIN, username: number, password });
    return {
      ...phone,
      number,
      hearsTone: hears(number),
      state: async () => (await phone.status()).state,
      callerNumber: async () => (await phone.status()).from,
      digits: async () => (await phone.status()).digits,
    };
  }

  return {
    pbx,
    farEnd,
    engine: await engineIn(page),
    hearsTone: hears('engine'),
    account: {
      userId: 'contract',
      username: OURS,
      password: lineOf(OURS).password,
      transport: 'tls',
      server: HOST,
      port,
      domain: DOMAIN,
      outboundProxy: null,
      caCertificate: null,
      mediaEncryption: 'dtls',
      stunServer: null,
    },
    close: () => server.close(),
  };
}
