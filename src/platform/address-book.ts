export interface AddressBookEntry {
  name: string;
  numbers: string[];
}

/** The phone's contacts, read-only. Nothing read here may leave the phone. */
export interface AddressBook {
  /** Call it only while the contacts permission is granted. */
  readAll(): Promise<AddressBookEntry[]>;
}
