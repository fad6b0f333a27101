import { expect, test } from 'vitest';
import { parseTable } from '../../../../test/formatFixtures';

async function parseColumn(label: string, cells: string) {
  const lines = cells.split(' ').map(cell => `Ann,${cell}`);
  return (await parseTable([`Name,${label}`, ...lines].join('\n'))).columns[1];
}

test.each([
  ['Hours', '7:30 8:15', 15.75, 'h'],
  ['hours_worked', '7:30 8', 15.5, 'h'],
  ['Überstunden', '1:30 -0:45', 0.75, 'h'],
  ['Duration', '01:30:00 00:45:36', 2.26, 'h'],
  ['Duration', '1:02:00 45:30', 107.5, 'min'],
  ['Lap (mm:ss)', '3:45 4:15', 8, 'min'],
  ['Length', '3:45 4:15', 8, undefined],
  ['Duration (hh:mm)', '7:30 8:15', 15.75, 'h'],
  ['Hours from home', '7:30 8:15', 15.75, 'h'],
  ['Viikko', '37:30 8:00', 45.5, undefined],
])(
  '%s of %s add up to %d %s',
  async (label, cells, expectedSum, expectedUnit) => {
    const { sum, unit } = await parseColumn(label, cells);
    expect([sum, unit]).toEqual([expectedSum, expectedUnit]);
  },
);

test.each([
  'Time',
  'Hour',
  'Break start',
  'Opening hours',
  'Time (hh:mm)',
  'Logged in',
])('times of day under %s stay text', async label => {
  expect((await parseColumn(label, '9:00 17:30')).type).toBe('text');
});

test.each([
  ['Score', '28:25 31:30'],
  ['arrival_time', '23:50:00 25:10:00'],
])('%s of %s stays text, although it exceeds 24', async (label, cells) => {
  expect((await parseColumn(label, cells)).type).toBe('text');
});

test.each([
  ['Duration', '45:00', '1:02:00', 200 * 45 + 62],
  ['Duration', '1:00:00', '45:00', 200.75],
  ['Hours', '8', '7:30', 1607.5],
])(
  '%s of 200 times %s and then %s add up to %d',
  async (label, repeatedCell, lastCell, expectedSum) => {
    const cells = `${repeatedCell} `.repeat(200) + lastCell;
    expect((await parseColumn(label, cells)).sum).toBe(expectedSum);
  },
);

test('a total of durations is excluded from the sum', async () => {
  const { columns } = await parseTable(
    'Day,Hours\nMon,7:30\nTue,8:15\nTotal,15:45',
  );
  expect(columns[1].sum).toBe(15.75);
});
