import { createReadStream } from 'node:fs';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { attachmentChunks } from './tables';

const CHUNK_BYTES = 2 ** 18;

export type BlobName = 'original' | 'text' | 'image' | `table/${number}`;

export interface BlobKey {
  userId: string;
  attachmentId: string;
  blobName: BlobName;
}

function* splitChunks(content: Uint8Array): Generator<Buffer> {
  const buffer = Buffer.from(
    content.buffer,
    content.byteOffset,
    content.length,
  );
  for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
    yield buffer.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** One statement per chunk bounds the size of each PostgreSQL message. */
async function writeChunks(
  db: Database,
  key: BlobKey,
  chunks: Iterable<Buffer> | AsyncIterable<Buffer>,
): Promise<void> {
  let chunkIndex = 0;
  for await (const bytes of chunks) {
    await db.insert(attachmentChunks).values({ ...key, chunkIndex, bytes });
    chunkIndex += 1;
  }
}

export function writeBlob(
  db: Database,
  key: BlobKey,
  content: Uint8Array,
): Promise<void> {
  return writeChunks(db, key, splitChunks(content));
}

export function writeBlobFromFile(
  db: Database,
  key: BlobKey,
  path: string,
): Promise<void> {
  return writeChunks(
    db,
    key,
    createReadStream(path, { highWaterMark: CHUNK_BYTES }),
  );
}

async function selectChunks(
  db: Database,
  key: BlobKey,
  condition?: SQL,
): Promise<Buffer[]> {
  const chunks = await db
    .select({ bytes: attachmentChunks.bytes })
    .from(attachmentChunks)
    .where(
      and(
        eq(attachmentChunks.userId, key.userId),
        eq(attachmentChunks.attachmentId, key.attachmentId),
        eq(attachmentChunks.blobName, key.blobName),
        condition,
      ),
    )
    .orderBy(attachmentChunks.chunkIndex);
  return chunks.map(({ bytes }) => bytes);
}

/** Returns an empty buffer when no blob has this key. */
export async function readBlob(db: Database, key: BlobKey): Promise<Buffer> {
  return Buffer.concat(await selectChunks(db, key));
}

/** Holds one chunk of the blob in memory at a time. */
export async function* readChunks(
  db: Database,
  key: BlobKey,
): AsyncGenerator<Buffer> {
  for (let index = 0; ; index++) {
    const [chunk] = await selectChunks(
      db,
      key,
      eq(attachmentChunks.chunkIndex, index),
    );
    if (!chunk) {
      return;
    }
    yield chunk;
  }
}
