import type { TaskRegistry } from '../isolation/messages';

export const auditTasks = {
  verifyAuditBatch: async () =>
    (await import('./verifyAuditBatch')).verifyAuditBatch,
} satisfies TaskRegistry;
