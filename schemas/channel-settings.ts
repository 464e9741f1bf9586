import { z } from 'zod';
import { isFullAddress } from './mail-address';
import { mailboxSchema } from './mailbox';
import { certificatesSchema, hostSchema } from './pbx-settings';
import { orBlank } from './typed-text';

const MAX_ORIGINS = 50;

/** The origin that a browser reports for an address typed in any usual way, or null. */
function originOf(typed: string): string | null {
  try {
    const { origin, protocol, username } = new URL(
      typed.includes('://') ? typed : `https://${typed}`,
    );
    return /^https?:$/.test(protocol) && !username && !/[*%]/.test(origin) ? origin : null;
  } catch {
    return null;
  }
}

export const webSettingsSchema = z.strictObject({
  origins: z
    .string()
    .max(10_000)
    .transform((typed) => [
      ...new Set(
        typed
          .split(/[\s,;]+/)
          .filter(Boolean)
          .map(originOf),
      ),
    ])
    .refine(
      (origins) => origins.length > 0 && origins.length <= MAX_ORIGINS && !origins.includes(null),
    )
    .transform((origins) => origins.filter((origin) => origin !== null)),
});

export const maxSettingsSchema = z.strictObject({
  token: z
    .string()
    .trim()
    .regex(/^[!-~]{10,500}$/),
});

const typedNumber = (most: number, reason: string): z.ZodType<number, string> =>
  z
    .string()
    .trim()
    .refine((typed) => /^[1-9]\d*$/.test(typed) && Number(typed) <= most, reason)
    .transform(Number);

export const emailSettingsSchema = z.strictObject({
  address: mailboxSchema.refine(isFullAddress),
  senderName: z.string().trim().min(1).max(100),
  host: hostSchema,
  // Cloud Functions cannot connect to port 25.
  port: typedNumber(65_535, 'port').refine((port) => port !== 25, 'port-25'),
  security: z.enum(['tls', 'starttls']),
  username: z.string().trim().min(1).max(254),
  /** Empty keeps the stored one. */
  password: z.string().max(500),
  caCertificate: orBlank(certificatesSchema),
  /** The largest mail that the server takes. */
  maxMegabytes: typedNumber(150, 'megabytes'),
});
export type EmailSettings = z.output<typeof emailSettingsSchema>;
