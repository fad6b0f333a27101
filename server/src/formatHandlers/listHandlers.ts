import type { FormatHandler } from '@binnacle/protocol';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { formatHandlers } from './tables';

export async function listHandlers(
  db: Database,
  userId: string,
): Promise<FormatHandler[]> {
  const records = await db
    .select()
    .from(formatHandlers)
    .where(eq(formatHandlers.userId, userId))
    .orderBy(desc(formatHandlers.createdAt));
  return records.map(record => ({
    ...record,
    createdAt: record.createdAt.toISOString(),
  }));
}
