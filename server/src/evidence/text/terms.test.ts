import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createKeywordFinder, extractKeywords } from './terms';

const WORDS =
  'skies eyed possibility relational hoping The l’été CAFÉ Straße 東京都 Plan B 2027'.split(
    ' ',
  );

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(fc.constantFrom(...WORDS), fc.string({ unit: 'grapheme' })),
      fc.constantFrom(' ', '-', ', ', ''),
    ),
  )
  .map(parts => parts.flat().join(''));

test('a keyword finder returns the same occurrences as stemming every word', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (query, text) => {
      const keywords = extractKeywords(query, 'en');
      expect(createKeywordFinder(keywords)(text, 'en')).toEqual(
        extractKeywords(text, 'en').filter(keyword =>
          keywords.includes(keyword),
        ),
      );
    }),
    { numRuns: 500 },
  );
});

test('a keyword finder matches a symbol that decomposes to capitals', () => {
  const findKeywords = createKeywordFinder(extractKeywords('Xbox™', 'en'));
  expect(findKeywords('The new Xbox™ console', 'en')).toHaveLength(1);
});
