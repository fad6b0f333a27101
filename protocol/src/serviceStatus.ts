import * as z from 'zod';

export const serviceNameSchema = z.enum(['model', 'search', 'weather']);
export type ServiceName = z.infer<typeof serviceNameSchema>;

export const serviceStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('available'), latencyMs: z.int() }),
  z.object({
    state: z.enum(['unavailable', 'not_configured']),
    /** User-facing text that names the cause and the setting to fix. */
    message: z.string(),
  }),
]);
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;
