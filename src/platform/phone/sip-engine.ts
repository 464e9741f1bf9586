import { telephony } from '../../../modules/telephony';
import type { EngineCommand } from '../../../modules/telephony/types';
import type { SipEngine } from '../sip-engine';
import { listen } from './telephony-events';

function command<Name extends EngineCommand>(
  name: Name,
): (...args: Parameters<SipEngine[Name]>) => ReturnType<SipEngine[Name]> {
  return (...args) => telephony.runEngine(name, JSON.stringify(args));
}

export const phoneSipEngine: SipEngine = {
  async start(account, schedule) {
    await Promise.all([
      telephony.rememberUser(account.userId),
      command('start')(account, schedule),
    ]);
  },
  async stop() {
    await Promise.all([
      telephony.rememberUser(null),
      telephony.rememberPause(null),
      command('stop')(),
    ]);
  },
  async pauseUntil(time) {
    await Promise.all([telephony.rememberPause(time), command('pauseUntil')(time)]);
  },
  /**
   * The module reports each change itself, since JavaScript may be asleep. A second report would
   * drop the new connection, so this renews the registration unless the module missed the change.
   */
  async networkChanged(online) {
    if (!online) return;
    const { line } = await command('snapshot')();
    const missed = line.registrationState === 'failed' && line.lastError === 'no-network';
    await (missed ? command('networkChanged')(true) : command('probe')());
  },
  retry: command('retry'),
  probe: command('probe'),
  expectCall: command('expectCall'),
  withdrawCall: command('withdrawCall'),
  dial: command('dial'),
  answer: command('answer'),
  hangUp: command('hangUp'),
  setHeld: command('setHeld'),
  setMuted: command('setMuted'),
  sendDigit: command('sendDigit'),
  transfer: command('transfer'),
  snapshot: command('snapshot'),
  forget: command('forget'),
  subscribe: (listener) => listen(telephony, 'onEngineEvent', listener),
};
