import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainQueries, searchLanguage } from './queries';

test('strips SearXNG’s commands, and drops repeated and empty queries', () => {
  expect(
    plainQueries(['!!g heat :de <3\npumps!', 'G heat de 3 pumps!', '!!']),
  ).toEqual(['g heat de 3 pumps!']);
});

test('no word of any query is a command, and cleaning twice changes nothing', () => {
  const query = fc.string({
    unit: fc.constantFrom(...'!:< \t\u001c\u0085\u3000aé'),
  });
  fc.assert(
    fc.property(fc.array(query), queries => {
      const plain = plainQueries(queries);
      expect(plain.join(' ')).not.toMatch(/(^|[\s\p{Cc}])[!:<]/u);
      expect(plainQueries(plain)).toEqual(plain);
    }),
  );
});

test.each([
  ['en', 'en-GB', 'en-GB'],
  ['de', 'en-GB', 'de'],
  ['zh', 'zh-Hant-TW', 'zh-TW'],
  ['es', 'es-419', 'es'],
])('a question in %s from %s searches in %s', (language, locale, sent) => {
  expect(searchLanguage(language, locale)).toBe(sent);
});
