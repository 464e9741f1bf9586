import { searchWords } from '@schemas/search';

/** A text as it is compared: without case, spaces and punctuation. */
export const plain = (text: string): string => searchWords(text).join('');

function vocabulary<Meaning extends string>(
  spellings: Record<Meaning, string[]>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning of Object.keys(spellings) as Meaning[]) {
    for (const spelling of spellings[meaning].join().split(','))
      meanings.set(plain(spelling), meaning);
  }
  return (text) => meanings.get(plain(text));
}

export const columnNamed = vocabulary({
  displayName: [
    'full name, display name, employee, employee name',
    'ФИО, ФИО сотрудника, полное имя, имя и фамилия, сотрудник',
  ],
  // Joined in the file's order, unless a column holds the whole name.
  namePart: ['name, first name, middle name, last name, surname', 'имя, отчество, фамилия'],
  login: ['login, username', 'логин, имя пользователя'],
  extension: [
    'extension, ext',
    'добавочный, добавочный номер, доб, доб. номер, внутренний, внутренний номер, вн. номер',
  ],
  role: ['role', 'роль'],
  supervisorId: ['supervisor, reports to, manager', 'супервизор, супервайзер, руководитель'],
  sipUser: [
    'SIP user, SIP username, SIP login',
    'SIP-логин, логин SIP, SIP-пользователь, пользователь SIP',
  ],
  sipPassword: ['SIP password, SIP secret', 'SIP-пароль, пароль SIP'],
});

export const roleNamed = vocabulary({
  agent: ['agent, operator', 'оператор, агент, сотрудник'],
  supervisor: ['supervisor', 'супервизор, супервайзер, руководитель'],
});
