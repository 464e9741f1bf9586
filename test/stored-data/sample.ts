import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { testPorts } from '../support/stack';

type Part = 'firestore' | 'phone';

/** A company's settings name these stand-ins, whose ports differ from run to run. */
const STAND_INS = ['pbx', 'smtp'];

export function writeSample(version: number, part: Part, data: object) {
  const plain = (_key, value) => (value instanceof Timestamp ? { $time: value.toMillis() } : value);
  let text = JSON.stringify(data, plain, 2);
  for (const [at, name] of STAND_INS.entries()) {
    text = text.replace(new RegExp(`(port\\\\?": ?)${testPorts()[name]}`, 'g'), `$1-${at + 1}`);
  }
  mkdirSync(`test/stored-data/v${version}`, { recursive: true });
  // A released sample never changes.
  writeFileSync(`test/stored-data/v${version}/${part}.json`, `${text}\n`, { flag: 'wx' });
}

export function readSample(version: number, part: Part): Record<string, any> {
  const text = readFileSync(`test/stored-data/v${version}/${part}.json`, 'utf8').replace(
    /(port\\?": ?)-(\d)/g,
    (_match, key, number) => key + testPorts()[STAND_INS[number - 1]],
  );
  return JSON.parse(text, (_key, value) =>
    value?.$time === undefined ? value : Timestamp.fromMillis(value.$time),
  );
}
