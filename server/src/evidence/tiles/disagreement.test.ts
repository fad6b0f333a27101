import { expect, it } from 'vitest';
import { createWebSource } from '../../../../test/evidenceStep';
import { extractSentences } from '../sentences';
import { buildDisagreementCard, haveConflictingFigures } from './disagreement';

function getLastSentence(text: string, title = 'Page') {
  return extractSentences(
    createWebSource('site.example', title, text),
    'en',
  ).at(-1)!;
}

function buildCard(...texts: string[]) {
  return buildDisagreementCard(
    texts.map(text => getLastSentence(text)),
    key => key,
  );
}

it.each([
  ['value', 'The tower is 412 m tall.', 'The tower stands 430 metres high.'],
  ['date', 'The tower opened in 2004.', 'The tower opened in 2006.'],
  ['negation', 'The drug is effective.', 'The drug is not effective.'],
  [
    'direction',
    'Productivity rose in the trial.',
    'Productivity fell in the trial.',
  ],
])('shows sentences that differ in %s', (_, first, second) => {
  expect(buildCard(first, second)).toHaveLength(1);
});

it.each([
  [
    'agree',
    'The tower is 412 m tall.',
    'At 412 metres, the tower is a landmark.',
  ],
  [
    'are unrelated',
    'Ana Costa designed it.',
    'There is no car park on the site.',
  ],
  [
    'cover different years',
    'Sales were £90 in 2020.',
    'Sales were £120 in 2021.',
  ],
])('shows no card for sentences that %s', (_, first, second) => {
  expect(buildCard(first, second)).toEqual([]);
});

function getReviewSentence(product: string, hours: number) {
  return getLastSentence(
    `We tried the ${product} for a week. Its battery lasted ${hours} hours in our test.`,
    `${product} review`,
  );
}

it.each(['Beta X', 'Alpha 10'])(
  'finds no conflict between reviews of the Alpha 9 and the %s',
  product => {
    expect(
      haveConflictingFigures(
        getReviewSentence('Alpha 9', 14),
        getReviewSentence(product, 17),
      ),
    ).toBe(false);
  },
);

it('finds a conflict between two reviews of one product', () => {
  expect(
    haveConflictingFigures(
      getReviewSentence('Alpha 9', 14),
      getReviewSentence('Alpha 9', 17),
    ),
  ).toBe(true);
});
