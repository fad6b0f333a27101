import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { BUILD_FOLDER } from './buildFolder';
import { expect, test } from './fixtures';

const read = (path: string) => readFileSync(join(BUILD_FOLDER, path), 'utf8');

test('the production build holds nothing from dev/', () => {
  const root = join(BUILD_FOLDER, '../..');
  const sources: string[] = JSON.parse(read('sources.json')).map(path =>
    relative(root, path),
  );
  const scripts = readdirSync(BUILD_FOLDER, {
    recursive: true,
    encoding: 'utf8',
  }).filter(path => /\.(js|html)$/.test(path));

  expect(sources).toEqual(
    expect.arrayContaining(['server/src/main.ts', 'App.tsx']),
  );
  expect(
    sources.filter(path => /^(dev|test|bench)\/|\.test\./.test(path)),
  ).toEqual([]);
  expect(
    scripts.filter(path =>
      /\/dev\/sign-in|stand-in|sample (web|data)/i.test(read(path)),
    ),
  ).toEqual([]);
});

test('the app is sent compressed, and only its hashed files are cached for good', async ({
  request,
}) => {
  const screen = await request.get('/app/settings/permissions');
  const [path] = /\/app\/assets\/[^"]+\.js/.exec(await screen.text())!;
  const script = await request.get(path);

  expect(screen.headers()['cache-control']).toBe('no-cache');
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  const missing = await request.get('/app/assets/absent.js');
  expect(missing.status()).toBe(404);
  expect(missing.headers()['cache-control']).toBeUndefined();
  expect((await request.get('/app/..%2Fserver%2Fmain.js')).status()).toBe(403);
});

test('the content security policy allows no inline code, eval or other origin', async ({
  request,
}) => {
  const response = await request.get('/app/');
  const policy = response.headers()['content-security-policy'];

  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/unsafe-|\*|https?:/);
});
