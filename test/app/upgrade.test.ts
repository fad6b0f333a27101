import { RELEASES } from '../upgrade/releases';
import { startScriptedServer } from './scriptedServer';
import { startServices } from './startServices';
import { signedInPlatform } from './testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each(RELEASES)('device storage of release $version', ({ version }) => {
  const device = require(`../upgrade/releases/${version}/device.json`);
  const replies = require(`../upgrade/releases/${version}/replies.json`);
  const { id: conversationId } = replies['/conversations'].items.find(
    ({ title }) => title === 'Forecast the sales',
  );

  async function startOffline() {
    const server = startScriptedServer();
    server.network.state = 'down';
    const platform = await signedInPlatform(server);
    await platform.secrets.set('session', device.secrets.session);
    await platform.storage.setMany(device.storage);
    return startServices(platform);
  }

  test('keeps the user signed in', async () => {
    const { session } = await startOffline();
    expect(session.getState().account?.userId).toBe(replies['/me'].id);
  });

  test('keeps an unsent draft', async () => {
    const { drafts } = await startOffline();
    expect(drafts.store.getState()).toMatchObject({
      [conversationId]: { text: 'An unsent question' },
    });
  });

  test('keeps the queued journal edits', async () => {
    const { edits } = (await startOffline()).journal.queueStore.getState();
    expect(edits.map(({ entry }) => entry.body).sort()).toEqual([
      'Edited offline',
      'Written offline',
    ]);
  });

  test('keeps the workspace folder', async () => {
    const { workspace } = await startOffline();
    expect(workspace.store.getState().grant?.path).toBe('/Documents/Reports');
  });

  test('shows the synced journal offline', async () => {
    const { journal } = await startOffline();
    expect(journal.syncedStore.getState().items).toMatchObject([
      { body: 'Along the canal.' },
    ]);
  });

  test.each([
    ['conversations', '/conversations'],
    ['formatHandlers', '/format-handlers'],
    ['memories', '/memories'],
    ['tasks', '/tasks'],
  ])('shows the %s offline', async (storeName, path) => {
    const { store } = (await startOffline())[storeName];
    expect(store.getState().items).toMatchObject(replies[path].items);
  });

  test('shows a cached dashboard offline', async () => {
    const { threads } = await startOffline();
    await threads.refreshThread(conversationId);
    expect(threads.store.getState()[conversationId].messages).toMatchObject(
      replies[`/conversations/${conversationId}/messages`].items,
    );
  });
});
