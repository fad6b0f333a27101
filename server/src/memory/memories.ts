import { randomUUID } from 'node:crypto';
import type { AuditEntry, Memory, NewMemory } from '@binnacle/protocol';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound, Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { memories, type MemoryRecord } from './tables';

export const MAX_MEMORY_COUNT = 1000;

/** The run that makes a change. Without one, the user made it. */
interface SourceRun {
  id: string;
  conversationId: string;
}

export function toMemory(record: MemoryRecord): Memory {
  return {
    id: record.id,
    userId: record.userId,
    text: record.text,
    sourceConversationId: record.sourceConversationId,
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
  };
}

function matchMemories(userId: string, ids?: string[]): SQL | undefined {
  return and(eq(memories.userId, userId), ids && inArray(memories.id, ids));
}

/** Newest first. Without `ids`, all of the user's memories. */
export function loadMemories(
  db: Database,
  userId: string,
  ids?: string[],
): Promise<MemoryRecord[]> {
  return db
    .select()
    .from(memories)
    .where(matchMemories(userId, ids))
    .orderBy(desc(memories.updatedAt), memories.id);
}

/** The audit entry omits the text, which must not outlive the memory. */
async function recordChange(
  scope: UserTransaction,
  action: AuditEntry['action'],
  memoryId: string,
  run?: SourceRun,
): Promise<void> {
  await markChanged(scope, 'memories', memoryId);
  await appendAudit(scope, {
    actor: run ? 'agent' : 'user',
    action,
    outcome: run ? 'allowed' : 'confirmed',
    detail: { memoryId, runId: run?.id },
  });
}

export async function createMemory(
  scope: UserTransaction,
  { text, sourceConversationId = null }: NewMemory,
  run?: SourceRun,
): Promise<MemoryRecord> {
  const { tx, userId, now } = scope;
  if ((await tx.$count(memories, matchMemories(userId))) >= MAX_MEMORY_COUNT) {
    throw new Problem(
      'memory_full',
      `Memory holds at most ${MAX_MEMORY_COUNT} facts. Delete one first.`,
      409,
    );
  }
  const record: MemoryRecord = {
    id: randomUUID(),
    userId,
    text,
    revision: randomUUID(),
    sourceConversationId,
    createdAt: now,
    updatedAt: now,
  };
  await tx.insert(memories).values(record);
  await recordChange(scope, 'memory.create', record.id, run);
  return record;
}

export async function updateMemory(
  scope: UserTransaction,
  id: string,
  text: string,
  run?: SourceRun,
): Promise<MemoryRecord> {
  const [record] = await scope.tx
    .update(memories)
    .set({
      text,
      revision: randomUUID(),
      sourceConversationId: run?.conversationId,
      updatedAt: scope.now,
    })
    .where(matchMemories(scope.userId, [id]))
    .returning();
  if (!record) {
    throw notFound('memory');
  }
  await recordChange(scope, 'memory.update', id, run);
  return record;
}

export async function deleteMemory(
  scope: UserTransaction,
  id: string,
  run?: SourceRun,
): Promise<void> {
  const { rowCount } = await scope.tx
    .delete(memories)
    .where(matchMemories(scope.userId, [id]));
  if (rowCount === 0) {
    throw notFound('memory');
  }
  await recordChange(scope, 'memory.delete', id, run);
}
