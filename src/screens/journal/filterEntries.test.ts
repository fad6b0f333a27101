import { filterEntries } from './filterEntries';

const entries = [
  { title: 'Café', body: 'After work', tags: [] },
  { title: 'Budget', body: 'A long meeting', tags: ['work'] },
];

test.each([
  ['  ', ['Café', 'Budget']],
  ['CAFE', ['Café']],
  ['work', ['Café', 'Budget']],
  ['#work', ['Budget']],
  ['work meet', ['Budget']],
])('the query "%s" matches %j', (query, expectedTitles) => {
  const titles = filterEntries(entries, query).map(({ title }) => title);
  expect(titles).toEqual(expectedTitles);
});
