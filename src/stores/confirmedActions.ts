import {
  DAY_MS,
  deviceActionSchema,
  deviceResultSchema,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Cache } from './cache';

const KEY_PREFIX = 'confirmedActions/';
const RETENTION_MS = DAY_MS;

const confirmedActionSchema = z.object({
  runId: z.string(),
  promptId: z.string(),
  action: deviceActionSchema,
  /** The sheet warned that a file would be replaced. */
  mayReplace: z.boolean(),
  confirmedAtMs: z.number(),
  /** Set before execution starts. An action that has a result is never executed again. */
  result: deviceResultSchema.optional(),
});
export type ConfirmedAction = z.infer<typeof confirmedActionSchema>;

export function readConfirmedAction(
  cache: Cache,
  promptId: string,
): Promise<ConfirmedAction | undefined> {
  return cache.read(KEY_PREFIX + promptId, confirmedActionSchema);
}

/** Resolves to whether `record` was stored. */
export function writeConfirmedAction(
  cache: Cache,
  record: ConfirmedAction,
): Promise<boolean> {
  return cache.write({ [KEY_PREFIX + record.promptId]: record });
}

export function removeConfirmedAction(
  cache: Cache,
  promptId: string,
): Promise<void> {
  return cache.remove([KEY_PREFIX + promptId]);
}

export async function pruneConfirmedActions(cache: Cache): Promise<void> {
  for (const key of await cache.keys(KEY_PREFIX)) {
    const record = await cache.read(key, confirmedActionSchema);
    if (!record || Date.now() - record.confirmedAtMs > RETENTION_MS) {
      await cache.remove([key]);
    }
  }
}
