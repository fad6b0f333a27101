import {
  syncPageSchema,
  type SyncKind,
  type SyncPage,
} from '@binnacle/protocol';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import { messageOf } from '../api/httpErrors';
import type { Cache } from './cache';
import type { Collection } from './collection';

const EPOCH_KEY = 'sync-epoch';

type ResetListener = (snapshot: SyncPage[]) => Promise<void>;

export interface Sync {
  store: StoreApi<{ error?: string }>;
  /** Brings every collection up to date. A failure goes to the store. */
  pull(): Promise<void>;
  /** `listener` runs before a restored server's snapshot replaces the collections. */
  addResetListener(listener: ResetListener): void;
}

export function createSync(
  http: HttpClient,
  cache: Cache,
  collections: Record<SyncKind, Collection<unknown>>,
  onPage: (page: SyncPage) => void,
): Sync {
  const store: Sync['store'] = createStore(() => ({}));
  const kinds = Object.keys(collections) as SyncKind[];
  const resetListeners: ResetListener[] = [];
  let isRestored = false;
  let cursor = 0;
  let epoch: string | undefined;

  function fetchPage(query: {
    since: number;
    epoch?: string;
  }): Promise<SyncPage> {
    return http.get('/sync', syncPageSchema, { query });
  }

  function applyPage(page: SyncPage): void {
    kinds.forEach(kind => collections[kind].apply(page[kind]));
    onPage(page);
    cursor = page.cursor;
    epoch = page.epoch;
  }

  /** Fetches the whole snapshot first, so a failure leaves the cached data intact. */
  async function resetCollections(firstPage: SyncPage): Promise<void> {
    const snapshot = [firstPage];
    let page = firstPage;
    while (page.more) {
      page = await fetchPage({ since: page.cursor });
      snapshot.push(page);
    }
    await Promise.all(resetListeners.map(listener => listener(snapshot)));
    kinds.forEach(kind => collections[kind].clear());
    snapshot.forEach(applyPage);
  }

  async function pullPages(): Promise<void> {
    const page = await fetchPage({ since: cursor, epoch });
    if (page.reset) {
      return resetCollections(page);
    }
    applyPage(page);
    return page.more ? pullPages() : undefined;
  }

  const pull = coalesce(async () => {
    if (!isRestored) {
      const cursors = kinds.map(kind => collections[kind].restore());
      cursor = Math.min(...(await Promise.all(cursors)));
      epoch = await cache.read(EPOCH_KEY, z.string());
      isRestored = true;
    }
    try {
      await pullPages();
      await Promise.all(kinds.map(kind => collections[kind].save(cursor)));
      await cache.write({ [EPOCH_KEY]: epoch });
      store.setState({ error: undefined });
    } catch (error) {
      store.setState({ error: messageOf(error) });
    }
  });

  return {
    store,
    pull,
    addResetListener: listener => void resetListeners.push(listener),
  };
}
