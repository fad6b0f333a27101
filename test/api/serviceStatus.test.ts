import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { signIn } from '../apiClient';
import { reservePort } from '../reservePort';
import { json, openLocalSite, status, type Route } from '../localSite';
import { startTestServer, type TestServer } from '../testServer';

async function getStatus(server: TestServer, service: string) {
  const user = await signIn(server);
  return user.get(`/services/${service}/status`);
}

describe('with every service running', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test.each(['model', 'search', 'weather'])(
    '%s is available',
    async service => {
      expect(await getStatus(server, service)).toEqual({
        state: 'available',
        latencyMs: expect.any(Number),
      });
    },
  );
});

describe('with failing services', () => {
  const routes: Record<string, Route> = {};
  let server: TestServer;
  beforeAll(async () => {
    const site = await openLocalSite(routes);
    server = await startTestServer({
      env: {
        MODEL_URL: `${site.url}/v1`,
        SEARCH_URL: site.url,
        WEATHER_URL: site.url,
        GEOCODER_URL: site.url,
      },
    });
    return site.close;
  });
  afterAll(() => server.close());

  test.for([
    {
      service: 'model',
      path: '/v1/chat/completions',
      response: status(401),
      expectedText: 'MODEL_API_KEY',
    },
    {
      service: 'model',
      path: '/v1/chat/completions',
      response: status(404),
      expectedText: 'MODEL_URL',
    },
    {
      service: 'search',
      path: '/search',
      response: status(403),
      expectedText: 'search.formats',
    },
    {
      service: 'search',
      path: '/search',
      response: json({
        results: [],
        unresponsive_engines: [['brave', 'CAPTCHA']],
      }),
      expectedText: 'brave (CAPTCHA)',
    },
    {
      service: 'weather',
      path: '/v1/search',
      response: json({}),
      expectedText: 'GEOCODER_URL',
    },
    {
      service: 'weather',
      path: '/v1/search',
      response: json({ results: [{ name: 'London' }] }),
      expectedText: 'WEATHER_URL',
    },
  ])(
    'the $service status names $expectedText',
    async ({ service, path, response, expectedText }) => {
      routes[path] = response;

      expect(await getStatus(server, service)).toEqual({
        state: 'unavailable',
        message: expect.stringContaining(expectedText),
      });
    },
  );
});

test('a model server that refuses connections is unavailable', async () => {
  const MODEL_URL = `http://127.0.0.1:${await reservePort()}/v1`;
  const server = await startTestServer({ env: { MODEL_URL } });
  onTestFinished(server.close);

  expect(await getStatus(server, 'model')).toEqual({
    state: 'unavailable',
    message: expect.stringContaining("can't be reached"),
  });
});

test.for([
  { service: 'search', setting: 'SEARCH_URL' },
  { service: 'weather', setting: 'WEATHER_URL' },
])(
  '$service is not_configured without $setting',
  async ({ service, setting }) => {
    const server = await startTestServer({ env: { [setting]: '' } });
    onTestFinished(server.close);

    expect(await getStatus(server, service)).toEqual({
      state: 'not_configured',
      message: expect.stringContaining(setting),
    });
  },
);
