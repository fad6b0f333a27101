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

export interface Sync {
  store: StoreApi<{ error?: string }>;
  /** Brings every collection up to date. A failure goes to the store. */
  pull(): Promise<void>;
}

export function createSync(
  http: HttpClient,
  collections: Record<SyncKind, Collection<unknown>>,
  onPage: (page: SyncPage) => void,
): Sync {
  const store: Sync['store'] = createStore(() => ({}));
  const kinds = Object.keys(collections) as SyncKind[];
  let cursor: number | undefined;

  async function pullPages(since: number): Promise<number> {
    const page = await http.get('/sync', syncPageSchema, { query: { since } });
    kinds.forEach(kind => collections[kind].apply(page[kind]));
    onPage(page);
    return page.more ? pullPages(page.cursor) : page.cursor;
  }

  const pull = coalesce(async () => {
    cursor ??= Math.min(
      ...(await Promise.all(kinds.map(kind => collections[kind].restore()))),
    );
    try {
      const reached = await pullPages(cursor);
      await Promise.all(kinds.map(kind => collections[kind].save(reached)));
      cursor = reached;
      store.setState({ error: undefined });
    } catch (error) {
      store.setState({ error: messageOf(error) });
    }
  });

  return { store, pull };
}
