import { Contact, ContactField } from 'expo-contacts';
import type { AddressBook } from '../address-book';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

export const phoneAddressBook: AddressBook = {
  async readAll() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.flatMap(({ fullName, company, phones }) => {
      const name = fullName?.trim() || company?.trim();
      const numbers = phones?.flatMap((phone) => phone.number ?? []) ?? [];
      return name && numbers.length > 0 ? { name, numbers } : [];
    });
  },
};
