import { expect, it, vi } from 'vitest';
import { telephony } from '../../../modules/telephony';
import { phoneSipEngine } from './sip-engine';

vi.mock('../../../modules/telephony', () => ({ telephony: {} }));

it.each([
  [true, 'registered', null, ['probe']],
  [true, 'registering', 'no-network', ['probe']],
  [true, 'failed', 'no-network', ['networkChanged']],
  [false, 'registered', null, []],
])(
  'repeats no change that the module has reported (online: %s, line: %s, %s)',
  async (online, registrationState, lastError, expected) => {
    const given = [];
    telephony.runEngine = ((name) =>
      name === 'snapshot' ? { line: { registrationState, lastError } } : given.push(name)) as any;
    await phoneSipEngine.networkChanged(online);
    expect(given).toEqual(expected);
  },
);
