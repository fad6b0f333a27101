import { mergeMatches } from './matching';

const known = [
  { id: 'a', title: 'Lisbon or Porto in March' },
  { id: 'b', title: 'Lease agreement' },
];

test('a title matches when it holds every word, in any order or case', () => {
  expect(mergeMatches('porto  LIS', known, [])).toEqual([known[0]]);
  expect(mergeMatches('porto lease', known, [])).toEqual([]);
});

test("the server's matches follow, once each, as this device now knows them", () => {
  const found = [
    { id: 'b', title: 'An earlier title', excerpt: 'rent in Porto' },
    { id: 'deleted', title: 'Porto' },
    { ...known[0], excerpt: 'Porto is wetter' },
  ];
  expect(mergeMatches('porto', known, found)).toEqual([
    { ...known[0], excerpt: 'Porto is wetter' },
    { ...known[1], excerpt: 'rent in Porto' },
  ]);
});

test('a title matches regardless of diacritics', () => {
  const conversation = { id: 'c', title: 'Cafés in Malmö' };
  expect(mergeMatches('malmo', [conversation], [])).toEqual([conversation]);
});
