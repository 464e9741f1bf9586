import { urlOf, type Ports } from '../stack/addresses';

export const EMAIL_SECRET = 'dev-email-secret';
export const SMTP_PASSWORD = 'dev-smtp-password';
export const SMTP_MEGABYTES = 10;

const TOKEN_PREFIX = 'dev-max-token-';

export const botTokenOf = (companyId: string): string => TOKEN_PREFIX + companyId;

export const companyOfToken = (token = ''): string | null =>
  token.startsWith(TOKEN_PREFIX) ? token.slice(TOKEN_PREFIX.length) : null;

export const mailboxOf = (companyId: string): string => `help@${companyId}.example`;

export const demoSiteUrl = (ports: Ports, companyId: string): string =>
  `${urlOf(ports.site)}/?company=${companyId}`;
