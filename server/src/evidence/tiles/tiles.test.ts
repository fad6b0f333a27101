import { contentSchema } from '@binnacle/protocol';
import { describe, expect, it } from 'vitest';
import { createGrounds } from '../../../../test/evidenceGrounds';
import { buildChartTile } from './chart';
import { buildMetric } from './metrics';
import { buildTable } from './table';
import { settleEvent, timelineOf } from './timeline';

function parsePayload(pieces): any {
  return pieces[0] && contentSchema.parse(pieces[0].tiles[0]).payload;
}

describe('a metric', () => {
  const getMetricPayload = (text, value, language = 'en') =>
    parsePayload(
      buildMetric(
        { id: 1, label: 'Total', value },
        { ...createGrounds(text), language },
      ),
    );

  it.each([
    ['The repair cost £3.5m.', '3.5 million', { value: 3_500_000, unit: '£' }],
    ['The bridge is 412m long.', '412m', { value: 412, unit: 'm' }],
    ['The city has 3.5m people.', '3.5 million', { value: 3_500_000 }],
    ['The storm brought 10m waves.', '10m', { value: 10, unit: 'm' }],
    ['Visits rose from 2m to 3.5m.', '3.5 million', { delta: 1_500_000 }],
    [
      'It carries 520 passengers.',
      '520 passengers',
      { value: 520, unit: 'passengers' },
    ],
    ['It carries 520 passengers.', '520 cars', { unit: '' }],
    ['Fares start at €49.', '€49', { caption: 'From · site0.example' }],
    ['It costs £870 a year.', '£870', { caption: 'Per year · site0.example' }],
    ['It opened in 1998.', '1998', { isYear: true }],
    [
      'You can get up to £7,500.',
      '£7,500',
      { caption: 'Up to · site0.example' },
    ],
    ['The grant rises from £7,000 to £8,200.', '£8,200', { delta: 1200 }],
  ])('is read from "%s"', (text, value, expected) => {
    expect(getMetricPayload(text, value)).toMatchObject(expected);
  });

  it('takes its value from the source, however a translation spells it', () => {
    expect(
      getMetricPayload('There are 1,200 homes in the town.', '1.200', 'de')
        .value,
    ).toBe(1200);
  });

  it.each([
    ['It costs between £10 and £20.', '£20'],
    ['It costs from £10 to £20.', '£10'],
    ['It goes 10–20 km.', '10 km'],
  ])('is not built from one bound of the range in "%s"', (text, value) => {
    expect(getMetricPayload(text, value)).toBeUndefined();
  });
});

describe.each([
  [
    'prose',
    'The Wren costs £1,350, while the Heron costs £1,900. The Wren folds. The Heron does not fold.',
  ],
  [
    'subjects in rows',
    'Model | Price | Folds\nWren | £1,350 | Yes\nHeron | £1,900 | No',
  ],
  [
    'subjects in columns',
    'Model | Wren | Heron\nPrice | £1,350 | £1,900\nFolds | Yes | No',
  ],
])('a table from a source with %s', (_, sourceText) => {
  const COLUMNS = ['Model', 'Price', 'Folds'];
  const WREN = ['Wren', '£1,350', 'Yes'];
  const HERON = ['Heron', '£1,900', 'No'];
  const EXPECTED_ROWS = [
    ['Wren', 1350, 'Yes'],
    ['Heron', 1900, 'No'],
  ];

  function getTablePayload(cellRows, columns = COLUMNS) {
    const grounds = createGrounds(sourceText);
    const ids = sourceText.includes('|') ? [2, 3] : [1, 2, 3];
    const rows = cellRows.map(cells => ({ ids, cells }));
    return parsePayload(
      buildTable({ title: 'Models', columns, rows }, grounds),
    );
  }

  it('keeps supported cells', () => {
    expect(getTablePayload([WREN, HERON]).rows).toEqual(EXPECTED_ROWS);
  });

  it('cites each row', () => {
    const { rowCitations } = getTablePayload([WREN, HERON]);
    expect(rowCitations.map(ids => ids.length)).toEqual([1, 1]);
  });

  it('clears a number that belongs to another subject', () => {
    const { rows } = getTablePayload([['Wren', '£1,900', 'Yes'], HERON]);
    expect(rows[0]).toEqual(['Wren', null, 'Yes']);
  });

  it('clears a Yes that the source negates', () => {
    const { rows } = getTablePayload([WREN, ['Heron', '£1,900', 'Yes']]);
    expect(rows[1]).toEqual(['Heron', 1900, null]);
  });

  it('drops a row whose subject is not in the source', () => {
    const { rows } = getTablePayload([WREN, HERON, ['Stork', '£1,350', 'Yes']]);
    expect(rows).toEqual(EXPECTED_ROWS);
  });

  it('drops a column whose header is not in the source', () => {
    const headers = ['Model', 'Theft insurance', 'Folds'];
    const { columns } = getTablePayload([WREN, HERON], headers);
    expect(columns).toEqual(['Model', 'Folds']);
  });
});

describe('a chart', () => {
  const buildChart = (grounds, ...points) =>
    buildChartTile(
      { title: 'Sales', points: points.map(([id, x, y]) => ({ id, x, y })) },
      grounds,
    );
  const sales = createGrounds(
    'Sales rose from £90 in 2020 to £120 in 2021. Sales were £150 in 2022. Sales were $170 in 2023.',
  );

  function getOutputRows(...points) {
    return buildChart(sales, ...points)[0].tables[0].rows;
  }

  it('sorts dated points chronologically', () => {
    expect(getOutputRows([2, '2022', '150'], [1, '2020', '£90'])).toEqual([
      ['2020', 90],
      ['2022', 150],
    ]);
  });

  it('drops a point in a different unit', () => {
    const rows = getOutputRows(
      [1, '2021', '120'],
      [2, '2022', '150'],
      [3, '2023', '170'],
    );
    expect(rows.map(([year]) => year)).toEqual(['2021', '2022']);
  });

  it('rejects a value paired with the wrong year', () => {
    expect(
      buildChart(
        sales,
        [1, '2020', '£120'],
        [1, '2021', '£90'],
        [2, '2019', '£150'],
      ),
    ).toEqual([]);
  });

  it('keeps quarters of one year as separate points', () => {
    const grounds = createGrounds(
      'Sales were £90 in Q1 2026. Sales were £95 in Q2 2026.',
    );
    const [{ points }] = parsePayload(
      buildChart(grounds, [1, 'Q1 2026', '£90'], [2, 'Q2 2026', '£95']),
    ).series;
    expect(points.map(({ x }) => x)).toEqual(['Q1 2026', 'Q2 2026']);
  });

  it('reads years that run across a table’s columns', () => {
    const grounds = createGrounds(
      'Year | 2020 | 2021 | 2022\nSales | 90 | 120 | 150',
    );
    const [{ points }] = parsePayload(
      buildChart(
        grounds,
        [2, '2020', '90'],
        [2, '2021', '150'],
        [2, '2022', '150'],
      ),
    ).series;
    expect(points).toEqual([
      { x: '2020', y: 90 },
      { x: '2022', y: 150 },
    ]);
  });

  it('gives each source a series when they disagree', () => {
    const grounds = createGrounds(
      'Sales were 90 in 2020. Sales were 120 in 2021.',
      'Sales were 140 in 2021.',
    );
    const { series } = parsePayload(
      buildChart(
        grounds,
        [1, '2020', '90'],
        [2, '2021', '120'],
        [3, '2021', '140'],
      ),
    );
    expect(series.map(({ name }) => name)).toEqual([
      'site0.example',
      'site1.example',
    ]);
  });
});

it('makes a timeline no more exact than its sources', () => {
  const grounds = createGrounds(
    'Work began in 1843. The lamp was lit on 12 October 1847.',
  );
  const events = [
    { id: 2, date: '1847-10-12', label: 'Lamp lit' },
    { id: 1, date: '1843-01-01', label: 'Queen Victoria visits' },
    { id: 1, date: '1834', label: 'Work began' },
  ].flatMap(event => settleEvent(event, grounds));
  expect(parsePayload(timelineOf(events, grounds.say)).items).toMatchObject([
    { at: '1843', label: 'Work began in 1843.' },
    { at: '1847-10-12', label: 'Lamp lit' },
  ]);
});
