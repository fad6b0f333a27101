import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseResults } from './chooseResults';
import { searchReplySchema } from './searchReply';

const listOf = (results: object[]) =>
  searchReplySchema.parse({ results }).results;
const choose = (...lists: string[][]) =>
  chooseResults(
    lists.map(list => listOf(list.map(url => ({ url: `https://${url}` })))),
  ).map(({ url }) => url.replace('https://', ''));

test('merges the spellings of one address, but not different pages', () => {
  expect(
    choose([
      'a.example/x',
      'www.a.example/x/',
      'm.a.example/x?utm_source=feed#top',
      'a.example/x/amp',
      'a.example/x?id=2',
    ]),
  ).toEqual(['a.example/x', 'a.example/x?id=2']);
});

test('merges one story that two sites carry, keeping the date that either gave', () => {
  const story = { title: 'Port reopens', content: 'The port reopened today.' };
  const results = listOf([
    { url: 'https://a.example/1', ...story },
    {
      url: 'https://b.example/2',
      ...story,
      publishedDate: '2027-01-04T08:00:00',
    },
  ]);
  expect(chooseResults([results])).toMatchObject([
    { source: 'a.example', publishedAt: '2027-01-04' },
  ]);
});

test('prefers other sites to a third page from one', () => {
  const crowd = [1, 2, 3, 4, 5, 6].map(page => `a.example/${page}`);
  expect(choose([...crowd, 'b.example/', 'c.example/'])).toEqual([
    'a.example/1',
    'a.example/2',
    'b.example/',
    'c.example/',
    'a.example/3',
    'a.example/4',
  ]);
});

test('takes at most six distinct pages, with each query’s best among them', () => {
  const list = fc.uniqueArray(
    fc.nat(15).map(site => `s${site}.example/`),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(fc.array(list, { maxLength: 3 }), lists => {
      const chosen = choose(...lists);
      expect(new Set(chosen).size).toBe(
        Math.min(6, new Set(lists.flat()).size),
      );
      expect(chosen).toEqual(
        expect.arrayContaining(lists.map(([best]) => best)),
      );
    }),
  );
});
