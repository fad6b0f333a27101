import type * as z from 'zod';
import type { DeviceStorage } from '../platform/storage';

/** Raise it when a stored shape changes, and carry the drafts over. */
const FORMAT = 1;

/** Android can't read a row over 2 MB, and a character takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 600_000;

/** One account's data on this device. A failing disk never stops the app. */
export interface Cache {
  /** Undefined when the value is missing or damaged. */
  read<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined>;
  /** Stores every value or none, and says which. */
  write(values: Record<string, unknown>): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Refuses the writes of work that is still under way. */
  close(): void;
  /** Removes the account's values of every format version. */
  wipe(): Promise<void>;
}

export function createCache(storage: DeviceStorage, userId: string): Cache {
  const accountPrefix = `cache/${userId}/`;
  const root = `${accountPrefix}v${FORMAT}/`;
  let closed = false;

  return {
    read: (key, schema) =>
      storage
        .getItem(root + key)
        .then(text => (text ? schema.parse(JSON.parse(text)) : undefined))
        .catch(() => undefined),
    async write(values) {
      if (closed) {
        return false;
      }
      const entries = Object.entries(values).map(([key, value]) => [
        root + key,
        JSON.stringify(value),
      ]);
      return storage.setMany(Object.fromEntries(entries)).then(
        () => true,
        () => false,
      );
    },
    remove: keys =>
      storage.removeMany(keys.map(key => root + key)).catch(() => undefined),
    async keys(prefix) {
      const keys = await storage.getAllKeys().catch(() => []);
      return keys
        .filter(key => key.startsWith(root + prefix))
        .map(key => key.slice(root.length));
    },
    close() {
      closed = true;
    },
    async wipe() {
      const keys = await storage.getAllKeys().catch(() => []);
      await storage
        .removeMany(keys.filter(key => key.startsWith(accountPrefix)))
        .catch(() => undefined);
    },
  };
}

/** The leading items that fit in one cached value. */
export function thoseThatFit<Item>(items: Item[]): Item[] {
  let length = 0;
  const overflow = items.findIndex(item => {
    length += JSON.stringify(item).length;
    return length > MAX_VALUE_LENGTH;
  });
  return overflow === -1 ? items : items.slice(0, overflow);
}
