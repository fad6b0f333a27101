import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createWebSource } from '../../../test/evidenceStep';
import { citeSentences } from './citation';
import { extractSentences } from './sentences';

const parseSentences = (text, defaultLanguage = 'en') =>
  extractSentences(createWebSource('a.example', 'Page', text), defaultLanguage);

it.each([
  [
    [
      'Dr. J. Smith paid $3.50 in the U.S. on Jan. 5.',
      '“Why?” he asked.',
      'Nobody knew.',
    ],
    ' ',
  ],
  [
    [
      'Sie wurde am 3. Mai für ca. 4 Mio. Euro gebaut.',
      'Das ist z. B. sehr viel.',
    ],
    ' ',
  ],
  [['大桥全长412米。', '它于1998年开通。'], ''],
  [['पुल लंबा है।', 'यह पुराना है।'], ' '],
])('splits %j', (sentences, separator) => {
  expect(
    parseSentences(sentences.join(separator)).map(({ text }) => text),
  ).toEqual(sentences);
});

it.each([
  ['The bridge is long, and it was opened by the mayor.', 'de', 'en'],
  ['Die Brücke ist lang, und sie wurde von der Stadt gebaut.', 'en', 'de'],
  [
    'Le pont est long, et il a été construit dans les années trente pour la ville.',
    'en',
    'fr',
  ],
  ['この橋は長いです。', 'en', 'ja'],
  ['Wren | 16', 'en', 'en'],
])('detects the language of %s', (text, defaultLanguage, expected) => {
  expect(parseSentences(text, defaultLanguage)[0].language).toBe(expected);
});

it('records the heading or table header above a sentence', () => {
  const sentences = parseSentences(
    'Weights\nBike | kg\nWren | 16\nAll are light.',
  );
  expect(sentences.slice(2).map(({ heading }) => heading)).toEqual([
    'Bike | kg',
    'Weights',
  ]);
});

it('builds a URL fragment from the page number and a text range', () => {
  const [sentence] = parseSentences(
    'Air-to-air pumps, which need no radiators at all, will qualify from next spring.',
  );
  expect(citeSentences([{ ...sentence, page: 4 }])[0].url).toBe(
    'https://a.example/page#page=4:~:text=Air%2Dto%2Dair%20pumps%2C%20which%20need%20no,will%20qualify%20from%20next%20spring.',
  );
});

function getCitationId(text, host = 'a.example') {
  return citeSentences(
    extractSentences(createWebSource(host, 'Page', text), 'en'),
  )[0].id;
}

it('gives the same quote the same citation id', () => {
  expect(getCitationId('It is long.')).toBe(getCitationId('It is long.'));
});

it.each([
  ['quote', 'It is old.', 'a.example'],
  ['source', 'It is long.', 'b.example'],
])('gives a different %s a different citation id', (_, text, host) => {
  expect(getCitationId(text, host)).not.toBe(getCitationId('It is long.'));
});

it('returns well-formed quotes of at most 600 characters for arbitrary text', () => {
  const chunkArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud83d', '. ', '\n', '😀'.repeat(700)),
  );
  fc.assert(
    fc.property(fc.array(chunkArbitrary), chunks => {
      for (const quote of citeSentences(
        parseSentences(chunks.join('')),
      ).flatMap(({ quotes }) => quotes)) {
        expect(quote).toMatch(/^[^\0\p{Surrogate}]{1,600}$/u);
      }
    }),
  );
});
