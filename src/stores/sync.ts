import {
  syncPageSchema,
  type SyncKind,
  type SyncPage,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import { messageOf } from '../api/httpErrors';
import type { Collection } from './collection';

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
  collections: Record<SyncKind, Collection<unknown>>,
  onPage: (page: SyncPage) => void,
): Sync {
  const store: Sync['store'] = createStore(() => ({}));
  const kinds = Object.keys(collections) as SyncKind[];
  const resetListeners: ResetListener[] = [];
  let isRestored = false;
  let cursor = 0;

  function fetchPage(since: number): Promise<SyncPage> {
    return http.get('/sync', syncPageSchema, { query: { since } });
  }

  function applyPage(page: SyncPage): void {
    kinds.forEach(kind => collections[kind].apply(page[kind]));
    onPage(page);
    cursor = page.cursor;
  }

  /** Fetches the whole snapshot first, so a failure leaves the cached data intact. */
  async function resetCollections(firstPage: SyncPage): Promise<void> {
    const snapshot = [firstPage];
    let page = firstPage;
    while (page.more) {
      page = await fetchPage(page.cursor);
      snapshot.push(page);
    }
    await Promise.all(resetListeners.map(listener => listener(snapshot)));
    kinds.forEach(kind => collections[kind].clear());
    snapshot.forEach(applyPage);
  }

  async function pullPages(): Promise<void> {
    const page = await fetchPage(cursor);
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
      isRestored = true;
    }
    try {
      await pullPages();
      await Promise.all(kinds.map(kind => collections[kind].save(cursor)));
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
