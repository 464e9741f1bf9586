import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { testAccount } from '../../../test/support/account';
import { showCallerNames } from '../call/caller-names';
import { NO_CALLS } from '../call/state';
import { nameOf, startContacts } from './contacts';
import { suggest } from './phone-book';

const ENTRIES = [
  { name: 'Oleg Warehouse', numbers: ['+7 (495) 555-01-17', '8 495 555 01 17'] },
  { name: 'Пётр Курьер', numbers: ['+7 916 555-01-42'] },
  { name: 'Borya', numbers: ['102'] },
  { name: 'No number', numbers: ['n/a'] },
];
const COLLEAGUES = [
  { displayName: 'Boris Lebedev', extension: '102' },
  { displayName: 'Dina Karimova', extension: '103' },
];

function start() {
  const phone = testAccount();
  const permissions: any = { store: createStore(() => ({ contacts: 'granted' })) };
  const readAll = vi.fn(async () => ENTRIES);
  const platform = { foreground: phone.foreground, addressBook: { readAll } };
  const directory = createStore<any>(() => ({ colleagues: COLLEAGUES }));
  const contacts = startContacts({ ...phone, permissions, platform }, directory);
  const name = (number) => nameOf(contacts.store.getState(), number);
  return { ...phone, contacts, permissions, readAll, name };
}

test('the address book is read when asked for, and comes before the directory', async () => {
  const { contacts, name, readAll } = start();
  await settle();
  expect(readAll).not.toHaveBeenCalled();
  await contacts.load();
  const numbers = ['0074955550117', '102', '103', '117', 'anonymous'];
  expect(numbers.map(name)).toEqual(['Oleg Warehouse', 'Borya', 'Dina Karimova', null, null]);
});

test('names follow edits to the address book, and go with the permission', async () => {
  const { contacts, name, readAll, permissions, returnToApp } = start();
  await contacts.load();
  readAll.mockResolvedValue([{ name: 'Oleg', numbers: ['84955550117'] }]);
  returnToApp();
  await settle();
  expect(name('+74955550117')).toBe('Oleg');
  permissions.store.setState({ contacts: 'blocked' });
  await settle();
  expect(name('+74955550117')).toBeNull();
});

test.each([
  ['10', ['Boris Lebedev', 'Dina Karimova', 'Borya']],
  ['8916', ['Пётр Курьер']],
  ['555-01-1', ['Oleg Warehouse']],
  ['9273', ['Oleg Warehouse']],
  ['5366', ['Пётр Курьер']],
  ['*10', []],
  ['', []],
])('the keys %j suggest %j', async (typed, names) => {
  const { contacts } = start();
  await contacts.load();
  const { colleagues, addressBook } = contacts.store.getState();
  expect(suggest([colleagues, addressBook], typed).map(({ name }) => name)).toEqual(names);
});

test('the shade gets each name once, and the server is asked only about strangers', async () => {
  const { contacts, log } = start();
  const calls = createStore<any>(() => NO_CALLS);
  const setCallerName = vi.fn(async () => {});
  const fetchCustomerName = vi.fn(async () => 'Maria Ivanova');
  showCallerNames({ calls, contacts, log, systemCalls: { setCallerName }, fetchCustomerName });

  for (const remoteNumber of ['103', '900', '+74955550117', '+79035550199', '+79035550199']) {
    calls.setState({ ringing: [{ id: remoteNumber, remoteNumber }] });
    await settle();
  }
  expect(setCallerName.mock.calls).toEqual([
    ['103', 'Dina Karimova'],
    ['+74955550117', 'Oleg Warehouse'],
    ['+79035550199', 'Maria Ivanova'],
  ]);
  expect(fetchCustomerName.mock.calls).toEqual([['+79035550199']]);
});
