import { createStore, type StoreApi } from 'zustand/vanilla';
import { digitsOf, matchKey } from '@schemas/phone-number';
import type { Platform } from '@/platform';
import { createSerial } from '@/utils/serial';
import type { Directory, DirectoryState } from '../directory/directory';
import type { Account } from '../session/account';
import { addPerson, emptyPhoneBook, type PhoneBook } from './phone-book';

/** So many contacts are indexed between two frames. */
const BATCH = 250;
/** Anything shorter is an extension or a service code. */
const OUTSIDE_DIGITS = 6;

/** Held in memory only: no name from the address book is stored or sent anywhere. */
interface ContactsState {
  addressBook: PhoneBook;
  colleagues: PhoneBook;
}

export interface Contacts {
  store: StoreApi<ContactsState>;
  /** Reads the address book, once. It waits for this so as not to hold up the first screen. */
  load(): Promise<void>;
}

/** The address book's name for a number, or else the directory's. */
export function nameOf({ addressBook, colleagues }: ContactsState, number: string): string | null {
  const key = matchKey(number) ?? '';
  return addressBook.names.get(key) ?? colleagues.names.get(key) ?? null;
}

export function isColleague({ colleagues }: ContactsState, number: string): boolean {
  return colleagues.names.has(matchKey(number) ?? '');
}

/** Whether a number could be a customer's. */
export function isOutsider(contacts: ContactsState, number: string): boolean {
  if (isColleague(contacts, number) || /[*#]/.test(number)) return false;
  return digitsOf(number).length >= OUTSIDE_DIGITS;
}

function indexColleagues({ colleagues }: DirectoryState): PhoneBook {
  const book = emptyPhoneBook();
  for (const { displayName, extension } of colleagues) {
    addPerson(book, { name: displayName, number: extension, isColleague: true });
  }
  return book;
}

export function startContacts(
  account: Pick<Account, 'permissions' | 'log' | 'onClose'> & {
    platform: Pick<Platform, 'addressBook' | 'foreground'>;
  },
  directory: Directory,
): Contacts {
  const { platform, permissions, log, onClose } = account;
  const store = createStore<ContactsState>(() => ({
    addressBook: emptyPhoneBook(),
    colleagues: indexColleagues(directory.getState()),
  }));
  const inTurn = createSerial();
  let reading: Promise<void> | undefined;

  async function indexAddressBook(): Promise<void> {
    const granted = permissions.store.getState().contacts === 'granted';
    const entries = granted ? await platform.addressBook.readAll() : [];
    const addressBook = emptyPhoneBook();
    for (const [index, { name, numbers }] of entries.entries()) {
      for (const number of numbers) addPerson(addressBook, { name, number, isColleague: false });
      // In the background there are no frames to spare, and a timer might not fire.
      if ((index + 1) % BATCH === 0 && platform.foreground.isActive()) {
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
    }
    store.setState({ addressBook });
  }

  const read = (): Promise<void> => inTurn(indexAddressBook).catch(log.failure('reading contacts'));
  function readAgain(): void {
    if (reading) reading = read();
  }

  onClose(directory.subscribe((state) => store.setState({ colleagues: indexColleagues(state) })));
  onClose(
    permissions.store.subscribe(({ contacts }, before) => {
      if (contacts !== before.contacts) readAgain();
    }),
  );
  // The user may have been editing contacts.
  onClose(
    platform.foreground.subscribe((active) => {
      if (active) readAgain();
    }),
  );
  return { store, load: () => (reading ??= read()) };
}
