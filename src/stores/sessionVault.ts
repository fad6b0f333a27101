import { signOutReasonSchema } from '@binnacle/protocol';
import * as z from 'zod';
import type { SecretName, Secrets } from '../platform/secrets';

const VERSION = 1;

const endReasonSchema = z.enum([...signOutReasonSchema.options, 'chosen']);
export type EndReason = z.infer<typeof endReasonSchema>;

/** It holds a refresh token while it lasts, and afterwards the reason why it ended. */
const savedSessionSchema = z.object({
  userId: z.string(),
  deviceId: z.string(),
  refreshToken: z.string().optional(),
  endReason: endReasonSchema.optional(),
});
export type SavedSession = z.infer<typeof savedSessionSchema>;

const accessSchema = z.object({
  token: z.string(),
  deviceId: z.string(),
  renewAt: z.number(),
});
export type Access = z.infer<typeof accessSchema>;

const attemptSchema = z.object({ state: z.string(), codeVerifier: z.string() });

interface Slot<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** What sign-in keeps on the device. */
export interface Vault {
  server: Slot<string>;
  /** Sign-ins that are waiting for the browser. */
  attempts: Slot<z.infer<typeof attemptSchema>[]>;
  session: Slot<SavedSession>;
  access: Slot<Access>;
  exclusively: Secrets['exclusively'];
}

export function createVault(secrets: Secrets): Vault {
  function slot<Value>(
    name: SecretName,
    schema: z.ZodType<Value>,
  ): Slot<Value> {
    const stored = z.object({ version: z.literal(VERSION), value: schema });
    return {
      async read() {
        const text = await secrets.get(name);
        return text
          ? stored.safeParse(JSON.parse(text)).data?.value
          : undefined;
      },
      write: value =>
        secrets.set(name, JSON.stringify({ version: VERSION, value })),
      clear: () => secrets.remove(name),
    };
  }

  return {
    server: slot('server', z.string()),
    attempts: slot('attempts', z.array(attemptSchema)),
    session: slot('session', savedSessionSchema),
    access: slot('access', accessSchema),
    exclusively: work => secrets.exclusively(work),
  };
}
