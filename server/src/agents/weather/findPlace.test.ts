import { expect, test } from 'vitest';
import { searchGazetteer } from '../../../../dev/weather/gazetteer';
import { findPlace } from './findPlace';

const find = (text, timezone = 'UTC', language = 'en') =>
  findPlace(text, timezone, async name => searchGazetteer(name, language));

test.each([
  ['Paris', 'Île-de-France'],
  ['Paris, Texas', 'Texas'],
  ['paris texas', 'Texas'],
  ['Paris, TX, U.S.A.', 'Texas'],
  ['Paris (United States)', 'Texas'],
  ['Paris, ile de france', 'Île-de-France'],
  ['London, Canada', 'Ontario'],
  ['Perth, UK', 'Scotland'],
  ['Perth Western Australia', 'Western Australia'],
  ['Springfield, MA', 'Massachusetts'],
  ['Washington DC', 'District of Columbia'],
])('%s is in %s', async (text, admin1) => {
  expect(await find(text)).toMatchObject({ admin1 });
});

test('a named region is never ignored', async () => {
  expect(await find('Paris, Japan')).toBeUndefined();
  expect(await find('Paris Japan')).toBeUndefined();
});

test('a country may be named in English or in the question’s language', async () => {
  for (const text of ['London, Kanada', 'London, Canada']) {
    expect(await find(text, 'UTC', 'de')).toMatchObject({ admin1: 'Ontario' });
  }
});

test('a sizeable namesake in the user’s own time zone comes first', async () => {
  expect(await find('Birmingham', 'America/Chicago')).toMatchObject({
    admin1: 'Alabama',
  });
  expect(await find('Paris', 'America/Chicago')).toMatchObject({
    country: 'France',
  });
});
