import type { Changes } from '@binnacle/protocol';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { thoseThatFit, type Cache } from './cache';

const SHARDS = 32;

export interface CollectionState<Item> {
  items: Item[];
  /** False until the cache or the server has answered. */
  loaded: boolean;
}

export interface Collection<Item> {
  store: StoreApi<CollectionState<Item>>;
  /** Shows the cached items, and returns the cursor that they are good for. */
  restore(): Promise<number>;
  apply(changes: Changes<Item>): void;
  clear(): void;
  /** Stores what has changed together with the cursor, in one write. */
  save(cursor: number): Promise<void>;
}

export interface CollectionRules<Item> {
  schema: z.ZodType<Item>;
  idOf(item: Item): string;
  compare?(a: Item, b: Item): number;
}

/**
 * The index records the cursor at which each shard was written. A shard that is
 * older than that (a slower tab overwrote it), cut short or damaged moves the
 * cursor back, so that the next sync fetches what it lacks.
 */
const indexSchema = z.object({
  cursor: z.int(),
  shards: z.record(z.string(), z.int()),
});

/** The device's copy of one kind of synced data. */
export function createCollection<Item>(
  cache: Cache,
  kind: string,
  { schema, idOf, compare = () => 0 }: CollectionRules<Item>,
): Collection<Item> {
  const store = createStore<CollectionState<Item>>(() => ({
    items: [],
    loaded: false,
  }));
  const indexKey = `${kind}/index`;
  const shardSchema = z.object({ cursor: z.int(), items: z.array(schema) });
  const unsaved = new Set<string>();
  let index: z.infer<typeof indexSchema> | undefined;

  function shardOf(id: string): string {
    let sum = 0;
    for (let at = 0; at < id.length; at++) {
      sum += id.charCodeAt(at);
    }
    return `${kind}/${sum % SHARDS}`;
  }

  function show(items: Item[]): void {
    store.setState({ items: items.sort(compare), loaded: true });
  }

  return {
    store,
    async restore() {
      index = await cache.read(indexKey, indexSchema);
      if (!index) {
        return 0;
      }
      let { cursor } = index;
      const shards = await Promise.all(
        Object.entries(index.shards).map(async ([key, writtenAt]) => {
          const shard = await cache.read(key, shardSchema);
          if (!shard || shard.cursor < writtenAt) {
            cursor = Math.min(cursor, shard?.cursor ?? 0);
            unsaved.add(key);
          }
          return shard?.items ?? [];
        }),
      );
      show(shards.flat());
      return cursor;
    },
    apply({ changed, deleted }) {
      const { items, loaded } = store.getState();
      const touched = new Set([...changed.map(idOf), ...deleted]);
      touched.forEach(id => unsaved.add(shardOf(id)));
      if (touched.size > 0 || !loaded) {
        show(items.filter(item => !touched.has(idOf(item))).concat(changed));
      }
    },
    clear() {
      store.getState().items.forEach(item => unsaved.add(shardOf(idOf(item))));
      show([]);
    },
    async save(cursor) {
      if (unsaved.size === 0 && cursor === index?.cursor) {
        return;
      }
      const shards = new Map([...unsaved].map(key => [key, [] as Item[]]));
      for (const item of store.getState().items) {
        shards.get(shardOf(idOf(item)))?.push(item);
      }
      const next = { cursor, shards: { ...index?.shards } };
      const values: Record<string, unknown> = { [indexKey]: next };
      shards.forEach((all, key) => {
        const items = thoseThatFit(all);
        values[key] = { cursor: items.length < all.length ? 0 : cursor, items };
        next.shards[key] = cursor;
      });
      if (await cache.write(values)) {
        index = next;
        unsaved.clear();
      }
    },
  };
}
