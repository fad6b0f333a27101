import { DAY_MS } from '@binnacle/protocol';
import { and, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { deleteUnsentAttachments, isUnsent } from './attachments';
import { attachments } from './tables';

const UNSENT_TTL_MS = DAY_MS;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Deletes uploads that no message has carried within UNSENT_TTL_MS. */
export function createUploadCleanup(context: Context): PeriodicTask {
  return {
    name: 'unsent upload cleanup',
    everyMs: CLEANUP_INTERVAL_MS,
    async run() {
      const cutoff = new Date(context.clock.now().getTime() - UNSENT_TTL_MS);
      const isExpired = lt(attachments.createdAt, cutoff);
      const owners = await context.db
        .selectDistinct({ userId: attachments.userId })
        .from(attachments)
        .where(and(isUnsent, isExpired));
      for (const { userId } of owners) {
        await inUserTransaction(context, userId, scope =>
          deleteUnsentAttachments(scope, isExpired),
        );
      }
    },
  };
}
