import { contentSchema } from '@binnacle/protocol';
import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  geocoderStandIn,
  weatherStandIn,
} from '../../../../dev/weather/routes';
import { createWeatherClient } from './weatherClient';
import { createWeatherLookup } from './weatherLookup';

const server = Fastify();
let url, now, requests, tamper;

beforeAll(async () => {
  server.addHook('onSend', async (request, reply, body) => {
    requests.push({ query: request.query, body: JSON.parse(body) });
    return request.url.startsWith('/weather') ? tamper(body, reply) : body;
  });
  server.register(weatherStandIn, {
    prefix: '/weather',
    clock: { now: () => now },
  });
  server.register(geocoderStandIn, { prefix: '/geocoder' });
  url = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());
beforeEach(() => {
  now = new Date('2027-01-07T19:45Z');
  requests = [];
  tamper = body => body;
});

async function lookUp(
  places,
  when,
  {
    locale = 'en-IE',
    units = 'local',
    servers = {},
    signal = new AbortController().signal,
  } = {},
) {
  const tool = createWeatherLookup(
    createWeatherClient({
      forecastUrl: `${url}/weather`,
      geocoderUrl: `${url}/geocoder`,
      ...servers,
    }),
  );
  const args = { places, when, units };
  const task = { askedAt: now, timezone: 'Europe/Dublin', locale };
  const result = await tool.run(args, { task, language: 'en', signal });
  result.tiles.forEach(tile => contentSchema.parse(tile));
  const all = type =>
    result.tiles.filter(tile => tile.type === type).map(tile => tile.payload);
  const [[chart], [table]] = [all('chart'), all('table')];
  return {
    ...result,
    slots: tool.slots(args),
    metrics: all('metric'),
    notices: all('card').filter(({ tone }) => tone === 'notice'),
    chart,
    table,
  };
}

test('a day’s figures are the weather server’s, with the place and the credit', async () => {
  const { tiles, slots, metrics, chart, table, findings } = await lookUp(
    ['Paris, Texas'],
    'tomorrow',
  );
  const { query, body } = requests.at(-1);

  expect(query).toMatchObject({ latitude: '33.66', longitude: '-95.56' });
  expect(tiles).toMatchObject(slots);
  expect(metrics).toMatchObject([
    { value: Math.round(body.daily.temperature_2m_max[1]), unit: '°C' },
    { value: body.daily.precipitation_sum[1], unit: 'mm' },
    { value: Math.round(body.daily.wind_speed_10m_max[1]), unit: 'km/h' },
  ]);
  expect(chart.series[0].points.map(({ y }) => y)).toEqual(
    body.hourly.temperature_2m.slice(24, 48),
  );
  expect(table.rows[0][0]).toBe('2027-01-08T00:00');
  expect(table.caption).toMatch(/Texas, United States.*Open-Meteo/);
  expect(findings[0].text).toContain(`high ${metrics[0].value} °C`);
});

test('the first metric names the region and country', async () => {
  const { metrics } = await lookUp(['Paris, Texas'], 'now');

  expect(metrics[0].caption).toContain('Texas, United States');
});

test('every tile and finding of sample weather says so', async () => {
  const { tiles, findings } = await lookUp(['Little Snoring'], 'now');

  expect(tiles).toHaveLength(6);
  for (const each of [...tiles, ...findings]) {
    expect(JSON.stringify(each)).toContain('(sample data)');
  }
});

test('tomorrow is the place’s tomorrow', async () => {
  const { table } = await lookUp(['Auckland'], 'tomorrow');

  expect(table.rows[0][0]).toBe('2027-01-09T00:00');
});

test('hours follow the place’s clocks when they change', async () => {
  now = new Date('2027-03-27T12:00Z');
  const { chart } = await lookUp(['Oslo'], 'tomorrow');

  const hours = chart.series[0].points.map(({ x }) => x.slice(11));
  expect(hours.slice(0, 3)).toEqual(['00:00', '01:00', '03:00']);
  expect(hours).toHaveLength(23);
});

test.each([
  ['en-US', 'local', ['°F', 'in', 'mph'], 'fahrenheit inch mph'],
  ['en-GB', 'local', ['°C', 'mm', 'mph'], 'celsius mm mph'],
  ['de-DE', 'fahrenheit', ['°F', 'in', 'mph'], 'fahrenheit inch mph'],
  ['en-US', 'celsius', ['°C', 'mm', 'km/h'], 'celsius mm kmh'],
])('%s with %s units', async (locale, units, shown, sent) => {
  const { metrics } = await lookUp(['Oslo'], 'now', { locale, units });
  const { query } = requests.at(-1);

  expect(metrics.map(({ unit }) => unit)).toEqual(shown);
  expect(
    `${query.temperature_unit} ${query.precipitation_unit} ${query.wind_speed_unit}`,
  ).toBe(sent);
});

test('compared places share a chart and a table, and namesakes are told apart', async () => {
  const { chart, table, tiles, slots } = await lookUp(
    ['Paris', 'Paris, TX'],
    'this weekend',
  );

  expect(tiles).toMatchObject(slots);
  expect(chart.series.map(({ name }) => name)).toEqual([
    expect.stringContaining('France'),
    expect.stringContaining('Texas'),
  ]);
  expect(table.rows.map(([day]) => day)).toEqual([
    '2027-01-09',
    '2027-01-09',
    '2027-01-10',
    '2027-01-10',
  ]);
});

test('an unknown place is named as text, and spoils no other', async () => {
  const { notices, metrics } = await lookUp(['*Atlantis*', 'Oslo'], 'today');

  expect(notices).toMatchObject([
    {
      title: 'Place not found',
      body: expect.stringContaining('\\*Atlantis\\*'),
    },
  ]);
  expect(metrics).toHaveLength(3);
});

test.each([
  ['12 March', /^No forecast for Fri,? 12 Mar/, 0],
  ['8 January 2031', /^No forecast for .*2031/, 0],
  ['yesterday', /^No forecast for/, 0],
  ['30 days', /^The forecast covers only part/, 16],
  ['my birthday', /^Dates not understood/, 7],
])('"%s" is explained', async (when, title, rows) => {
  const { notices, table } = await lookUp(['Oslo'], when);

  expect(notices[0].title).toMatch(title);
  expect(table?.rows.length ?? 0).toBe(rows);
});

test('a missing measurement is a gap, never a zero', async () => {
  tamper = body =>
    body.replace(
      /"precipitation_sum":\[[^\]]*\]/,
      '"precipitation_sum":[null,null]',
    );
  const { metrics, table } = await lookUp(['Oslo'], '2 days');

  expect(metrics.map(({ unit }) => unit)).toEqual(['°C', 'km/h']);
  expect(
    table.rows.map(row => row[table.columns.indexOf('Precipitation (mm)')]),
  ).toEqual([null, null]);
});

test.each([
  [429, '{}', 'too many requests'],
  [401, '{}', 'WEATHER_API_KEY'],
  [302, '{}', 'error 302'],
  [400, '{"error":true,"reason":"Bad key k3y"}', 'error 400'],
  [200, '{"timezone":"Europe/Oslo"}Unexpected error', "couldn't be read"],
])('status %i is named, and the key never is', async (status, body, cause) => {
  tamper = (_, reply) => reply.code(status) && body;
  const { message } = await lookUp(['Oslo'], '', {
    servers: { apiKey: 'k3y' },
  }).catch(error => error);

  expect(requests.at(-1).query.apikey).toBe('k3y');
  expect(message).toContain(cause);
  expect(message).not.toContain('k3y');
});

test('without servers it names the settings, and Stop is no failure of theirs', async () => {
  await expect(
    lookUp(['Oslo'], '', { servers: { forecastUrl: undefined } }),
  ).rejects.toThrow(/set WEATHER_URL and GEOCODER_URL/);
  await expect(
    lookUp(['Oslo'], '', { signal: AbortSignal.abort('stopped') }),
  ).rejects.toBe('stopped');
});
