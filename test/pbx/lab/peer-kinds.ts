// Both keep their default settings, apart from the account, the lab's authority, SRTP and sound files.
import { readdirSync } from 'node:fs';
import { fixture } from './fixtures';
import { accountOf } from './kamailio';
import type { PeerKind } from './peer';

export const LINPHONEC: PeerKind = {
  name: 'linphonec',
  files({ extension }) {
    const { server, port, password } = accountOf(extension);
    return {
      '.local/share/linphone/linphone.db': '',
      linphonerc: `
[sip]
sip_port=-1
sip_tcp_port=-1
sip_tls_port=-1
root_ca=${fixture('company.crt')}
media_encryption=srtp
default_proxy=0
[rtp]
audio_rtp_port=-1
[auth_info_0]
username=${extension}
passwd=${password}
realm=${server}
[proxy_0]
reg_proxy=<sip:${server}:${port};transport=tls>
reg_route=<sip:${server}:${port};transport=tls;lr>
reg_identity=sip:${extension}@${server}
reg_expires=300
reg_sendregister=1
`,
    };
  },
  command: ['linphonec', '-c', 'linphonerc'],
  typedAtStart: ({ toneHz }) => [
    'soundcard use files',
    `play ${fixture(`${toneHz}.wav`)}`,
    'record heard.wav',
  ],
  typed: {
    call: (number) => `call ${number}`,
    answer: 'answer',
    hangUp: 'terminate all',
    hold: 'pause',
    resume: 'resume',
  },
  states: [
    ['ringing', /Receiving new incoming call/],
    ['connected', /Media streams established/],
    ['held', /has been paused by/],
    ['idle', /Call \d+ with .* (ended|error)/],
  ],
  caller: /new incoming call from .*?sip:([^@]+)@/,
  digit: /Receiving tone (.) from/,
  recording: () => 'heard.wav',
};

export const BARESIP: PeerKind = {
  name: 'baresip',
  files({ extension, toneHz }) {
    const { server, port, password } = accountOf(extension);
    return {
      accounts: `<sip:${extension}@${server}:${port};transport=tls>;auth_pass=${password};regint=300;mediaenc=srtp-mand\n`,
      config: `
sip_cafile ${fixture('company.crt')}
audio_source aufile,${fixture(`${toneHz}.wav`)}
audio_player aubridge,speaker
audio_alert aubridge,alert
snd_path .
module_path /usr/lib/baresip/modules
${['stdio', 'g711', 'aufile', 'aubridge', 'sndfile', 'srtp'].map((name) => `module ${name}.so`).join('\n')}
module_tmp uuid.so
module_tmp account.so
module_app menu.so
`,
    };
  },
  command: ['baresip', '-f', '.'],
  typedAtStart: () => [],
  typed: {
    call(number) {
      const { server, port } = accountOf(number);
      return `/dial sip:${number}@${server}:${port};transport=tls`;
    },
    answer: '/accept',
    hangUp: '/hangup',
    hold: '/hold',
    resume: '/resume',
  },
  states: [
    ['ringing', /Incoming call from/],
    ['connected', /Call established/],
    ['idle', /session closed|Call with .* terminated|rejecting incoming call/],
  ],
  caller: /Incoming call from:.*?sip:([^@]+)@/,
  digit: /received (?:in-band DTMF )?event: '(.)' \(end=1\)/,
  recording: (folder) =>
    readdirSync(folder)
      .filter((name) => name.endsWith('-dec.wav'))
      .sort()
      .at(-1) ?? 'none.wav',
};
