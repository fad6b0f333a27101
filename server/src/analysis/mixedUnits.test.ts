import { expect, test } from 'vitest';
import { parseTable } from '../../../test/formatFixtures';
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
  ['SELECT avg(Amount * Nights) FROM data', 95, 24_000],
  [
    'WITH spent AS (SELECT Amount AS cost FROM data) SELECT sum(cost) FROM spent',
    100,
    6000,
  ],
  ['SELECT DISTINCT sum(Amount) OVER () FROM data', 100, 6000],
  ['SELECT Amount FROM data ORDER BY Amount DESC LIMIT 1', 90, 6000],
  ['SELECT sum(Amount), Currency FROM data GROUP BY Currency', 100, 6000],
])('%s has one row per currency', async (sql, expectedEur, expectedNgn) => {
  expect(await runQuery(sql)).toMatchObject({
    rows: [
      [expectedEur, 'EUR'],
      [expectedNgn, 'NGN'],
    ],
  });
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
  ['SELECT count(Amount) FROM data', 3],
  ['SELECT Amount FROM data ORDER BY Date LIMIT 1', 10],
  ['SELECT sum(Amount * "Exchange rate") FROM data', 106],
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
