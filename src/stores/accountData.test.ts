import { AppState } from 'react-native';
import { wholeRun } from '../../test/app/runScripts';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { startServices } from '../../test/app/startServices';
import { signedInPlatform } from '../../test/app/testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const pass = jest.advanceTimersByTimeAsync;

async function start() {
  const server = startScriptedServer();
  const platform = await signedInPlatform(server);
  const { id } = server.putConversation({ title: 'Secret plans' });
  server.ask(id, 'Secret question');
  server.replay(wholeRun);
  const app = await startServices(platform);
  await app.threads.refreshThread(id);
  app.drafts.change(id, { text: 'Secret draft' });
  await pass(0);
  const { storage } = platform;
  const stored = async () =>
    JSON.stringify(await storage.getMany(await storage.getAllKeys()));
  return { server, platform, app, id, stored };
}

const titles = app =>
  app.conversations.store.getState().items.map(({ title }) => title);
const questions = (app, id) =>
  app.threads.store.getState()[id].messages.flatMap(({ text }) => text || []);

test('a burst of nudges costs few requests, and every page arrives in order', async () => {
  const { server, app, id } = await start();
  const before = server.requests('GET /sync').length;
  for (let count = 1; count <= 120; count++) {
    server.putConversation({ title: `Thread ${count}` });
  }
  server.putConversation({ id, pinned: true });
  await pass(0);
  expect(titles(app)).toHaveLength(121);
  expect(titles(app).slice(0, 2)).toEqual(['Secret plans', 'Thread 120']);
  expect(server.requests('GET /sync').length - before).toBeLessThanOrEqual(4);
});

test('syncs every minute in the foreground only, and on returning to it', async () => {
  const { server } = await start();
  const before = server.requests('GET /sync').length;
  const pulls = () => server.requests('GET /sync').length - before;
  await pass(60_000);
  expect(pulls()).toBe(1);
  AppState.currentState = 'background';
  await pass(120_000);
  expect(pulls()).toBe(1);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await pass(0);
  expect(pulls()).toBe(2);
});

test('a deletion missed while disconnected takes the messages and the draft too', async () => {
  const { server, app, id, stored } = await start();
  server.sockets.drop();
  server.put('conversations', id);
  await pass(250);
  expect(titles(app)).toEqual([]);
  expect(await stored()).not.toContain('Secret');
});

test('opens offline from the cache, then asks only for what is new', async () => {
  const { server, platform, app, id } = await start();
  app.quit();
  server.network.state = 'down';
  const reopened = await startServices(platform);
  await reopened.threads.refreshThread(id);
  expect(titles(reopened)).toEqual(['Secret plans']);
  expect(
    reopened.threads.store.getState()[id].messages[1].components,
  ).toHaveLength(1);
  expect(reopened.drafts.store.getState()[id].text).toBe('Secret draft');

  const before = server.requests('GET /sync').length;
  server.network.state = 'up';
  await pass(1000);
  expect(server.requests('GET /sync')[before].query.since).toBe('1');
});

test.each([
  ['expired', true],
  ['revoked', false],
  ['deleted', false],
])('after a sign-in is %s, the cache is kept: %s', async (reason, kept) => {
  const { server, app, stored } = await start();
  server.sockets.broadcast({ type: 'signed_out', reason });
  await pass(0);
  expect((await stored()).includes('Secret')).toBe(kept);
  expect(titles(app.current.getState())).toEqual([]);
  expect(server.sockets.open.size).toBe(0);
});

test('signing out leaves nothing, not even a write that comes late', async () => {
  const { app, id, stored } = await start();
  await app.session.getState().signOut();
  await pass(0);
  app.drafts.change(id, { text: 'Late' });
  await pass(0);
  expect(await stored()).toBe('{}');
});

test("another account on the device sees nothing of the first's", async () => {
  const { platform, app } = await start();
  app.quit();
  const other = await signedInPlatform(startScriptedServer());
  const second = await startServices({ ...other, storage: platform.storage });
  expect(titles(second)).toEqual([]);
  expect(second.drafts.store.getState()).toEqual({});
});

test('keeps the messages of only the recent conversations', async () => {
  const { server, platform, app, stored } = await start();
  for (let count = 0; count < 45; count++) {
    const { id } = server.putConversation();
    server.ask(id, `Question ${count}`);
    await app.threads.refreshThread(id);
  }
  await pass(0);
  const keys = await platform.storage.getAllKeys();
  expect(keys.filter(key => key.includes('/messages/'))).toHaveLength(40);
  expect(await stored()).toContain('Question 44');
  expect(await stored()).not.toContain('Secret question');
});

test('many messages missed leave no gap in a conversation', async () => {
  const { server, app, id } = await start();
  const missed = Array.from({ length: 12 }, (_, count) => `Question ${count}`);
  missed.forEach(text => server.ask(id, text));
  await app.threads.refreshThread(id);
  expect(questions(app, id)).toEqual(missed.slice(-5));
  await app.threads.loadOlder(id);
  await app.threads.loadOlder(id);
  expect(questions(app, id)).toEqual(['Secret question', ...missed]);
});

test("answers to another device are cached, and don't push out the open conversation", async () => {
  const { server, app, id, stored } = await start();
  for (let count = 0; count < 25; count++) {
    server.ask(server.putConversation().id, `Elsewhere ${count}`);
    server.replay(wholeRun);
    await pass(0);
  }
  expect(await stored()).toContain('Elsewhere 24');
  expect(questions(app, id)).toEqual(['Secret question']);
});
