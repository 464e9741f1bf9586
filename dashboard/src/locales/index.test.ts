import { expect, it } from 'vitest';
import { expectSameCatalogue } from '../../../test/support/catalogue';
import { catalogues } from '.';

it.each(Object.keys(catalogues.en))('says the same in both languages: %s', (area) => {
  expectSameCatalogue(catalogues.en[area], catalogues.ru[area]);
});

it('words each reason in one catalogue only', () => {
  const reasons = Object.values(catalogues.en).flatMap((area) => Object.keys(area.reasons));
  expect(reasons).toEqual([...new Set(reasons)]);
});
