import { month, tile } from './tile';

const months = Array.from({ length: 12 }, (_, index) => month(index));

export const tables = [
  tile('table', {
    title: 'Mixed cells',
    columns: ['Item', 'Price', 'Bought', 'Year', 'In use'],
    rows: [
      ['Shelf 10', 1200.5, '2026-11-03', 2026, true],
      ['shelf 2', 9, '2026-02-14', 2019, false],
      ['Étagère', null, '2025-12', 2025, true],
      ['Zinc tub', -40, null, null, null],
      ['', 100, '2027-01-02', 2027, true],
      ['=1+1', 'n/a', '2024', 2024, false],
    ],
  }),
  tile('table', { title: 'No rows', columns: ['Name', 'Total'], rows: [] }),
  tile('table', {
    title: 'Thirteen columns',
    columns: ['Region', ...months],
    rows: ['North', 'South', 'East'].map((region, row) => [
      region,
      ...months.map((_, column) => (row + 2) * (column + 7) * 1371),
    ]),
  }),
  tile('table', {
    title: 'Long text, with sources',
    columns: ['City', 'What it is like in March'],
    rows: [
      [
        'Lisbon',
        'Mild and mostly bright, with showers on about one day in three and quiet museums.',
      ],
      ['Porto', 'Cooler and wetter.'],
    ],
    rowCitations: [['guide'], []],
  }),
  tile('table', {
    title: 'Rows of uneven height',
    columns: ['Visit', 'Notes'],
    rows: Array.from({ length: 40 }, (_, index) => [
      `Visit ${index + 1}`,
      'Checked the boiler and bled the radiators. '.repeat(index % 3),
    ]),
  }),
  tile('table', {
    title: 'Extremes and short rows',
    columns: ['Case', 'Value'],
    rows: [['Huge', 1e12], ['Tiny', 1e-6], ['Vast', 6.022e23], ['Missing']],
  }),
  tile('citations', [
    {
      id: 'guide',
      title: 'Portugal in spring',
      source: 'example.net',
      url: 'https://example.net/portugal',
      publishedAt: null,
      quotes: ['March in Lisbon is mild, with rain on one day in three.'],
    },
  ]),
];
