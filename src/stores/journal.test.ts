import type { JournalEntry } from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { refuse } from '../../test/app/scriptedFetch';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { startServices } from '../../test/app/startServices';
import { signedInPlatform } from '../../test/app/testPlatform';
import { applyQueuedEdits, countUnsentEntries } from './journalEntries';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ENTRY_ID = uuid();
const PUT_ROUTE = 'PUT /journal/:id';
const BLANK = { date: '2027-01-05', title: '', body: '', mood: null, tags: [] };

function startJournalServer() {
  const server = startScriptedServer();
  server.routes[PUT_ROUTE] = ({ id, body }) => {
    server.put('journal', id, body);
    return body;
  };
  return server;
}

async function startApp() {
  const server = startJournalServer();
  const platform = await signedInPlatform(server);
  const app = await startServices(platform);
  const saveBody = (body: string, id = ENTRY_ID) =>
    app.journal.saveEntry(id, { ...BLANK, body });
  return { server, platform, app, saveBody };
}

const waitForUpload = () => jest.advanceTimersByTimeAsync(1000);
const getUploads = server => server.requests(PUT_ROUTE).map(({ body }) => body);
const getEdits = app => app.journal.queueStore.getState().edits;
const getEntries = (app): JournalEntry[] =>
  applyQueuedEdits(app.journal.syncedStore.getState().items, getEdits(app));

test('a burst of keystrokes is one upload', async () => {
  const { server, saveBody } = await startApp();
  await Promise.all(['S', 'Se', 'Sea'].map(body => saveBody(body)));
  await waitForUpload();
  expect(getUploads(server)).toMatchObject([{ body: 'Sea' }]);
});

test('a synced edit leaves no key in the queue', async () => {
  const { platform, saveBody } = await startApp();
  await Promise.all(['S', 'Sea'].map(body => saveBody(body)));
  await waitForUpload();
  expect(String(await platform.storage.getAllKeys())).not.toContain(
    'journal-queue',
  );
});

test('an edit after a lost response names that revision as its base', async () => {
  const { server, saveBody } = await startApp();
  server.routes[PUT_ROUTE] = () =>
    Promise.reject(new Error('Connection reset'));
  await saveBody('First');
  await waitForUpload();
  await saveBody('Second');
  await waitForUpload();
  const [first, second] = getUploads(server);
  expect(second.baseRevisions).toEqual([first.revision]);
});

test('text typed during an upload is not replaced by its result', async () => {
  const { server, app, saveBody } = await startApp();
  const handlePut = server.routes[PUT_ROUTE];
  server.routes[PUT_ROUTE] = request =>
    saveBody('Sea and sky').then(() => handlePut(request));
  await saveBody('Sea');
  await waitForUpload();
  expect(getEntries(app)).toMatchObject([{ body: 'Sea and sky' }]);
});

test('an offline edit is shown after a restart', async () => {
  const { server, platform, app, saveBody } = await startApp();
  server.network.state = 'down';
  await saveBody('Offline');
  app.quit();
  expect(getEntries(await startServices(platform))).toMatchObject([
    { body: 'Offline' },
  ]);
});

test('an edit outlives an expired sign-in, and uploads after the next', async () => {
  const { server, platform, app, saveBody } = await startApp();
  await saveBody('Unsent');
  await app.session.getState().end('expired');
  app.quit();
  await startServices({
    ...(await signedInPlatform(server)),
    storage: platform.storage,
  });
  expect(getUploads(server)).toMatchObject([{ body: 'Unsent' }]);
});

test('an edit is never uploaded to the next account', async () => {
  const { platform, app, saveBody } = await startApp();
  await saveBody('Private');
  app.quit();
  const otherServer = startJournalServer();
  await startServices({
    ...(await signedInPlatform(otherServer)),
    storage: platform.storage,
  });
  await waitForUpload();
  expect(getUploads(otherServer)).toEqual([]);
});

test('a refused edit stays queued without blocking the others', async () => {
  const { server, app, saveBody } = await startApp();
  const handlePut = server.routes[PUT_ROUTE];
  server.routes[PUT_ROUTE] = request =>
    request.id === ENTRY_ID ? refuse(500) : handlePut(request);
  await saveBody('Refused');
  await saveBody('Accepted', uuid());
  await waitForUpload();
  expect(getEdits(app)).toMatchObject([
    { entry: { body: 'Refused' }, error: 'Refused.' },
  ]);
});

test('an oversized body stays on the device and is not uploaded', async () => {
  const { server, app, saveBody } = await startApp();
  await saveBody('x'.repeat(20_001));
  await waitForUpload();
  expect(getUploads(server)).toEqual([]);
  expect(countUnsentEntries(getEdits(app))).toBe(1);
});

test('a failed storage write keeps the previously stored edit', async () => {
  const { server, platform, app, saveBody } = await startApp();
  server.network.state = 'down';
  await saveBody('Stored');
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  await saveBody('Not stored');
  expect(app.journal.queueStore.getState().hasStorageError).toBe(true);
  app.quit();
  expect(getEntries(await startServices(platform))).toMatchObject([
    { body: 'Stored' },
  ]);
});

test('an upload that failed while the socket stayed open is retried', async () => {
  const { server, app, saveBody } = await startApp();
  server.network.state = 'down';
  await saveBody('In a tunnel');
  await waitForUpload();
  server.network.state = 'up';
  await jest.advanceTimersByTimeAsync(15_000);
  expect(getEdits(app)).toEqual([]);
});

describe('with a second tab that edits offline', () => {
  async function startTwoTabs() {
    const { server, platform, app, saveBody } = await startApp();
    const firstTab = await startServices(platform);
    server.network.state = 'down';
    await saveBody('From the second tab');
    return { server, firstTab, secondTab: app, saveInSecondTab: saveBody };
  }

  test('the first tab counts the edit as unsent', async () => {
    const { firstTab } = await startTwoTabs();
    await firstTab.journal.flushQueue();
    expect(countUnsentEntries(getEdits(firstTab))).toBe(1);
  });

  test('the first tab uploads the edit after the second has closed', async () => {
    const { server, firstTab, secondTab } = await startTwoTabs();
    secondTab.quit();
    server.network.state = 'up';
    await firstTab.journal.flushQueue();
    expect(getUploads(server)).toMatchObject([{ body: 'From the second tab' }]);
  });

  test('the first tab drops a revision that the second has superseded', async () => {
    const { firstTab, saveInSecondTab } = await startTwoTabs();
    await firstTab.journal.flushQueue();
    await saveInSecondTab('Rewritten');
    await firstTab.journal.flushQueue();
    expect(getEdits(firstTab)).toMatchObject([
      { entry: { body: 'Rewritten' } },
    ]);
  });
});

describe('after the server is restored from an older backup', () => {
  async function restoreEmptyServer() {
    const { server, platform, app, saveBody } = await startApp();
    server.putConversation();
    await saveBody('Written after the backup');
    await waitForUpload();
    app.quit();
    const restoredServer = startJournalServer();
    Object.assign(restoredServer.account, server.account);
    return { restoredServer, app: await startServices(platform) };
  }

  test('the device drops conversations that the server lacks', async () => {
    const { app } = await restoreEmptyServer();
    expect(app.conversations.store.getState().items).toEqual([]);
  });

  test('the device uploads journal entries that the server lost', async () => {
    const { restoredServer } = await restoreEmptyServer();
    expect(getUploads(restoredServer)).toMatchObject([
      { body: 'Written after the backup' },
    ]);
  });
});
