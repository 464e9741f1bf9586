// Usage: npm run test:pbx -- [kotlin|swift] [words of a title]
import { availableParallelism } from 'node:os';
import { describe, it } from 'node:test';
import { CONTRACT_CASES } from '../engine-contract';
import { ACCOUNT_CASES } from './cases/account-cases';
import { LOST_OFFER_CASES } from './cases/lost-offer-cases';
import { NETWORK_CASES } from './cases/network-cases';
import { PBX_CASES } from './cases/pbx-cases';
import { RANDOM_CASES } from './cases/random-cases';
import { REDIAL_CASES } from './cases/redial-cases';
import { REFERRAL_CASES } from './cases/referral-cases';
import { SECURITY_CASES } from './cases/security-cases';
import { SHADE_CASES } from './cases/shade-cases';
import { TRUNK_CASES } from './cases/trunk-cases';
import { labHarness, type LabCase } from './harness';
import { buildKotlinHost } from './kotlin/build';
import { withLab } from './lab/lab';
import { prepareLab } from './prepare';
import { buildSwiftHost } from './swift/build';
import { CALL_KIT_CASES } from './swift/call-kit-cases';

const CASES = [
  ...RANDOM_CASES,
  ...LOST_OFFER_CASES,
  ...NETWORK_CASES,
  ...REDIAL_CASES,
  ...REFERRAL_CASES,
  ...CONTRACT_CASES,
  ...PBX_CASES,
  ...TRUNK_CASES,
  ...SECURITY_CASES,
  ...ACCOUNT_CASES,
];

const ENGINES: Record<string, { build: () => Promise<string[]>; cases: LabCase[] }> = {
  kotlin: { build: buildKotlinHost, cases: [...SHADE_CASES, ...CASES] },
  swift: { build: buildSwiftHost, cases: [...CALL_KIT_CASES, ...CASES] },
};

async function main(name = 'kotlin', filter = ''): Promise<void> {
  const engine = ENGINES[name];
  if (!engine) throw new Error(`Name an engine: ${Object.keys(ENGINES).join(' or ')}`);
  const chosen = engine.cases.filter(({ title }) => new RegExp(filter).test(title));
  if (chosen.length === 0) throw new Error(`No title matches "${filter}"`);
  const host = await prepareLab(engine.build);

  // Each case has a lab of its own, and spends most of its time waiting.
  await describe(`the ${name} engine`, { concurrency: availableParallelism() + 1 }, () => {
    for (const each of chosen) {
      void it(each.title, { timeout: 120_000 }, () =>
        withLab((lab) => each.run(labHarness(lab, host))),
      );
    }
  });
  // A failed case may leave a timer of the app's services behind.
  setTimeout(() => process.exit(), 2000).unref();
}

void main(...process.argv.slice(2));
