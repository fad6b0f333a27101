import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { startProductionServer, spawnServer } from '../productionServer';
import { answerPrompt, askInNewConversation, finishedAnswer } from './asking';
import { BUILD_FOLDER } from './buildFolder';
import { expect, test } from './fixtures';
import { signInByMail } from './mailedSignIn';
import { freePort } from '../freePort';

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

test('the production build signs in by mail, answers a question and stops on SIGTERM', async ({
  page,
  server,
}) => {
  const production = await startProductionServer(
    BUILD_FOLDER,
    server.standIns.env,
  );
  try {
    await signInByMail(page, production);
    await askInNewConversation(page, 'What changed in heat pump grants?');
    await answerPrompt(page, 'Web research', 'Allow once');

    await expect(await finishedAnswer(page)).toContainText(
      /[1-9] sources read/,
    );
    expect(
      (await page.request.post(`${production.url}/dev/sign-in`)).status(),
    ).toBe(404);
    expect(await production.stop('SIGTERM')).toBe(0);
  } finally {
    await production.close();
  }
});

test('a server that cannot start says how to fix it', async ({ server }) => {
  const { DATABASE_URL, PORT, SECRET_KEY } = server.settings;
  const start = (database: Partial<URL>) =>
    spawnServer(BUILD_FOLDER, {
      ...server.standIns.env,
      DATABASE_URL: Object.assign(new URL(DATABASE_URL), database).href,
      PORT: String(PORT),
      SECRET_KEY,
      OIDC_ISSUER: server.standIns.url,
      OIDC_CLIENT_ID: 'binnacle',
    });

  await expect(spawnServer(BUILD_FOLDER, {})).rejects.toThrow(
    /DATABASE_URL is missing.*SECRET_KEY is missing/s,
  );
  await expect(
    start({ hostname: 'localhost', port: String(await freePort()) }),
  ).rejects.toThrow(/can't be reached.*Start it.*DATABASE_URL=/s);
  await expect(start({ username: 'absent' })).rejects.toThrow(
    /refused the login of absent.*DATABASE_URL=/s,
  );
  await expect(start({ pathname: '/absent' })).rejects.toThrow(
    /create database .*absent/,
  );
  await expect(start({})).rejects.toThrow(/Port \d+ is in use.*PORT=\d+/s);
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
