import { z } from 'zod';
import { idSchema } from '../document';
import type { SipAccount } from '../sip-account';
import type { Standing } from '../user';
import { takes } from './action';

export const sessionActions = {
  /** Null until the administrator has entered both the PBX and this employee's SIP account. */
  'session.sipAccount': takes(z.strictObject({})).returns<SipAccount | null>(),
  'session.requestDeletion': takes(z.strictObject({})).returns(),
  'session.deletionRequested': takes(z.strictObject({})).returns<boolean>(),
};

/** Open to a phone whose sign-in has died, which must still learn whether to wipe itself. */
export const standingAction = takes(z.strictObject({ userId: idSchema })).returns<Standing>();
