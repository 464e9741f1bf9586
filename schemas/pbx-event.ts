import { z } from 'zod';
import { callIdSchema, remoteNumberSchema } from './call-record';
import { timeSchema } from './document';

export const PBX_SECRET_HEADER = 'X-Offhook-Secret';

/** As milliseconds this is 1973, and as seconds the year 5138. */
const SECONDS_BELOW = 1e11;

const epochSchema = z
  .union([z.number(), z.string().regex(/^\d+(\.\d+)?$/)])
  .transform(Number)
  .transform((time) => Math.round(time < SECONDS_BELOW ? time * 1000 : time));

const extensionSchema = z.union([z.string().trim().min(1).max(64), z.int().transform(String)]);

const common = {
  /** The same for every extension that the call rings, and in the INVITE's `X-Offhook-Call`. */
  callId: callIdSchema,
  /** The caller's number. Empty when it is withheld. */
  from: remoteNumberSchema.default(''),
  /** Epoch seconds, epoch milliseconds or ISO 8601. Without it, the time of arrival counts. */
  at: z
    .union([epochSchema, z.iso.datetime({ offset: true }).transform(Date.parse)])
    .pipe(timeSchema)
    .nullish(),
};

/**
 * The JSON body of `POST pbxWebhook?company=<id>`. A ring group sends `incoming` for each
 * extension, and `answered` for the one that took the call.
 */
export const pbxEventSchema = z.discriminatedUnion('event', [
  z.object({ ...common, event: z.enum(['incoming', 'answered']), extension: extensionSchema }),
  // With no extension, the call has ended for everyone.
  z.object({ ...common, event: z.literal('ended'), extension: extensionSchema.nullish() }),
]);

export type PbxEvent = z.output<typeof pbxEventSchema>;
