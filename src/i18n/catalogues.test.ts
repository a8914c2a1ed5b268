import { en } from './en';
import { hi } from './hi';
import { mr } from './mr';
import { loadWords } from './words';

const textsOf = (words, path = ''): [string, string][] =>
  typeof words === 'string'
    ? [[path, words]]
    : Object.entries(words).flatMap(([key, value]) => textsOf(value, `${path}.${key}`));

const placeholdersOf = (catalogue) =>
  Object.fromEntries(
    textsOf(catalogue).map(([key, text]) => [
      key,
      (text.replaceAll(', stem}', '}').match(/{+[^}]*}*/g) ?? []).sort(),
    ]),
  );

describe.each(Object.entries({ hi, mr }))('%s', (_, catalogue) => {
  test('every text has the same placeholders as its English', () => {
    expect(placeholdersOf(catalogue)).toEqual(placeholdersOf(en));
  });

  test('numbers are written in the digits 0–9', () => {
    expect(textsOf(catalogue).filter(([, text]) => /[०-९]/.test(text))).toEqual([]);
  });
});

test('a Marathi suffix joins a Devanagari name, but not a Latin one', async () => {
  const { t } = await loadWords('mr');
  expect(t('home.slipFor', { name: 'मावशी' })).toBe('मावशीची पावती');
  expect(t('home.slipFor', { name: 'Cook' })).toBe('Cook ची पावती');
});
