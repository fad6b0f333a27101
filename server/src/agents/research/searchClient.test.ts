import { expect, test } from 'vitest';
import {
  json,
  stall,
  startLocalSite,
  status,
  type Route,
} from '../../../../test/localSite';
import { createSearchClient, type Search } from './searchClient';

const SEARCH: Search = {
  query: 'tides & ports',
  language: 'en-GB',
  categories: 'news',
  timeRange: 'week',
};

const search = (url?: string, { signal } = new AbortController()) =>
  createSearchClient({ url, apiKey: 'search-key' }).search(
    SEARCH,
    'user',
    signal,
  );

test('sends the search under the base address, with its key', async () => {
  const site = await startLocalSite({ '/searx/search': json({ results: [] }) });
  await search(`${site.url}/searx`);
  const { url, headers } = site.requests[0]!;
  expect(Object.fromEntries(url.searchParams)).toEqual({
    q: 'tides & ports',
    format: 'json',
    categories: 'news',
    time_range: 'week',
    language: 'en-GB',
  });
  expect(headers.authorization).toBe('Bearer search-key');
});

test('reads infoboxes and untidy results, and skips those with no web address', async () => {
  const site = await startLocalSite({
    '/search': json({
      results: [
        { url: null, title: 'No address' },
        { url: 'magnet:?xt=1', title: 'Not a page' },
        'rubbish',
        {
          url: 'https://www.a.example/x',
          title: '',
          content: null,
          publishedDate: null,
        },
        {
          url: 'https://b.example/',
          title: 'B\0',
          content: ' Two\nlines ',
          publishedDate: '2027-01-04T23:10:00.123456',
        },
      ],
      infoboxes: [
        {
          infobox: 'Tide',
          content: 'The sea’s rise and fall.',
          urls: [{ url: 'https://wiki.example/Tide' }],
        },
      ],
      unresponsive_engines: [['brave', 'Suspended: CAPTCHA']],
    }),
  });
  expect(await search(site.url)).toMatchObject({
    results: [
      {
        url: 'https://wiki.example/Tide',
        title: 'Tide',
        snippet: 'The sea’s rise and fall.',
      },
      {
        title: 'a.example',
        source: 'a.example',
        snippet: '',
        publishedAt: null,
      },
      { title: 'B', snippet: 'Two lines', publishedAt: '2027-01-04' },
    ],
    silentEngines: ['brave (Suspended: CAPTCHA)'],
  });
});

test.each<[string, Route]>([
  ['JSON switched off', status(403)],
  ['too many requests', status(429)],
  ['SEARCH_API_KEY', status(401)],
  ['down or has a fault (error 502)', status(502)],
  ["down or can't be reached", response => response.destroy()],
  ["isn't SearXNG's JSON", '<h1>Welcome</h1>'],
  ["isn't SearXNG's JSON", json({ hits: [] })],
])('names the failure: %s', async (message, route) => {
  const site = await startLocalSite({ '/search': route });
  await expect(search(site.url)).rejects.toThrow(message);
});

test('says what to set when there is no search server', async () => {
  await expect(search(undefined)).rejects.toThrow('must set SEARCH_URL');
});

test('follows no redirect', async () => {
  const other = await startLocalSite({});
  const site = await startLocalSite({
    '/search': status(302, { location: other.url }),
  });
  await expect(search(site.url)).rejects.toThrow('302');
  expect(other.connections()).toBe(0);
});

test('Stop ends a search with its own reason', async () => {
  const site = await startLocalSite({ '/search': stall });
  const run = new AbortController();
  const searching = search(site.url, run);
  await expect.poll(site.paths).toHaveLength(1);
  run.abort(new Error('Stopped'));
  await expect(searching).rejects.toThrow('Stopped');
});
