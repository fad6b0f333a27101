import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with requests and replies typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Caller {
  userId: string;
  deviceId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that isn't public. */
    caller: Caller;
  }

  interface FastifyContextConfig {
    /** Routes need a signed-in caller unless they say otherwise. */
    public?: boolean;
    /** Routes reject an account that awaits deletion unless this is set. */
    allowPendingDeletion?: boolean;
  }
}
