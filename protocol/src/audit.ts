import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './common';
import { agentSchema } from './permissions';

export const auditOutcomeSchema = z.enum([
  'allowed',
  'denied',
  'confirmed',
  'rejected',
  'error',
]);

const factsSchema = z.record(z.string(), z.unknown());
export type AuditFacts = z.infer<typeof factsSchema>;

export const auditEntrySchema = z.object({
  seq: z.int(),
  userId: idSchema,
  at: instantSchema,
  actor: z.enum(['user', 'agent', 'scheduler']),
  agent: agentSchema.nullable(),
  tool: z.string().nullable(),
  action: z.string(),
  outcome: auditOutcomeSchema,
  detail: factsSchema,
  /** Queries, paths and names. They are kept apart so that they can be deleted. */
  personal: factsSchema.nullable(),
  prevHash: z.string(),
  hash: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** PostgreSQL cannot parse the ISO form of any other UTC year. */
export const auditRangeBoundSchema = instantSchema.refine(instant => {
  const year = new Date(instant).getUTCFullYear();
  return year >= 1 && year <= 9999;
}, 'Use a year from 1 to 9999.');

export const auditFilterSchema = z
  .object({
    agent: agentSchema,
    tool: textSchema(64),
    outcome: auditOutcomeSchema,
    from: auditRangeBoundSchema,
    to: auditRangeBoundSchema,
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditVerificationSchema = z.object({
  intact: z.boolean(),
  /** The `seq` of the first entry that is changed, reordered or missing. */
  brokenAt: z.int().optional(),
});
export type AuditVerification = z.infer<typeof auditVerificationSchema>;
