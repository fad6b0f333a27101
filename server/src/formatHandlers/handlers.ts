import { and, eq, inArray, max, type SQL } from 'drizzle-orm';
import { reprocessAttachments } from '../attachments/attachments';
import { attachments } from '../attachments/tables';
import { appendAudit, type AuditedAction } from '../audit/appendAudit';
import { computeSha256Hex } from '../audit/sha256';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound, Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { formatHandlers, type HandlerRecord } from './tables';

export const EXTEND_TOOL_ID = 'files.extend';

const isActive = eq(formatHandlers.status, 'active');

function matchHandler(userId: string, id: string): SQL | undefined {
  return and(eq(formatHandlers.userId, userId), eq(formatHandlers.id, id));
}

function matchFormat(userId: string, mimeType: string): SQL | undefined {
  return and(
    eq(formatHandlers.userId, userId),
    eq(formatHandlers.mimeType, mimeType),
  );
}

/** Audits a change to `handler` and syncs it to the user's devices. */
async function recordChange(
  scope: UserTransaction,
  { id, version, code, formatName }: HandlerRecord,
  entry: Pick<AuditedAction, 'actor' | 'action' | 'outcome'>,
): Promise<void> {
  const codeHash = computeSha256Hex(code);
  await appendAudit(scope, {
    ...entry,
    agent: 'files',
    tool: EXTEND_TOOL_ID,
    detail: { handlerId: id, version, codeHash },
    personal: { formatName },
  });
  await markChanged(scope, 'formatHandlers', id);
}

export async function findActiveHandler(
  db: Database,
  userId: string,
  mimeType: string,
): Promise<HandlerRecord | undefined> {
  const [handler] = await db
    .select()
    .from(formatHandlers)
    .where(and(matchFormat(userId, mimeType), isActive));
  return handler;
}

export async function proposeHandler(
  scope: UserTransaction,
  proposal: Pick<HandlerRecord, 'id' | 'mimeType' | 'formatName' | 'code'>,
): Promise<void> {
  const { tx, userId, now } = scope;
  const [latest] = await tx
    .select({ version: max(formatHandlers.version) })
    .from(formatHandlers)
    .where(matchFormat(userId, proposal.mimeType));
  const handler: HandlerRecord = {
    ...proposal,
    userId,
    version: (latest?.version ?? 0) + 1,
    status: 'proposed',
    createdAt: now,
  };
  await tx.insert(formatHandlers).values(handler);
  await recordChange(scope, handler, {
    actor: 'agent',
    action: 'handler.propose',
    outcome: 'allowed',
  });
}

/** Stores the user's answer. An approved handler stays inactive until its step passes the gate again. */
export async function reviewHandler(
  scope: UserTransaction,
  id: string,
  isApproved: boolean,
): Promise<void> {
  const [handler] = await scope.tx
    .update(formatHandlers)
    .set({ status: isApproved ? 'approved' : 'rejected' })
    .where(matchHandler(scope.userId, id))
    .returning();
  if (handler) {
    await recordChange(scope, handler, {
      actor: 'user',
      action: isApproved ? 'handler.approve' : 'handler.reject',
      outcome: isApproved ? 'confirmed' : 'rejected',
    });
  }
}

/** Requeues every unsupported attachment of the user whose format has an active handler. */
export function applyActiveHandlers(scope: UserTransaction): Promise<void> {
  const handledTypes = scope.tx
    .select({ mimeType: formatHandlers.mimeType })
    .from(formatHandlers)
    .where(and(eq(formatHandlers.userId, scope.userId), isActive));
  return reprocessAttachments(
    scope,
    and(
      eq(attachments.state, 'unsupported'),
      inArray(attachments.mimeType, handledTypes),
    ),
  );
}

/** Makes the approved handler `id` the only active one for its format. */
export async function activateHandler(
  scope: UserTransaction,
  id: string,
): Promise<void> {
  const { tx, userId } = scope;
  const [handler] = await tx
    .select()
    .from(formatHandlers)
    .where(matchHandler(userId, id));
  if (handler?.status !== 'approved') {
    throw new Problem(
      'handler_removed',
      'The handler was removed before it could be used.',
    );
  }
  const previous = await findActiveHandler(tx, userId, handler.mimeType);
  if (previous) {
    await removeHandler(scope, previous.id);
  }
  await tx
    .update(formatHandlers)
    .set({ status: 'active' })
    .where(matchHandler(userId, id));
  await markChanged(scope, 'formatHandlers', id);
  await applyActiveHandlers(scope);
}

export async function removeHandler(
  scope: UserTransaction,
  id: string,
): Promise<void> {
  const [handler] = await scope.tx
    .delete(formatHandlers)
    .where(matchHandler(scope.userId, id))
    .returning();
  if (!handler) {
    throw notFound('handler');
  }
  await recordChange(scope, handler, {
    actor: 'user',
    action: 'handler.remove',
    outcome: 'confirmed',
  });
}
