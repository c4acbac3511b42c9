import { en } from './en';
import { es } from './es';

function listEntries(table: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

function getPlaceholdersByKey(table: object) {
  return Object.fromEntries(
    listEntries(table).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it('uses the same placeholders in English and Spanish', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

it('has an `_other` form for each `_one` form', () => {
  const keys = listEntries(en).map(([key]) => key);

  const unpairedKeys = keys.filter((key) => !keys.includes(key.replace(/_one$/, '_other')));

  expect(unpairedKeys).toEqual([]);
});

it.each(Object.entries({ en, es }))('has no empty text in %s', (_language, table) => {
  expect(listEntries(table).filter(([, text]) => text.trim() === '')).toEqual([]);
});
