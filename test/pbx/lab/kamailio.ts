import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { SipAccount } from '@schemas/sip-account';
import type { Pbx, PbxNotice } from '../../engine-contract/harness';
import { until } from '../../engine-contract/until';
import { ROOT } from '../paths';
import { fixture } from './fixtures';
import { PBX_ADDRESS, type Network } from './network';
import type { Line, Program } from './program';

export const PHONE_EXTENSION = '101';
export const TRUNK_PORT = 5070;
const EXTENSIONS = [PHONE_EXTENSION, '102', '103', '104'];
const TLS_PORT = 5061;
const WEBHOOK = { port: '8080', secret: 'lab-secret' };

const EXTRA_LOGS = `event_route[core:pre-routing] {
  if (is_method("REGISTER")) xnotice("expiry of $fU: $expires(max)\\n");
}
reply_route {
  if ($rm == "INVITE") xnotice("reply $rs\\n");
}
`;

export interface PbxOptions {
  certificate?: 'trusted' | 'wrong-authority' | 'wrong-host';
  /** rtpengine's flags for offers to phones, in place of the example's. */
  phoneMedia?: string;
  /** Stops rtpengine for good, so that offers and answers pass unchanged. */
  withoutRelay?: boolean;
}

export function accountOf(extension: string): SipAccount {
  return {
    userId: `user-${extension}`,
    username: extension,
    password: `secret-${extension}`,
    server: PBX_ADDRESS,
    port: TLS_PORT,
    domain: PBX_ADDRESS,
    transport: 'tls',
    outboundProxy: null,
    caCertificate: readFileSync(fixture('company.crt'), 'utf8'),
    mediaEncryption: 'sdes',
    stunServer: null,
  };
}

function siteSettings({ certificate = 'trusted', phoneMedia }: PbxOptions): string {
  return `
listen=tls:${PBX_ADDRESS}:${TLS_PORT}
listen=udp:${PBX_ADDRESS}:5060
#!define TLS_CERTIFICATE "${fixture(`${certificate}.crt`)}"
#!define TLS_KEY "${fixture(`${certificate}.key`)}"
#!define TRUNK "${PBX_ADDRESS}:${TRUNK_PORT}"
#!define OUTSIDE_NUMBER "^[0-9*#+]{4,}$"
#!define WEBHOOK_URL "http://127.0.0.1:${WEBHOOK.port}/pbxWebhook?company=lab"
#!define WEBHOOK_SECRET "${WEBHOOK.secret}"
${phoneMedia ? `#!define PHONE_MEDIA "${phoneMedia}"` : ''}
debug=1
children=1
tcp_children=1
loadmodule "stun.so"
`;
}

/** The example PBX of the docs, with rtpengine and a receiver for its webhook. */
export class Kamailio implements Pbx {
  private readonly relay: Program;
  private readonly webhook: Program;
  /** One for each start. */
  private readonly runs: Program[] = [];

  constructor(private readonly network: Network) {
    const relay = `rtpengine --config-file=none --table=-1 --foreground --log-stderr --log-level=4
      --num-threads=2 --interface=${PBX_ADDRESS} --listen-ng=127.0.0.1:2223 --delete-delay=0`;
    this.relay = network.run('pbx', 'rtpengine', relay.split(/\s+/));
    const receiver = [fixture('webhook-receiver.mjs'), WEBHOOK.port, WEBHOOK.secret];
    this.webhook = network.run('pbx', 'webhook', [process.execPath, ...receiver]);

    const passwords = EXTENSIONS.map(
      (extension) => `$sht(passwords=>${extension}) = "${accountOf(extension).password}";`,
    );
    writeFileSync(
      this.file('extensions.cfg'),
      `event_route[htable:mod-init] {${passwords.join('')}}\n${EXTRA_LOGS}`,
    );
    copyFileSync(path.join(ROOT, 'docs/examples/kamailio.cfg'), this.file('kamailio.cfg'));
  }

  async start(options: PbxOptions = {}): Promise<void> {
    await this.webhook.printed(/^listening/);
    await until('rtpengine to listen', () => this.network.listens('udp', 2223));
    if (options.withoutRelay) this.relay.kill();
    writeFileSync(this.file('site.cfg'), siteSettings(options));
    const command = ['kamailio', '-DD', '-E', '-f', this.file('kamailio.cfg'), '-Y', this.file('')];
    this.runs.push(this.network.run('pbx', 'kamailio', command));
    await until('Kamailio to listen', () => this.network.listens('tcp', TLS_PORT));
  }

  async stop(): Promise<void> {
    this.runs.at(-1)?.kill();
    await until('Kamailio to stop', () => !this.network.listens('tcp', TLS_PORT));
    await until('Kamailio to stop', () => !this.network.listens('udp', 5060));
  }

  async silenceConnection(): Promise<void> {
    const { text } = await until('a registration', () => this.registered(PHONE_EXTENSION).at(-1));
    const port = text.slice(text.lastIndexOf(':') + 1);
    this.network.drop(`tcp sport ${port}`, ['pbx']);
    this.network.drop(`tcp dport ${port}`, ['phone']);
  }

  registrations(): Promise<number> {
    return Promise.resolve(this.registered(PHONE_EXTENSION).length);
  }

  async requestedExpiry(): Promise<number> {
    const words = `expiry of ${PHONE_EXTENSION}:`;
    const { text } = await until('a REGISTER request', () => this.logged(words).at(-1));
    return Number(text.split(words)[1]);
  }

  refusals(): Promise<number> {
    return Promise.resolve(this.logged('wrong password').length);
  }

  notices(): Promise<PbxNotice[]> {
    const bodies = this.webhook.matching(/^\{/);
    return Promise.resolve(bodies.map(({ text }) => JSON.parse(text) as PbxNotice));
  }

  registered(extension: string, since = 0): Line[] {
    return this.logged(`registered ${extension}`, since);
  }

  /** The example's own log lines that begin with `words`. */
  logged(words: string, since = 0): Line[] {
    return this.runs.flatMap((run) => run.matching(new RegExp(`<script>: ${words}`), since));
  }

  private file(name: string): string {
    return path.join(this.network.folder, name);
  }
}
