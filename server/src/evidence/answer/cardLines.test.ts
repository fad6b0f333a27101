import { expect, it } from 'vitest';
import { parseCardLines } from './cardLines';

function getTitles(lines: string[]) {
  return parseCardLines(lines).map(({ title }) => title);
}

it.each([
  'It is long. [3][7]',
  'It is long [3, 7].',
  '[3][7] It is long.',
  'It [^3] is long. [^7]',
])('reads the sentence ids of "%s"', line => {
  expect(parseCardLines([line])[0].claims[0].ids).toEqual([3, 7]);
});

it('starts a card at each heading', () => {
  expect(getTitles(['# Length', 'Long. [1]', '## Age', 'Old. [2]'])).toEqual([
    'Length',
    'Age',
  ]);
});

it('accepts a heading without "#"', () => {
  expect(getTitles(['Length', 'Long. [1]'])).toEqual(['Length']);
});

it('keeps the last of consecutive headings', () => {
  expect(getTitles(['# Bridge', '## Length', 'Long. [1]'])).toEqual(['Length']);
});

it('treats an uncited sentence as a claim without ids', () => {
  expect(parseCardLines(['It is long.'])).toEqual([
    { title: '', claims: [{ ids: [], text: 'It is long.' }] },
  ]);
});

it('splits an element that holds several Markdown lines', () => {
  expect(parseCardLines(['# Length\n\n- Long. [1]'])).toEqual([
    { title: 'Length', claims: [{ ids: [1], text: 'Long. [1]' }] },
  ]);
});
