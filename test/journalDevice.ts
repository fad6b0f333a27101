import { createHttpClient, type HttpClient } from '../src/api/http';
import { ConnectionError } from '../src/api/httpErrors';
import type { DeviceStorage } from '../src/platform/storage';
import { createCache } from '../src/stores/cache';
import { createCollections } from '../src/stores/collections';
import { createJournal } from '../src/stores/journal';
import { applyQueuedEdits } from '../src/stores/journalEntries';
import { createSync } from '../src/stores/sync';
import { signIn } from './apiClient';

type NetworkState = 'online' | 'offline' | 'dropsResponses';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: Partial<DeviceStorage> = {
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage as DeviceStorage;
}

/** The app's real journal stores against a real server. It is offline except during `sync`. */
export async function createJournalDevice(
  server: { url: string },
  email: string,
) {
  const { accessToken } = (await signIn(server, email)).tokens();
  const storage = createMemoryStorage();
  const realHttp = createHttpClient({
    url: path => server.url + path,
    accessToken: async () => accessToken,
  });
  let network: NetworkState = 'offline';

  function simulateNetwork(send: (...args: any[]) => Promise<any>) {
    return async (...args: unknown[]) => {
      if (network === 'online') {
        return send(...args);
      }
      if (network === 'dropsResponses') {
        await Promise.allSettled([send(...args)]);
      }
      throw new ConnectionError();
    };
  }
  const http: HttpClient = {
    ...realHttp,
    get: simulateNetwork(realHttp.get),
    put: simulateNetwork(realHttp.put),
    delete: simulateNetwork(realHttp.delete),
  };

  function createStores() {
    const cache = createCache(storage, email);
    const collections = createCollections(cache);
    const sync = createSync(http, cache, collections, () => {});
    const journal = createJournal({
      http,
      cache,
      sync,
      collection: collections.journal,
      onConflict() {},
    });
    return { sync, journal };
  }
  let stores = createStores();

  async function syncStores(state: NetworkState) {
    network = state;
    await Promise.all([stores.sync.pull(), stores.journal.flushQueue()]);
    network = 'offline';
  }
  await syncStores('online');

  return {
    getJournal: () => stores.journal,
    listEntries: () =>
      applyQueuedEdits(
        stores.journal.syncedStore.getState().items,
        stores.journal.queueStore.getState().edits,
      ),
    sync: syncStores,
    restart() {
      stores.journal.close();
      stores = createStores();
      return syncStores('offline');
    },
  };
}
