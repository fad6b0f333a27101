import type * as z from 'zod';

export interface ModelRequest<Reply> {
  /** Names the schema, such as "plan". */
  name: string;
  /** The unchanging part, sent first so that model servers can cache it. */
  instructions: string;
  input: string;
  schema: z.ZodType<Reply>;
  maxTokens: number;
  /** JPEG, PNG or WebP data URIs. */
  images?: string[];
  /**
   * Hears each top-level field, and each element of a top-level array, as soon
   * as it is whole. Values are unvalidated, and a retry repeats their paths.
   */
  onValue?: (path: [field: string, index?: number], value: unknown) => void;
}

/** The language model, as one user's run sees it. It only ever fills a schema. */
export interface Model {
  /** Rejects with a Problem that names the cause. */
  ask<Reply>(request: ModelRequest<Reply>): Promise<Reply>;
  /** How many more tokens of input would still fit this request. */
  room(request: ModelRequest<unknown>): number;
  /** The size of the context window, shared by a prompt and its reply. */
  contextTokens: number;
  /** How many requests the server works on at once. */
  concurrency: number;
}

export interface ModelClient {
  /** Users take turns at the model. Aborting closes the connection. */
  for(userId: string, signal: AbortSignal): Model;
}
