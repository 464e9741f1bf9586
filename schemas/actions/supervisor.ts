import { z } from 'zod';
import type { CallRecord } from '../call-record';
import { CALL_OUTCOMES, type CallStats } from '../call-stats';
import { idSchema, timeSchema } from '../document';
import { takes } from './action';

const range = { from: timeSchema, to: timeSchema };

export const supervisorActions = {
  /** One entry for the caller and one for each subordinate, the deactivated too. */
  'supervisor.stats': takes(z.strictObject(range)).returns<CallStats[]>(),
  /** The calls behind an agent's figures, newest first. `next` is the following page's `after`. */
  'supervisor.calls': takes(
    z.strictObject({
      ...range,
      agentId: idSchema,
      outcomes: z.array(z.enum(CALL_OUTCOMES)).min(1).max(CALL_OUTCOMES.length),
      after: idSchema.nullable(),
    }),
  ).returns<{ calls: CallRecord[]; next: string | null }>(),
  'supervisor.takeOver': takes(z.strictObject({ conversationId: idSchema })).returns(),
};
