import { describe, expect, it } from 'vitest';
import { expectSameCatalogue } from '../../test/support/catalogue';
import { catalogues } from '.';

describe('the catalogues', () => {
  it.each(Object.keys(catalogues.en))('say the same in both languages: %s', (area) => {
    expectSameCatalogue(catalogues.en[area], catalogues.ru[area]);
  });

  it('word each reason in one area only', () => {
    const reasons = Object.values(catalogues.en).flatMap((area) => Object.keys(area.reasons ?? {}));
    expect(reasons).toEqual([...new Set(reasons)]);
  });
});
