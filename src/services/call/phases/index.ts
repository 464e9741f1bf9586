import { isRinging, type Call, type Command, type Phase, type Wish } from '../state';
import { connected } from './connected';
import { dialing } from './dialing';
import { inTransit } from './in-transit';
import { reconnecting } from './reconnecting';
import { ringing } from './ringing';

function phaseOf(call: Call): Phase {
  if (isRinging(call)) return ringing;
  if (call.phase !== 'connected') return call.direction === 'out' ? dialing : inTransit;
  if (call.transferring) return inTransit;
  return call.reconnecting ? reconnecting : connected;
}

/** The command that carries a wish out, or null if the call's phase does not allow it. */
export function commandFor(call: Call, wish: Wish): Command | null {
  return phaseOf(call)(call, wish);
}
