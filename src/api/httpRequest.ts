import { errorReplySchema } from '@binnacle/protocol';
import type * as z from 'zod';
import { ConnectionError, ExplainedError, RefusalError } from './httpErrors';

export interface RequestOptions {
  query?: Record<string, string | number | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpRequest extends RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Sent as JSON, unless it is FormData. */
  body?: unknown;
  accessToken?: string;
}

const TIMEOUT_MS = 20_000;

function withQuery(url: string, query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${url}?${pairs.join('&')}` : url;
}

function encode({ method, body, accessToken }: HttpRequest): RequestInit {
  const headers: Record<string, string> = accessToken
    ? { authorization: `Bearer ${accessToken}` }
    : {};
  if (body === undefined || body instanceof FormData) {
    return { method, headers, body };
  }
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

/** A reply that isn't JSON came from a proxy or a captive portal, so it counts as no connection. */
async function exchange(
  url: string,
  request: HttpRequest,
): Promise<{ response: Response; json: unknown }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);
  if (request.signal?.aborted) {
    abort();
  }
  try {
    const response = await fetch(url, {
      ...encode(request),
      signal: controller.signal,
    });
    const json: unknown =
      response.status === 204 ? undefined : await response.json();
    return { response, json };
  } catch {
    throw new ConnectionError();
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

export async function sendRequest<Reply>(
  url: string,
  request: HttpRequest,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const { response, json } = await exchange(
    withQuery(url, request.query),
    request,
  );
  return parseResponse({ status: response.status, json }, schema);
}

/** Validates `json` against `schema`, or throws the server's error for a failure `status`. */
export function parseResponse<Reply>(
  { status, json }: { status: number; json: unknown },
  schema: z.ZodType<Reply>,
): Reply {
  if (status >= 300) {
    const refusal = errorReplySchema.safeParse(json).data?.error;
    throw refusal
      ? new RefusalError(status, refusal.code, refusal.message)
      : new ConnectionError();
  }
  const reply = schema.safeParse(json);
  if (!reply.success) {
    throw new ExplainedError(
      "This app can't read your server's reply. One of them may need an update.",
    );
  }
  return reply.data;
}
