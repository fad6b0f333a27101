import { expect, test } from 'vitest';
import { ABOUT_PAGE } from '../sampleWeb/topics';
import { searchSampleWeb } from './searchSampleWeb';

test.each([
  ['apply for heat pump grants', 'heat-pumps/how-to-apply'],
  ['history of the lighthouse', 'lighthouse/history'],
  ['electric car sales', 'electric-cars/sales'],
  ['why is my bread dense', 'sourdough/dense-loaf'],
])('"%s" finds %s first', (query, path) => {
  expect(searchSampleWeb(query)[0]?.path).toBe(path);
});

test('a search for news in general finds the newest page of each topic', () => {
  const ages = searchSampleWeb('What’s in the news today?').map(
    page => page.daysOld,
  );
  expect(ages.slice(0, 4)).toEqual([0, 1, 1, 2]);
});

test.each(['price of gold', 'news about volcanoes', '???'])(
  '"%s" finds only the explanation',
  query => {
    expect(searchSampleWeb(query)).toEqual([ABOUT_PAGE]);
  },
);
