import { expect, test } from 'vitest';
import { countTokens } from '../../server/src/model/tokens';
import { getPayloads, startDataServer } from './dataServer';

const { server, startConversation, askAbout } = await startDataServer();

function createCsv(header, rowCount, createRow) {
  return [
    header,
    ...Array.from({ length: rowCount }, (_, index) => createRow(index + 1)),
  ].join('\n');
}

const AMOUNTS = {
  'amounts.csv': createCsv(
    'Item,Amount',
    5000,
    number => `Item ${number},${number}`,
  ),
};
const SALES = {
  'sales.csv': `Date,Region,Revenue
2026-01-05,North,£100
2026-01-20,South,£50
2026-03-02,North,£30
2026-03-15,South,£70
2026-04-10,North,£200
2026-05-21,South,`,
};

/** Each call of the model gets the next of `queries`. */
function scriptQueries(...queries) {
  server.scriptModel(({ name }) =>
    name === 'analysis'
      ? {
          overview: false,
          results: [{ title: 'Result', ...queries.shift() }],
          problem: null,
        }
      : undefined,
  );
}

test.each([
  ['How many rows are there?', 5000],
  ['What is the total amount?', 12_502_500],
  ['How many even amounts exceed 4,000?', 500],
])('over 5,000 rows, "%s" is %i', async (question, value) => {
  expect(
    getPayloads(await askAbout(AMOUNTS, question), 'metric'),
  ).toMatchObject([{ value }]);
});

test('a breakdown is a bar chart in the file’s currency', async () => {
  const run = await askAbout(SALES, 'Total revenue by region');
  expect(getPayloads(run, 'chart')).toMatchObject([
    {
      kind: 'bar',
      unit: '£',
      series: [
        {
          points: [
            { x: 'North', y: 330 },
            { x: 'South', y: 120 },
          ],
        },
      ],
    },
  ]);
});

test('a breakdown opens with a sentence', async () => {
  const { components } = await askAbout(SALES, 'Total revenue by region');
  expect(components[0].payload.body).toBe(
    'North is highest, at £330, and South is lowest, at £120.',
  );
});

test('the opening sentence omits a tied extreme', async () => {
  const files = { 'tied.csv': 'Region,Revenue\nNorth,5\nEast,2\nSouth,5' };
  const { components } = await askAbout(files, 'Total revenue by region');
  expect(components[0].payload.body).toBe('East is lowest, at 2.');
});

test('a total of mixed currencies is given per currency', async () => {
  const trip = {
    'trip.csv': 'Item,Cost,Currency\nTea,5,EUR\nBus,600,JPY\nMap,4,EUR',
  };
  const { components } = await askAbout(trip, 'What is the total cost?');
  expect(components[0].payload.body).toBe('EUR: 9; JPY: 600.');
});

test.each([
  ['What is the average revenue in the North region?', 110],
  ['What was the highest revenue?', 200],
  ['Which region had the lowest sales?', 120],
  ['How much did we sell in Q1 2026?', 250],
])('the stand-in model answers "%s" with %i', async (question, value) => {
  expect(getPayloads(await askAbout(SALES, question), 'metric')).toMatchObject([
    { value },
  ]);
});

test.each([
  'What is the total profit?',
  'Total revenue outside the North',
  'Total revenue in Wales',
])('the stand-in model declines "%s"', async question => {
  const { components } = await askAbout(SALES, question);
  expect(components).toMatchObject([
    { payload: { body: expect.stringContaining('needs a real model') } },
  ]);
});

test('the method names the file, the rows used and the query', async () => {
  const [{ method }] = getPayloads(
    await askAbout(SALES, 'Total revenue in March'),
    'metric',
  );
  expect(method).toEqual([
    { label: 'File', value: 'sales.csv' },
    { label: 'Rows used', value: '2 of 6 rows' },
    { label: 'Query', value: expect.stringContaining('sum("Revenue")') },
  ]);
});

test('a follow-up filters the file that was attached earlier', async () => {
  const { ask } = await startConversation(SALES);
  await ask('Total revenue by region');
  expect(getPayloads(await ask('only March?'), 'table')[0].rows).toEqual([
    ['South', 70],
    ['North', 30],
  ]);
});

test('an overview has totals, a trend and the largest groups', async () => {
  const run = await askAbout(SALES, 'What’s in this file?');
  expect(getPayloads(run, 'metric').map(({ value }) => value)).toEqual([
    6, 450,
  ]);
  expect(getPayloads(run, 'chart').map(({ axis }) => axis)).toEqual([
    'time',
    'category',
  ]);
});

test('an overview adds up amounts and no other numbers', async () => {
  const csv = 'Car,mpg,total_cost\nVan,30,100\nEstate,40,50';
  const run = await askAbout({ 'cars.csv': csv }, 'What’s in this file?');
  expect(getPayloads(run, 'metric').map(({ label }) => label)).toEqual([
    'Rows',
    'Total cost',
    'Average mpg',
  ]);
});

test('an overview totals the columns of a bank statement', async () => {
  const csv = 'Payee,Paid out,Paid in\nRent,500,\nTesco,20,\nSalary,,900';
  const run = await askAbout({ 'bank.csv': csv }, 'What’s in this file?');
  expect(getPayloads(run, 'metric').map(({ value }) => value)).toEqual([
    3, 520, 900,
  ]);
});

test('an overview does not add income to expenses', async () => {
  const csv =
    'Item,Amount\nIncome\nSalary,900\nGift,50\n\nExpenses\nRent,500\nFood,20';
  const run = await askAbout({ 'budget.csv': csv }, 'What’s in this file?');
  expect(getPayloads(run, 'metric')).toMatchObject([{ label: 'Rows' }]);
  expect(getPayloads(run, 'chart')[0].series[0].points).toEqual([
    { x: 'Income', y: 950 },
    { x: 'Expenses', y: 520 },
  ]);
});

test('an overview names the gaps in the data', async () => {
  const [{ body }] = getPayloads(
    await askAbout(SALES, 'What’s in this file?'),
    'card',
  );
  expect(body).toContain(
    'Empty cells: Revenue (1). There are no rows for February 2026.',
  );
});

test('the reader’s notes are shown with the result', async () => {
  const run = await askAbout(
    { 'costs.csv': 'Item,Cost\nRope,10\nPaint,25\nTotal,35' },
    'Total cost',
  );
  expect(getPayloads(run, 'card')).toMatchObject([
    { title: 'About this data', body: expect.stringMatching(/total/i) },
  ]);
});

test('a truncated table says how many rows there are', async () => {
  const [{ caption }] = getPayloads(
    await askAbout(AMOUNTS, 'List all rows'),
    'table',
  );
  expect(caption).toContain('Showing the first 1,000 of 5,000 rows');
});

test('a query joins two files', async () => {
  scriptQueries({
    sql: 'SELECT Manager, sum(Revenue) FROM sales JOIN regions USING (Region) GROUP BY 1 ORDER BY 1',
  });
  const files = {
    ...SALES,
    'regions.csv': 'Region,Manager\nNorth,Ada\nSouth,Grace',
  };
  const [{ rows }] = getPayloads(
    await askAbout(files, 'Revenue by manager'),
    'table',
  );
  expect(rows).toEqual([
    ['Ada', 330],
    ['Grace', 120],
  ]);
});

test('a failed query is repaired from the database’s error', async () => {
  scriptQueries(
    { sql: 'SELECT sum(Income) FROM sales' },
    { sql: 'SELECT sum(Revenue) FROM sales' },
  );
  const run = await askAbout(SALES, 'Total revenue');
  expect(server.model.requests.at(-1).input).toMatch(/Error: .*Income/);
  expect(getPayloads(run, 'metric')).toMatchObject([{ value: 450 }]);
});

test('a second failure ends with a notice', async () => {
  scriptQueries(
    { sql: 'SELECT 450' },
    { sql: 'SELECT 450 FROM sales' },
    { sql: 'SELECT sum(Revenue) FROM sales' },
  );
  const { components } = await askAbout(SALES, 'Total revenue');
  expect(components).toMatchObject([
    { payload: { title: 'This could not be computed' } },
  ]);
});

test('a title with a figure of the model’s own is replaced', async () => {
  scriptQueries({
    title: 'Revenue rose 37%',
    sql: 'SELECT sum(Revenue) AS Revenue FROM sales',
  });
  expect(
    getPayloads(await askAbout(SALES, 'Total revenue'), 'metric'),
  ).toMatchObject([{ label: 'Revenue' }]);
});

test('a table of 600 columns fits a 4,096-token window', async () => {
  const numbers = Array.from({ length: 600 }, (_, index) => index + 1);
  const header = numbers.map(number => `Sensor output ${number}`).join();
  const run = await askAbout(
    { 'wide.csv': createCsv(header, 4, () => numbers.join()) },
    'Total sensor output 587',
  );
  const { instructions, input, body } = server.model.requests.at(-1);
  expect(countTokens(instructions + input) + body.max_tokens).toBeLessThan(
    4096,
  );
  expect(getPayloads(run, 'metric')).toMatchObject([{ value: 4 * 587 }]);
});

test.each(['Total revenue', 'Forecast revenue'])(
  'with files.read denied, "%s" is denied',
  async question => {
    const { user, ask } = await startConversation(SALES);
    await user.decide('files.read', 'denied');
    expect((await ask(question)).steps).toMatchObject([
      { agent: 'data', status: 'denied' },
    ]);
  },
);
