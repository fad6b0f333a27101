import * as z from 'zod';

/** A revoked or deleted device wipes its cache; an expired one keeps it. */
export const signOutReasonSchema = z.enum(['expired', 'revoked', 'deleted']);
export type SignOutReason = z.infer<typeof signOutReasonSchema>;
