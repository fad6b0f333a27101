import {
  auditEntrySchema,
  GENESIS_CHECKPOINT,
  isValidSuccessor,
  pageSchema,
  type AuditCheckpoint,
  type AuditEntry,
} from '@binnacle/protocol';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { HttpClient } from '../api/http';
import type { Cache } from './cache';

const CACHE_KEY = 'auditCheckpoint';
const PAGE_SIZE = 500;

const checkpointSchema = auditEntrySchema.pick({ seq: true, hash: true });
const auditPageSchema = pageSchema(auditEntrySchema);

function computeSha256Hex(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

async function fetchEntries(
  http: HttpClient,
  query: { order: 'asc' | 'desc'; cursor?: number; limit: number },
): Promise<AuditEntry[]> {
  return (await http.get('/audit', auditPageSchema, { query })).items;
}

/** Recomputes the entries after `checkpoint`. Returns the first invalid `seq` up to `head`. */
async function findInvalidSeq(
  http: HttpClient,
  checkpoint: AuditCheckpoint,
  head: AuditCheckpoint,
): Promise<number | undefined> {
  let previous = checkpoint;
  while (previous.seq < head.seq) {
    const limit = Math.min(PAGE_SIZE, head.seq - previous.seq);
    const entries = await fetchEntries(http, {
      order: 'asc',
      cursor: previous.seq,
      limit,
    });
    if (entries.length === 0) {
      return previous.seq + 1;
    }
    for (const entry of entries) {
      if (!isValidSuccessor(previous, entry, computeSha256Hex)) {
        return previous.seq + 1;
      }
      previous = entry;
    }
  }
  return previous.hash === head.hash ? undefined : head.seq;
}

/**
 * Checks on the device that the server's log continues from the stored checkpoint,
 * and advances the checkpoint if it does. Otherwise returns the `seq` at which the
 * log diverges. Only this check can detect a truncated or fully rewritten log.
 */
export async function advanceAuditCheckpoint(
  http: HttpClient,
  cache: Cache,
): Promise<number | undefined> {
  // Read before the head is fetched, or a concurrent call could advance it past that head.
  const checkpoint = await cache.read(CACHE_KEY, checkpointSchema);
  const [latestEntry] = await fetchEntries(http, { order: 'desc', limit: 1 });
  const { seq, hash } = latestEntry ?? GENESIS_CHECKPOINT;
  const head = { seq, hash };
  if (checkpoint && head.seq < checkpoint.seq) {
    return head.seq + 1;
  }
  const invalidSeq =
    checkpoint && (await findInvalidSeq(http, checkpoint, head));
  if (invalidSeq === undefined) {
    await cache.write({ [CACHE_KEY]: head });
  }
  return invalidSeq;
}
