import type { Changes } from '@binnacle/protocol';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { thoseThatFit, type Cache } from './cache';

const SHARD_COUNT = 32;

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

/** Validates only the first item: one write stored them all, each validated on receipt. */
function createShardSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<{ cursor: number; items: Item[] }> {
  const isItemList = (value: unknown): boolean =>
    Array.isArray(value) &&
    (value.length === 0 || itemSchema.safeParse(value[0]).success);
  return z.object({ cursor: z.int(), items: z.custom<Item[]>(isItemList) });
}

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
  const shardSchema = createShardSchema(schema);
  /** The store's items by shard key and id, so that a save visits only the changed shards. */
  const shards = new Map<string, Map<string, Item>>();
  const dirtyShardKeys = new Set<string>();
  let index: z.infer<typeof indexSchema> | undefined;

  function getShardKey(id: string): string {
    let sum = 0;
    for (let offset = 0; offset < id.length; offset++) {
      sum += id.charCodeAt(offset);
    }
    return `${kind}/${sum % SHARD_COUNT}`;
  }

  /** Returns the shard that holds `id`, and marks it for the next save. */
  function getWritableShard(id: string): Map<string, Item> {
    const key = getShardKey(id);
    const shard = shards.get(key) ?? new Map<string, Item>();
    shards.set(key, shard);
    dirtyShardKeys.add(key);
    return shard;
  }

  function setItems(items: Item[]): void {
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
      const itemLists = await Promise.all(
        Object.entries(index.shards).map(async ([key, expectedCursor]) => {
          const shard = await cache.read(key, shardSchema);
          if (!shard || shard.cursor < expectedCursor) {
            cursor = Math.min(cursor, shard?.cursor ?? 0);
            dirtyShardKeys.add(key);
          }
          const items = shard?.items ?? [];
          shards.set(key, new Map(items.map(item => [idOf(item), item])));
          return items;
        }),
      );
      setItems(itemLists.flat());
      return cursor;
    },
    apply({ changed, deleted }) {
      deleted.forEach(id => getWritableShard(id).delete(id));
      changed.forEach(item =>
        getWritableShard(idOf(item)).set(idOf(item), item),
      );
      const { items, loaded } = store.getState();
      const staleIds = new Set([...changed.map(idOf), ...deleted]);
      if (staleIds.size > 0 || !loaded) {
        setItems(
          items.filter(item => !staleIds.has(idOf(item))).concat(changed),
        );
      }
    },
    clear() {
      shards.forEach((_shard, key) => dirtyShardKeys.add(key));
      shards.clear();
      setItems([]);
    },
    async save(cursor) {
      if (dirtyShardKeys.size === 0 && cursor === index?.cursor) {
        return;
      }
      const nextIndex = { cursor, shards: { ...index?.shards } };
      const values: Record<string, unknown> = { [indexKey]: nextIndex };
      for (const key of dirtyShardKeys) {
        const allItems = [...(shards.get(key)?.values() ?? [])].sort(compare);
        const items = thoseThatFit(allItems);
        const isTruncated = items.length < allItems.length;
        values[key] = { cursor: isTruncated ? 0 : cursor, items };
        nextIndex.shards[key] = cursor;
      }
      if (await cache.write(values)) {
        index = nextIndex;
        dirtyShardKeys.clear();
      }
    },
  };
}
