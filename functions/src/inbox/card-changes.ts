import { MAX_CONTACTS, type CustomerCard } from '@schemas/customer';
import { matchKey } from '@schemas/phone-number';
import { refuse } from '../core/refuse';
import type { Contact } from './contacts';

/** A card without repeats: of two spellings of one number, the first stays. */
export function tidyCard({ name, phones, emails }: CustomerCard): CustomerCard {
  const keys = phones.map(matchKey);
  const card = {
    name,
    phones: phones.filter((phone, index) => keys.indexOf(matchKey(phone)) === index),
    emails: [...new Set(emails)],
  };
  if (Math.max(card.phones.length, card.emails.length) > MAX_CONTACTS) throw refuse('card-full');
  return card;
}

/** Applies what one person changed in a form to a card that others may have changed since. */
export function applyEdit(
  current: CustomerCard,
  before: CustomerCard,
  after: CustomerCard,
): CustomerCard {
  const combine = (list: 'phones' | 'emails'): string[] => [
    ...after[list].filter((each) => current[list].includes(each) || !before[list].includes(each)),
    ...current[list].filter((each) => !before[list].includes(each)),
  ];
  return tidyCard({
    name: after.name === before.name ? current.name : after.name,
    phones: combine('phones'),
    emails: combine('emails'),
  });
}

/** A card's contacts, by the name of the form field that holds each. */
export function contactsOf(companyId: string, card: CustomerCard): Map<string, Contact> {
  const entries = (kind: Contact['kind'], keys: string[]): [string, Contact][] =>
    keys.map((key, index) => [`${kind}s.${index}`, { companyId, kind, key }]);
  const phoneKeys = card.phones.map((phone) => matchKey(phone) ?? '');
  return new Map([...entries('phone', phoneKeys), ...entries('email', card.emails)]);
}
