import { expect, test } from 'vitest';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer({
  env: { PUBLIC_URL: 'https://binnacle.example.org' },
});

async function getOpenApiDocument() {
  return (await fetch(`${server.url}/openapi.json`)).json();
}

test.each(['/', '/app'])('%s redirects to /app/', async path => {
  const response = await fetch(server.url + path, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe('/app/');
});

test('an https PUBLIC_URL enables Strict-Transport-Security', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(response.headers.get('strict-transport-security')).toContain(
    'max-age=',
  );
});

test('the OpenAPI document includes request schemas', async () => {
  const { paths } = await getOpenApiDocument();
  const { content } = paths['/conversations/{id}/messages'].post.requestBody;

  expect(content['application/json'].schema.required).toEqual(['id', 'text']);
});

test('the OpenAPI document exempts only public routes from bearer authentication', async () => {
  const { paths, security } = await getOpenApiDocument();

  expect(security).toEqual([{ bearer: [] }]);
  expect(paths['/health'].get.security).toEqual([]);
  expect(paths['/me'].get.security).toBeUndefined();
});
