import { z } from 'zod';
import type { ClientConversation } from './conversation';
import type { Language } from './device';
import { isFullAddress } from './mail-address';
import { mailboxSchema } from './mailbox';
import { digitsOf, parseNumber } from './phone-number';

export const MAX_NAME_LENGTH = 120;
/** Of phones, and of e-mail addresses, on one card. */
export const MAX_CONTACTS = 20;
export const MAX_CONVERSATIONS = 40;

/** What every employee may know of a conversation, even of one that is private to a colleague. */
export interface ConversationOutline extends Pick<
  ClientConversation,
  'channel' | 'address' | 'assigneeId'
> {
  /** The agent from whom the assignee took it over. */
  takenFromId?: string;
}

/** `customers/{id}`. Written by the server alone; the company's employees can read it. */
export interface Customer {
  id: string;
  companyId: string;
  /** Empty for a visitor who gave none. */
  name: string;
  phones: string[];
  emails: string[];
  /** What a website visitor typed. Anyone can type any address, so it identifies nobody. */
  claimedEmails: string[];
  /** The first of each. After a merge, `conversations` holds them all. */
  webVisitorId: string | null;
  maxUserId: string | null;
  /** By conversation id. */
  conversations: Record<string, ConversationOutline>;
  /** The keys of `conversations`, by which a conversation finds its card. */
  conversationIds: string[];
  /** `matchKey` of each phone, by which calls are linked. */
  phoneKeys: string[];
  searchTokens: string[];
}

/** Tells nameless visitors apart. */
export function visitorCode(customerId: string): string {
  return customerId.slice(0, 4).toUpperCase();
}

const VISITOR: Record<Language, string> = { en: 'Visitor', ru: 'Посетитель' };

/** What screens and notifications call a customer. */
export function customerTitle(
  { id, name }: Pick<Customer, 'id' | 'name'>,
  language: Language,
): string {
  return name || `${VISITOR[language]} ${visitorCode(id)}`;
}

/** Pasted text brings invisible direction marks and full-width digits with it. */
const pasted = z
  .string()
  .max(300)
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim();

export const customerNameSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const phoneSchema = pasted.refine(
  (typed) => 'number' in parseNumber(typed) && digitsOf(typed).length >= 3,
);
/** Mail programs copy an address as `Name <address>`, and pages as a `mailto:` link. */
const anyEmailSchema = pasted
  .overwrite((text) => text.replace(/^[^<>@]*<([^<>]*)>$|^mailto:/i, '$1'))
  .pipe(mailboxSchema);

/** An address typed on a card. Those that it has may stay: a mail can bring `user@intranet`. */
export function emailSchema(onCard: string[] = []): z.ZodType<string, string> {
  return anyEmailSchema.refine((address) => isFullAddress(address) || onCard.includes(address));
}

/** What an employee can edit. */
export const cardSchema = z.strictObject({
  name: customerNameSchema,
  phones: z.array(phoneSchema).max(MAX_CONTACTS),
  emails: z.array(anyEmailSchema).max(MAX_CONTACTS),
});
export type CustomerCard = z.output<typeof cardSchema>;
