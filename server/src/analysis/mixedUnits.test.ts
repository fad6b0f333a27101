import { expect, test } from 'vitest';
import { parseTable } from '../../../test/formatFixtures';
import { buildTables } from '../formats/table/buildTables';
import { runQueries } from './runQueries';
import { runSeriesQuery } from './runSeriesQuery';

const EXPENSES = `Currency,Date,Category,Amount,Fee,Nights,Exchange rate
EUR,2026-01-05,Food,10,1,1,1
EUR,2026-02-05,Hotel,90,2,2,1
NGN,2026-03-05,Food,6000,50,4,0.001`;

async function createScope(csv: string) {
  return {
    tables: [{ ...(await parseTable(csv)), name: 'data' }],
    userNumbers: [],
  };
}

async function runQuery(sql: string, csv = EXPENSES) {
  const [outcome] = await runQueries({
    ...(await createScope(csv)),
    queries: [sql],
  });
  return outcome;
}

test.each([
  ['SELECT sum(Amount) FROM data', 100, 6000],
  ['SELECT sum(Fee) FROM data', 3, 50],
  ["SELECT sum(COLUMNS('Fee')) FROM data", 3, 50],
  ['SELECT avg(Amount * Nights) FROM data', 95, 24_000],
  [
    'WITH spent AS (SELECT Amount AS cost FROM data) SELECT sum(cost) FROM spent',
    100,
    6000,
  ],
  ['SELECT DISTINCT sum(Amount) OVER () FROM data', 100, 6000],
  ['SELECT Amount FROM data ORDER BY Amount DESC LIMIT 1', 90, 6000],
  ['SELECT Amount FROM data ORDER BY 1 DESC LIMIT 1', 90, 6000],
  ['SELECT Amount FROM data ORDER BY ALL DESC LIMIT 1', 90, 6000],
  ['SELECT Amount AS cost FROM data ORDER BY cost DESC LIMIT 1', 90, 6000],
  [
    'SELECT sum(Amount * Nights) FILTER (Currency IS NOT NULL) FROM data',
    190,
    24_000,
  ],
  ['SELECT sum(Amount), Currency FROM data GROUP BY Currency', 100, 6000],
])('%s has one row per currency', async (sql, expectedEur, expectedNgn) => {
  expect(await runQuery(sql)).toMatchObject({
    rows: [
      [expectedEur, 'EUR'],
      [expectedNgn, 'NGN'],
    ],
  });
});

test.each([
  ['Actual', 11, 700],
  ['Hours * Rate', 100, 9000],
  ['Actual * Rate', 550, 2_100_000],
])(
  'sum(%s) has one row per currency, without a money header',
  async (expression, expectedEur, expectedJpy) => {
    const csv =
      'Currency,Budget,Actual,Hours,Rate\nEUR,10,11,2,50\nJPY,600,700,3,3000';
    expect(
      await runQuery(`SELECT sum(${expression}) FROM data`, csv),
    ).toMatchObject({
      rows: [
        [expectedEur, 'EUR'],
        [expectedJpy, 'JPY'],
      ],
    });
  },
);

test('a quantity beside the currency column has one total', async () => {
  const csv = 'Item,Quantity,Currency,Price\nTea,2,EUR,10\nBus,3,JPY,600';
  expect(await runQuery('SELECT sum(Quantity) FROM data', csv)).toMatchObject({
    rows: [[5]],
  });
});

test('a column with an unknown header is not given a currency', async () => {
  const csv = 'Item,Currency,Cost,Likes\nTea,EUR,10,4\nBus,JPY,600,9';
  expect(
    await runQuery("SELECT sum(Likes) FROM data WHERE Item = 'Tea'", csv),
  ).toMatchObject({ columns: [{ unit: undefined }] });
});

test('months across the columns are totalled per currency', async () => {
  const { tables } = await buildTables('costs', [
    ['Item', 'Currency', 'Jan', 'Feb', 'Mar', 'Total'],
    ['Tea', 'EUR', 1, 2, 4, 7],
    ['Bus', 'JPY', 100, 200, 400, 700],
  ]);
  const outcomes = await runQueries({
    tables: [{ ...tables[1], name: 'data' }],
    userNumbers: [],
    queries: ['SELECT sum(Value) FROM data'],
  });
  expect(outcomes).toMatchObject([
    {
      rows: [
        [7, 'EUR'],
        [700, 'JPY'],
      ],
    },
  ]);
});

test('currency signs in the cells are totalled separately', async () => {
  const csv = 'Item,Cost\nTea,€5\nBus,$2\nMap,€4';
  expect(await runQuery('SELECT sum(Cost) FROM data', csv)).toMatchObject({
    rows: [
      [2, '$'],
      [9, '€'],
    ],
  });
});

test.each([
  ['SELECT sum(Nights) FROM data', 7],
  ['SELECT sum(Nights) FROM data ORDER BY ALL', 7],
  ['SELECT count(Amount) FROM data', 3],
  ['SELECT Amount FROM data ORDER BY Date LIMIT 1', 10],
  ['SELECT sum(Amount * "Exchange rate") FROM data', 106],
  [
    "SELECT sum(CASE WHEN Currency = 'NGN' THEN Amount / 1000 ELSE Amount END) FROM data",
    106,
  ],
  [
    'SELECT Amount * "Exchange rate" AS euros FROM data ORDER BY euros DESC LIMIT 1',
    90,
  ],
])('%s has one value', async (sql, expected) => {
  expect(await runQuery(sql)).toMatchObject({ rows: [[expected]] });
});

test('a total of rows in one currency has that unit', async () => {
  expect(
    await runQuery("SELECT sum(Amount) FROM data WHERE Category = 'Hotel'"),
  ).toMatchObject({
    columns: [{ unit: 'EUR' }],
    rows: [[90]],
  });
});

test('a converted total is not given the original currency', async () => {
  expect(
    await runQuery(
      `SELECT sum(Amount * "Exchange rate") FROM data WHERE Currency = 'NGN'`,
    ),
  ).toMatchObject({ columns: [{ unit: undefined }], rows: [[6]] });
});

test('a schema prefix, which would bypass the partition, is refused', async () => {
  expect(await runQuery('SELECT sum(Amount) FROM main.data')).toHaveProperty(
    'error',
  );
});

test('a series of mixed currencies is refused', async () => {
  const outcome = await runSeriesQuery({
    ...(await createScope(EXPENSES)),
    sql: 'SELECT Date, Amount FROM data',
    sequentialTables: [],
  });
  expect(outcome).toMatchObject({ error: expect.stringContaining('EUR, NGN') });
});
