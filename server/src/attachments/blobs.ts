import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { attachmentChunks } from './tables';

const CHUNK_BYTES = 2 ** 20;

export type BlobName = 'original' | 'text' | 'image' | `table/${number}`;

export interface BlobKey {
  userId: string;
  attachmentId: string;
  blobName: BlobName;
}

/** One statement per chunk bounds the size of each PostgreSQL message. */
export async function writeBlob(
  db: Database,
  key: BlobKey,
  content: Uint8Array,
): Promise<void> {
  const buffer = Buffer.from(
    content.buffer,
    content.byteOffset,
    content.length,
  );
  for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
    await db.insert(attachmentChunks).values({
      ...key,
      chunkIndex: offset / CHUNK_BYTES,
      bytes: buffer.subarray(offset, offset + CHUNK_BYTES),
    });
  }
}

/** Returns an empty buffer when no blob has this key. */
export async function readBlob(db: Database, key: BlobKey): Promise<Buffer> {
  const chunks = await db
    .select({ bytes: attachmentChunks.bytes })
    .from(attachmentChunks)
    .where(
      and(
        eq(attachmentChunks.userId, key.userId),
        eq(attachmentChunks.attachmentId, key.attachmentId),
        eq(attachmentChunks.blobName, key.blobName),
      ),
    )
    .orderBy(attachmentChunks.chunkIndex);
  return Buffer.concat(chunks.map(({ bytes }) => bytes));
}
