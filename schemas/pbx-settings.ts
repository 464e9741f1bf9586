import { z } from 'zod';
import type { PbxSettings } from './sip-account';
import { orBlank } from './typed-text';

export const MEDIA_ENCRYPTIONS = ['sdes', 'dtls'] as const;

const isHost = (text: string): boolean => z.regexes.hostname.test(text);
const isPort = (text: string): boolean => /^[1-9]\d*$/.test(text) && Number(text) <= 65535;

// These go into SIP addresses and headers as they are.
export const hostSchema = z.string().trim().toLowerCase().refine(isHost, 'host');
const hostAndPortSchema = z
  .string()
  .toLowerCase()
  .refine((text) => {
    const [host = '', ...ports] = text.split(':');
    return isHost(host) && ports.length <= 1 && ports.every(isPort);
  }, 'host-and-port');

/** The PEM certificates in a text, without the comments that tools put between them. */
export function certificatesIn(text: string): string[] {
  return text.match(/-----BEGIN CERTIFICATE-----[\w\s+/=]+-----END CERTIFICATE-----/g) ?? [];
}

export const certificatesSchema = z
  .string()
  .max(32_000, 'too-long')
  .refine((text) => !text.includes('PRIVATE KEY'), 'private-key')
  .refine((text) => certificatesIn(text).length > 0, 'certificate')
  .transform((text) =>
    certificatesIn(text)
      .join('\n')
      .split(/[\r\n]+/),
  )
  .transform((lines) => lines.map((line) => `${line.trim()}\n`).join(''));

export const pbxSettingsSchema = z
  .strictObject({
    server: hostSchema,
    port: z.string().trim().refine(isPort, 'port').transform(Number),
    domain: orBlank(hostSchema),
    outboundProxy: orBlank(hostAndPortSchema),
    mediaEncryption: z.enum(MEDIA_ENCRYPTIONS),
    stunServer: orBlank(hostAndPortSchema),
    caCertificate: orBlank(certificatesSchema),
  })
  .transform((typed): PbxSettings => ({ ...typed, domain: typed.domain ?? typed.server }));
