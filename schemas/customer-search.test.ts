import { expect, it } from 'vitest';
import { customerQueryTokens, customerTokens, matchesCustomer } from './customer-search';

const maria = {
  id: 'a1b2c3',
  name: 'Мария Ёлкина-Smith',
  phones: ['+7 (916) 555-01-42 ext. 7'],
  emails: ['m.elkina@example.com'],
  claimedEmails: ['masha@mail.test'],
};

const finds = (customer, query) =>
  customerQueryTokens(query).some((token) => customerTokens(customer).includes(token)) &&
  matchesCustomer(customer, query);

it.each([
  'мар',
  'ЕЛКИНА мария',
  'smi',
  '+7 916',
  '8 (916) 555',
  '89165550142',
  '007 916 555 01 42',
  '555-01-42',
  '0142',
  'M.Elkina@example.com',
  'example.com',
  'masha@',
  'мария 0142',
])('finds a customer by "%s"', (query) => {
  expect(finds(maria, query)).toBe(true);
});

it.each(['ария', 'мария петрова', '+7 917', '555-01-43', 'elkina@other.com', '+', ''])(
  'does not find her by "%s"',
  (query) => {
    expect(finds(maria, query)).toBe(false);
  },
);

it('finds a nameless visitor by the code that the list shows', () => {
  expect(finds({ ...maria, name: '' }, 'A1B2')).toBe(true);
});
