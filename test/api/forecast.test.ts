import { beforeAll, describe, expect, test } from 'vitest';
import { getPayloads, readSample, startDataServer } from './dataServer';

const { server, startConversation, askAbout } = await startDataServer();

const SALES = {
  'sales.csv':
    'Month,Sales\n2026-04,40\n2026-01,4\n2026-02,20\n2026-01,6\n2026-05,50',
};

function getForecastPoints(run) {
  const series = getPayloads(run, 'chart').flatMap(chart => chart.series);
  return series.find(({ name }) => name === 'Forecast').points;
}

test('unsorted, repeated and missing months give the forecast of the clean series', async () => {
  const run = await askAbout(SALES, 'Forecast sales for the next 2 months');
  expect(getForecastPoints(run)).toMatchObject([
    { x: '2026-06', y: 60 },
    { x: '2026-07', y: 70 },
  ]);
});

test('the summary states what was merged and filled in', async () => {
  const [{ body }] = getPayloads(
    await askAbout(SALES, 'Forecast sales'),
    'card',
  );
  expect(body).toMatch(/added up\.\n- Missing.*March 2026/);
});

test('a seasonal history gives a seasonal forecast', async () => {
  const [january, ...later] = getForecastPoints(
    await askAbout(readSample('meter-readings.csv'), 'Forecast this'),
  );
  expect(january.low).toBeGreaterThan(2 * later.at(-1).high);
});

test('month names that repeat for each region are added up', async () => {
  const rows = ['North', 'South'].flatMap(region =>
    ['Jan', 'Feb', 'Mar'].map(
      (month, index) => `${region},${month},${index + 1}`,
    ),
  );
  const run = await askAbout(
    { 'sales.csv': ['Region,Month,Sales', ...rows].join('\n') },
    'Forecast next month',
  );
  expect(getForecastPoints(run)).toMatchObject([{ x: 'Apr', y: 8 }]);
});

test('months across the columns are forecast', async () => {
  const csv =
    'Product,Jan 2026,Feb 2026,Mar 2026,Apr 2026\nRope,1,2,3,4\nPaint,10,20,30,40';
  const run = await askAbout(
    { 'sales.csv': csv },
    'Forecast paint for next month',
  );
  expect(getForecastPoints(run)).toMatchObject([{ x: '2026-05', y: 50 }]);
});

test('numbers typed on separate lines are forecast in one step', async () => {
  const run = await askAbout(
    {},
    'Forecast to 2027\n2023: 10\n2024: 20\n2025: 30',
  );
  expect(run.steps).toHaveLength(1);
  expect(getForecastPoints(run)).toMatchObject([
    { x: '2026', y: 40 },
    { x: '2027', y: 50 },
  ]);
});

test('a follow-up extends a typed series', async () => {
  const { ask } = await startConversation();
  await ask('Forecast 10, 20, 30');
  expect(
    getForecastPoints(await ask('and the next 5 values?')).at(-1),
  ).toMatchObject({ x: 8, y: 80 });
});

test('under 3 points, a card explains', async () => {
  const { components } = await askAbout(
    { 'sales.csv': 'Month,Sales\n2026-01,4\n2026-02,5' },
    'Forecast sales',
  );
  expect(components).toMatchObject([
    { payload: { title: 'Not enough data to forecast' } },
  ]);
});

describe('a researched series', () => {
  let charts;
  beforeAll(async () => {
    const run = await askAbout(
      {},
      'Research heat pump installations year by year, then forecast them',
    );
    charts = getPayloads(run, 'chart');
  });

  test('is charted once, with its forecast', () => {
    expect(charts).toMatchObject([
      { series: [{ name: 'Actual' }, { name: 'Forecast' }] },
    ]);
  });

  test('keeps its citations', () => {
    expect(charts[0].citations).not.toEqual([]);
  });
});

test('forecast values typed by the model are rejected, and the query is repaired', async () => {
  server.scriptModel(({ name, input }) =>
    name === 'series' && !input.includes('Failed query')
      ? {
          title: 'Sales',
          sql: 'FROM sales UNION ALL SELECT max(Month) + 31, 999 FROM sales',
          aggregation: 'sum',
          problem: null,
        }
      : undefined,
  );
  expect(
    getForecastPoints(await askAbout(SALES, 'Forecast sales'))[0],
  ).toMatchObject({ x: '2026-06', y: 60 });
});

test('a forecast of mixed currencies asks for one of them', async () => {
  const files = {
    'trip.csv':
      'Month,Cost,Currency\n2026-01,5,EUR\n2026-02,600,JPY\n2026-03,4,EUR',
  };
  const run = await askAbout(files, 'Forecast cost for the next 3 months');
  expect(getPayloads(run, 'card')[0].body).toMatch(/EUR, JPY.*Say which one/);
});
