import { expect } from 'vitest';

const PLURAL = /_(one|few|many|other)$/;

function flatten(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

/** Each key with its placeholders, having checked that it has the language's plural forms. */
function outline(catalogue, forms) {
  const texts = new Map<string, string>(flatten(catalogue));
  const lines = [...texts].map(([key, text]) => {
    const base = key.replace(PLURAL, '');
    if (base !== key)
      for (const form of forms) expect([...texts.keys()]).toContain(`${base}_${form}`);
    const placeholders = new Set(text.match(/{{(?!count)\w+/g));
    return [base, ...[...placeholders].sort()].join(' ');
  });
  return [...new Set(lines)].sort();
}

export function expectSameCatalogue(english, russian) {
  expect(outline(russian, ['one', 'few', 'many'])).toEqual(outline(english, ['one', 'other']));
}
