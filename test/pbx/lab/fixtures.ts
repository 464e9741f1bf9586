import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { CACHE, ROOT } from '../paths';
import { runTool } from '../run-tool';
import { PBX_ADDRESS } from './network';

/** One for each phone. No two are in the ratio of two sample rates, so none passes for another. */
export const TONES_HZ = [1000, 440, 620, 790] as const;

mkdirSync(CACHE, { recursive: true });
const folder = mkdtempSync(path.join(CACHE, 'fixtures-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

export function fixture(name: string): string {
  return path.join(folder, name);
}

function make(program: string, args: string): Promise<void> {
  return runTool(program, args.split(/\s+/), { cwd: folder });
}

function certify(name: string, subject: string): Promise<void> {
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -keyout ${name}.key -out ${name}.crt`;
  return make('openssl', `${request} ${subject}`);
}

function certifyServer(name: string, host: string, authority: string): Promise<void> {
  return certify(
    name,
    `-subj /CN=${host} -CA ${authority}.crt -CAkey ${authority}.key
     -addext basicConstraints=CA:FALSE -addext subjectAltName=DNS:${host}`,
  );
}

/** Makes the throw-away certificates, the tones and the webhook's receiver. */
export async function makeFixtures(): Promise<void> {
  await Promise.all(['company', 'stranger'].map((name) => certify(name, `-subj /CN=${name}`)));
  await Promise.all([
    certifyServer('trusted', PBX_ADDRESS, 'company'),
    certifyServer('wrong-authority', PBX_ADDRESS, 'stranger'),
    certifyServer('wrong-host', 'other.invalid', 'company'),
    ...TONES_HZ.map((hz) => make('sox', `-n -r 8000 -b 16 ${hz}.wav synth 120 sine ${hz} vol 0.3`)),
    make('sox', `-n -r 8000 -t ul announcement.ulaw synth 10 sine ${TONES_HZ[1]} vol 0.3`),
    build({
      entryPoints: [path.join(ROOT, 'test/pbx/lab/webhook-receiver.ts')],
      outfile: fixture('webhook-receiver.mjs'),
    }),
  ]);
}
