import type { Cell, CellType, TablePayload } from '@binnacle/protocol';
import type { Reading } from './forecast';
import { conditionsOf } from './labels';
import type { Outlook } from './outlook';
import type { Units } from './units';
import type { Wording } from './wording';

interface Column {
  heading: string;
  type: CellType;
  cell(reading: Reading, outlook: Outlook): Cell;
}

function columnsFor(
  hourly: boolean,
  { say, units, rounded }: Wording,
): Column[] {
  const measured = (
    label: string,
    field: Exclude<keyof Reading, 'at'>,
    quantity: keyof Units,
  ): Column => ({
    heading: `${label} (${units[quantity]})`,
    type: 'number',
    cell: reading => rounded(quantity, reading[field]),
  });
  const temperatures = hourly
    ? [measured(say('temperature'), 'high', 'temperature')]
    : [
        measured(say('high'), 'high', 'temperature'),
        measured(say('low'), 'low', 'temperature'),
      ];
  return [
    {
      heading: say(hourly ? 'localTime' : 'day'),
      type: 'date',
      cell: ({ at }) => at,
    },
    {
      heading: say('conditions'),
      type: 'text',
      cell: ({ code }) => conditionsOf(code, say),
    },
    ...temperatures,
    measured(say('precipitation'), 'precipitation', 'precipitation'),
    {
      heading: `${say('chance')} (%)`,
      type: 'number',
      cell: ({ chance }) => chance,
    },
    measured(say('wind'), 'wind', 'wind'),
  ];
}

/** Hour by hour for a single day, else day by day, with compared places side by side. */
export function forecastTable(
  outlooks: Outlook[],
  words: Wording,
): TablePayload {
  const hourly = outlooks.every(({ days }) => days.length <= 1);
  const columns = columnsFor(hourly, words);
  if (outlooks.length > 1) {
    columns.splice(1, 0, {
      heading: words.say('place'),
      type: 'text',
      cell: (_, { name }) => name,
    });
  }
  const rows = outlooks
    .flatMap(outlook =>
      (hourly ? outlook.hours : outlook.days).map(reading => ({
        reading,
        outlook,
      })),
    )
    .sort((a, b) => a.reading.at.localeCompare(b.reading.at))
    .map(({ reading, outlook }) =>
      columns.map(({ cell }) => cell(reading, outlook)),
    );
  return {
    title: words.say(hourly ? 'byHour' : 'byDay'),
    columns: columns.map(({ heading }) => heading),
    columnTypes: columns.map(({ type }) => type),
    rows,
  };
}
