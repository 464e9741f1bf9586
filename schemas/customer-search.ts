import { visitorCode, type Customer } from './customer';
import { digitsOf, matchKey } from './phone-number';
import { matchesSearch, queryToken, searchTokens } from './search';

type Searched = Pick<Customer, 'id' | 'name' | 'phones' | 'emails' | 'claimedEmails'>;

/** People recall any part of a number, so each of its tails counts as a word. */
function tailsOf(phone: string): string[] {
  const digits = digitsOf(phone);
  return [...digits].map((_, start) => digits.slice(start));
}

function searchedText({ id, name, phones, emails, claimedEmails }: Searched): string {
  const words = [name || visitorCode(id), ...emails, ...claimedEmails, ...phones.flatMap(tailsOf)];
  return words.join(' ');
}

/** A number is one word however it is spaced, and a leading 8 or 0 may stand for a country code. */
function readingsOf(query: string): string[] {
  if (/\p{L}/u.test(query)) return [query];
  const digits = query.normalize('NFKC').replace(/\D/g, '');
  return [digits, matchKey(digits.replace(/^[08](?=\d{3})/, '')) ?? ''];
}

export function customerTokens(customer: Searched): string[] {
  return searchTokens(searchedText(customer));
}

/** The tokens to ask Firestore for. Filter what comes back with `matchesCustomer`. */
export function customerQueryTokens(query: string): string[] {
  return [...new Set(readingsOf(query).flatMap((reading) => queryToken(reading) ?? []))];
}

export function matchesCustomer(customer: Searched, query: string): boolean {
  return readingsOf(query).some((reading) => matchesSearch(searchedText(customer), reading));
}
