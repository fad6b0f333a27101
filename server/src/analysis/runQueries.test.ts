import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { convertTable } from './convertTable';
import { runQueries } from './runQueries';

const tables = [
  ...(await convertTable({
    name: 'orders',
    columns: ['Date', 'Region', 'Amount', 'Units'],
    rows: Array.from({ length: 1200 }, (_, index) => [
      `2026-0${(index % 3) + 1}-15`,
      index % 2 ? 'North' : 'South',
      `£${index + 1}.10`,
      2,
    ]),
  })),
  ...(await convertTable({
    name: 'regions',
    columns: ['Region', 'Manager', 'Staff'],
    rows: [
      ['North', 'Ada', 3],
      ['South', 'Grace', 4],
    ],
  })),
];
const directory = await mkdtemp(join(tmpdir(), 'binnacle-queries-'));
afterAll(() => rm(directory, { recursive: true }));

async function runQuery(sql, userNumbers = []) {
  const [outcome] = await runQueries({ tables, userNumbers, queries: [sql] });
  return outcome;
}

test('a sum has no floating-point residue', async () => {
  expect(
    (await runQuery('SELECT sum(Amount) FROM orders; -- total')).rows,
  ).toEqual([[720_720]]);
});

test('a join reads both whole tables', async () => {
  const result = await runQuery(
    'SELECT Manager, count(*) FROM orders JOIN regions USING (Region) GROUP BY 1 ORDER BY 1',
  );
  expect(result).toMatchObject({
    tableNames: ['orders', 'regions'],
    rows: [
      ['Ada', 600],
      ['Grace', 600],
    ],
  });
});

test('the rows that match the filter are counted', async () => {
  expect(
    (
      await runQuery(
        'SELECT sum(o.Units) FROM orders o WHERE month(o.Date) = 3',
      )
    ).matchedRowCount,
  ).toBe(400);
});

test('a truncated result reports its total row count', async () => {
  expect(await runQuery('SELECT * FROM orders')).toMatchObject({
    rows: { length: 1000 },
    totalRowCount: 1200,
  });
});

test('months are returned as wall dates without a day', async () => {
  const { rows } = await runQuery(
    "SELECT DISTINCT date_trunc('month', Date) FROM orders ORDER BY 1",
  );
  expect(rows.flat()).toEqual(['2026-01', '2026-02', '2026-03']);
});

test.each([
  ['SELECT round(avg(Amount), 2) AS x FROM orders', '£'],
  ['SELECT sum(Amount * Units) FROM orders', '£'],
  [
    'WITH t AS (SELECT sum(Amount) AS total FROM orders GROUP BY Region) SELECT max(total) FROM t',
    '£',
  ],
  [
    "SELECT sum(CASE WHEN Region = 'North' THEN Amount ELSE 0 END) FROM orders",
    '£',
  ],
  ['SELECT count(Amount) AS Amount FROM orders', undefined],
  ['SELECT 100 * max(Amount) / sum(Amount) AS "Share (%)" FROM orders', '%'],
])('the unit of %s is %s', async (sql, unit) => {
  expect((await runQuery(sql)).columns[0].unit).toBe(unit);
});

test.each([
  'DROP TABLE orders',
  'SELECT * FROM orders; DELETE FROM orders',
  'SELECT * FROM orders; SELECT * FROM regions',
  'SET enable_external_access = true',
])('%s is not a single SELECT', async sql => {
  expect((await runQuery(sql)).error).toContain('exactly one SELECT');
});

test.each([
  path => `SELECT * FROM '${path}'`,
  path => `SELECT * FROM orders, read_csv('${path}')`,
  // The name passes validation as a CTE's, so this case reaches the database's own lock.
  path =>
    `SELECT * FROM orders, '${path}', (WITH "${path}" AS (FROM regions) FROM "${path}") t`,
])('a query cannot read a file (%#)', async buildSql => {
  const path = join(directory, 'other.csv');
  await writeFile(path, 'a\n1\n');
  expect((await runQuery(buildSql(path))).error).toMatch(
    /only from these tables|disabled by configuration/,
  );
});

test('a query cannot write a file', async () => {
  const path = join(directory, 'copy.csv');
  await runQuery(`COPY orders TO '${path}'`);
  expect(existsSync(path)).toBe(false);
});

test('a query cannot use a sample of the rows', async () => {
  expect(
    (await runQuery('SELECT sum(Amount) FROM orders USING SAMPLE 5')).error,
  ).toContain('whole tables');
});

test.each([
  'SELECT 4711',
  'SELECT 4711 FROM orders',
  'SELECT 1 + 1 FROM orders',
  "SELECT '4711'::INT FROM orders",
  "SELECT 'The total is 4,711', count(*) FROM orders",
  "SELECT 'About two million', count(*) FROM orders",
  'SELECT count(*) AS "Up by 47%" FROM orders',
  'SELECT sum(Amount) * 0 + 4711 FROM orders',
  'SELECT sum(Amount) * 1.37 FROM orders',
  'SELECT max(4711) FROM orders WHERE Amount < 4711',
  'SELECT CASE WHEN count(*) > 0 THEN 4711 END FROM orders',
  'SELECT lag(Amount, 1, 4711) OVER () FROM orders',
  'SELECT * REPLACE (4711 AS Amount) FROM orders',
  'WITH t AS (SELECT 4711 AS x) SELECT x FROM t, orders',
  'SELECT x FROM orders, (VALUES (4711)) t(x)',
  'SELECT count(*) FROM orders, range(4711)',
  'SELECT Amount FROM orders UNION ALL SELECT 4711',
])('%s is rejected for a number that is not in the data', async sql => {
  expect((await runQuery(sql)).error).toMatch(
    /not in the question|only from these tables/,
  );
});

test.each([
  "SELECT round(100.0 * count(*) FILTER (Amount > 500) / nullif(count(*), 0), 1) FROM orders WHERE Date >= '2026-02-01'",
  "SELECT CASE WHEN Amount > 500 THEN 'Over 500' ELSE 'Up to 500' END, count(1) FROM orders GROUP BY 1",
  "SELECT 'Q' || quarter(Date), quantile_cont(Amount, 0.9) FROM orders GROUP BY 1 ORDER BY 2 LIMIT 5",
  "SELECT strftime(Date + INTERVAL 3 MONTH, '%Y-%m'), sum(Amount) / 12 FROM orders GROUP BY ALL",
  'SELECT sum(Amount) AS "Sales in 2026" FROM orders WHERE year(Date) = 2026',
  'SELECT avg(Amount) OVER (ORDER BY Date ROWS 6 PRECEDING) FROM orders',
  'SELECT count(*) FROM orders o WHERE EXISTS (SELECT 1 FROM regions r WHERE r.Region = o.Region)',
  'SELECT sum(1) FROM orders',
  'SELECT floor(Amount / 100) * 100 AS band, count(*) FROM orders GROUP BY band',
])('%s is accepted', async sql => {
  expect(await runQuery(sql)).not.toHaveProperty('error');
});

test('a percentage from the question may scale the data', async () => {
  expect(
    (await runQuery('SELECT sum(Units) * 1.2 FROM orders', [20])).rows,
  ).toEqual([[2880]]);
});
