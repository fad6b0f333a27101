import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { causeOf, ModelFailure } from './failures';

export interface ChatServer {
  /** The base address, ending in /v1. */
  url: string;
  apiKey?: string;
}

export interface ChatDelta {
  content: string;
  reasoning: string;
  finish?: string;
}

const MAX_EVENT_LENGTH = 1_000_000;
const BROKEN_CONNECTION = /^(ECONNRESET|EPIPE|UND_ERR_SOCKET)$/;

const text = z.string().nullish();
const eventSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z
          .object({ content: text, reasoning: text, reasoning_content: text })
          .nullish(),
        finish_reason: text,
      }),
    )
    .nullish(),
});

function deltaOf(data: string): ChatDelta {
  const { error, choices } = eventSchema.parse(JSON.parse(data));
  if (error) {
    throw new ModelFailure(causeOf(500, data));
  }
  const { delta, finish_reason } = choices?.[0] ?? {};
  return {
    content: delta?.content ?? '',
    reasoning: delta?.reasoning ?? delta?.reasoning_content ?? '',
    finish: finish_reason ?? undefined,
  };
}

async function post(
  { url, apiKey }: ChatServer,
  body: object,
  signal: AbortSignal,
): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(`${url.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal,
  }).catch((error: { cause?: { code?: string } }) => {
    const broken = BROKEN_CONNECTION.test(error.cause?.code ?? '');
    throw new ModelFailure(broken ? 'interrupted' : 'unreachable');
  });
  const streams = response.headers
    .get('content-type')
    ?.includes('text/event-stream');
  if (response.ok && streams && response.body) {
    return response.body;
  }
  throw new ModelFailure(causeOf(response.status, await response.text()));
}

/** One streamed chat completion. Leaving the loop early closes the connection. */
export async function* streamChat(
  server: ChatServer,
  body: object,
  signal: AbortSignal,
): AsyncGenerator<ChatDelta> {
  const events: string[] = [];
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ data }) => events.push(data),
    maxBufferSize: MAX_EVENT_LENGTH,
  });
  try {
    for await (const bytes of await post(server, body, signal)) {
      parser.feed(decoder.decode(bytes, { stream: true }));
      for (const data of events.splice(0)) {
        signal.throwIfAborted();
        if (data !== '' && data !== '[DONE]') {
          yield deltaOf(data);
        }
      }
    }
  } catch (error) {
    signal.throwIfAborted();
    throw error instanceof ModelFailure
      ? error
      : new ModelFailure('interrupted');
  }
}
