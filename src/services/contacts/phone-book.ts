import { digitsOf, matchKey } from '@schemas/phone-number';
import { spellOnKeypad } from './keypad-letters';

const MOST_SUGGESTED = 12;

export interface Person {
  name: string;
  number: string;
  isColleague: boolean;
}

/** People, indexed for naming a caller and for the dialer's suggestions. */
export interface PhoneBook {
  names: Map<string, string>;
  entries: { person: Person; digits: string; spelling: string }[];
}

export function emptyPhoneBook(): PhoneBook {
  return { names: new Map(), entries: [] };
}

/** Of two people with one number, the first gives it its name. */
export function addPerson({ names, entries }: PhoneBook, person: Person): void {
  const digits = digitsOf(person.number);
  const key = matchKey(digits);
  if (!key || person.name.trim() === '' || names.get(key) === person.name) return;
  if (!names.has(key)) names.set(key, person.name);
  entries.push({ person, digits, spelling: spellOnKeypad(person.name) });
}

/** Those whose number holds the typed digits, then those whose name the keys spell. */
export function suggest(books: PhoneBook[], typed: string): Person[] {
  const digits = /[*#]/.test(typed) ? '' : digitsOf(typed);
  if (digits === '') return [];
  // A number saved as +7 916… is also typed as 8 916…, and +44 20… as 020….
  const sought = digits.length > 3 ? digits.replace(/^[078]/, '') : digits;
  const wordStart = ` ${typed}`;
  const byNumber: Person[] = [];
  const byName: Person[] = [];

  for (const { entries } of books) {
    for (const entry of entries) {
      if (byNumber.length === MOST_SUGGESTED) return byNumber;
      const { person } = entry;
      if (person.isColleague ? entry.digits.startsWith(digits) : entry.digits.includes(sought)) {
        byNumber.push(person);
      } else if (byName.length < MOST_SUGGESTED && entry.spelling.includes(wordStart)) {
        byName.push(person);
      }
    }
  }
  return [...byNumber, ...byName].slice(0, MOST_SUGGESTED);
}
