import { expect, test } from 'vitest';
import { createWebSource } from '../../../test/evidenceStep';
import { buildPassages, rankPassages } from './passages';

/** Each of `texts` is a source of its own. */
function findTopText(query, texts) {
  const sources = texts.map((text, index) =>
    createWebSource(`${index}.example`, 'Page', text),
  );
  return rankPassages(buildPassages(sources, 'en'), query, 'en')[0].text;
}

test('a passage with more of the keywords ranks first', () => {
  const expected = 'Bridge tolls rose in the spring.';
  expect(
    findTopText('bridge toll', [
      'A bridge joins a bridge to a bridge.',
      expected,
    ]),
  ).toBe(expected);
});

test('a rare keyword outweighs a common one', () => {
  const expected = 'The toll is new.';
  expect(
    findTopText('bridge toll', [
      'The bridge is old.',
      'The bridge is red.',
      expected,
    ]),
  ).toBe(expected);
});

test('the shorter of two equal matches ranks first', () => {
  const expected = 'The toll is new.';
  expect(
    findTopText('toll', [
      'Drivers from the north rarely notice the toll.',
      expected,
    ]),
  ).toBe(expected);
});

test('a query without keywords keeps the order of the sources', () => {
  expect(findTopText('what is it?', ['First text.', 'Second text.'])).toBe(
    'First text.',
  );
});
