// SIPp plays the telephone company. A script fails on any message that it does not expect.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { until } from '../../engine-contract/until';
import { fixture } from './fixtures';
import { PHONE_EXTENSION, TRUNK_PORT } from './kamailio';
import { PBX_ADDRESS, type Network } from './network';

export const OUTSIDE_NUMBER = '+74951234567';

const NO_BODY = 'Content-Length: 0\n';
// G.711 alone, without RFC 4733 events.
const SDP = `Content-Type: application/sdp
Content-Length: [len]

v=0
o=- 1 1 IN IP4 [media_ip]
s=-
c=IN IP4 [media_ip]
t=0 0
m=audio [media_port] RTP/AVP 0`;
const RECORD_ROUTE = `Record-Route: <sip:${PBX_ADDRESS};r2=on;lr>
Record-Route: <sip:${PBX_ADDRESS}:5061;transport=tls;r2=on;lr>`;
const CONTACT = 'Contact: <sip:trunk@[local_ip]:[local_port]>';

function send(...lines: string[]): string {
  return `<send><![CDATA[\n${lines.filter(Boolean).join('\n')}\n]]></send>`;
}

/** Waits for a request that contains `text`, and keeps its Via and CSeq for a later `respond`. */
export function receive(method: string, text = method): string {
  const kept = {
    text: [...text].map((character) => `[${character}]`).join(''),
    [`${method}via`]: 'Via:[^[:cntrl:]]*([[:cntrl:]]+Via:[^[:cntrl:]]*)*',
    [`${method}cseq`]: 'CSeq:[^[:cntrl:]]*',
  };
  const checks = Object.entries(kept).map(
    ([name, pattern]) =>
      `<ereg regexp="${pattern}" search_in="msg" check_it="true" assign_to="${name}"/>`,
  );
  return `<recv request="${method}"><action>${checks.join('')}</action></recv>
    <Reference variables="${Object.keys(kept).join()}"/>`;
}

export function mayReceive(method: string): string {
  return `<recv request="${method}" optional="true"/>`;
}

export function respond(method: string, status: number): string {
  return send(
    `SIP/2.0 ${status} Scripted`,
    `[$${method}via]\n[$${method}cseq]\n[last_From:]\n[last_Call-ID:]\n${RECORD_ROUTE}`,
    `To: <sip:${OUTSIDE_NUMBER}@${PBX_ADDRESS}>;tag=trunk\n${CONTACT}`,
    method === 'INVITE' && [183, 200].includes(status) ? SDP : NO_BODY,
  );
}

export function playAnnouncement(): string {
  return `<nop><action><exec rtp_stream="${fixture('announcement.ulaw')},-1,0"/></action></nop>`;
}

/** A request of the one transaction in which the trunk calls the phone. */
export function request(method: 'INVITE' | 'CANCEL' | 'ACK', header = ''): string {
  const phone = `sip:${PHONE_EXTENSION}@${PBX_ADDRESS}`;
  return send(
    `${method} ${phone} SIP/2.0`,
    'Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]',
    `From: "Иван" <sip:${OUTSIDE_NUMBER}@[local_ip]>;tag=trunk`,
    method === 'ACK' ? '[last_To:]' : `To: <${phone}>`,
    `Call-ID: [call_id]\nCSeq: 1 ${method}\nMax-Forwards: 70\n${CONTACT}`,
    header,
    method === 'INVITE' ? SDP : NO_BODY,
  );
}

export function response(status: number, optional = false): string {
  return `<recv response="${status}" optional="${optional}"/>`;
}

/** Calls the phone, which must reply 180 and nothing else, and then gives up. */
export function cancelledCall(reasonHeader?: string): string[] {
  return [
    ...[request('INVITE'), response(100, true), response(180)],
    ...[request('CANCEL', reasonHeader), response(200), response(487), request('ACK')],
  ];
}

/** Starts a script. The function that it returns waits for the script to pass. */
export async function runTrunk(network: Network, steps: string[]): Promise<() => Promise<void>> {
  const script = path.join(network.folder, 'trunk.xml');
  writeFileSync(
    script,
    `<?xml version="1.0"?>\n<scenario name="trunk">\n${steps.join('\n')}\n</scenario>`,
  );
  const options = `${PBX_ADDRESS}:5060 -i ${PBX_ADDRESS} -p ${TRUNK_PORT} -m 1 -nostdin -trace_msg -timeout 60`;
  const sipp = network.run('pbx', 'sipp', ['sipp', ...options.split(' '), '-sf', script]);
  await until('SIPp to start', () => sipp.outcome !== null || network.listens('udp', TRUNK_PORT));
  return async () => {
    await until('the trunk to finish', () => sipp.outcome !== null);
    assert.equal(sipp.outcome, 0, 'The trunk did not get what it expected');
  };
}
