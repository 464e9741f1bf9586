import { z } from 'zod';
import { callReportSchema, type LoggedCall } from '../call-record';
import { idSchema, timeSchema } from '../document';
import { takes } from './action';

export const MAX_REPORTED_AT_ONCE = 50;

export const callActions = {
  /** Safe to repeat. It answers with the rows that these calls now have in the log. */
  'calls.report': takes(
    z.strictObject({
      deviceId: idSchema,
      /** The phone's clock now, by which the server corrects the calls' times. */
      sentAt: timeSchema,
      calls: z.array(callReportSchema).max(MAX_REPORTED_AT_ONCE),
    }),
  ).returns<LoggedCall[]>(),
};
