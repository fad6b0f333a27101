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
  ['Viikko', '37:30 8:00', 45.5, undefined],
])(
  '%s of %s add up to %d %s',
  async (label, cells, expectedSum, expectedUnit) => {
    const { sum, unit } = await parseColumn(label, cells);
    expect([sum, unit]).toEqual([expectedSum, expectedUnit]);
  },
);

test.each(['Time', 'Hour', 'Break start', 'Opening hours'])(
  'times of day under %s stay text',
  async label => {
    expect((await parseColumn(label, '9:00 17:30')).type).toBe('text');
  },
);

test('a total of durations is excluded from the sum', async () => {
  const { columns } = await parseTable(
    'Day,Hours\nMon,7:30\nTue,8:15\nTotal,15:45',
  );
  expect(columns[1].sum).toBe(15.75);
});
