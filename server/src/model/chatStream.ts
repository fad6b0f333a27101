import { text as readText } from 'node:stream/consumers';
import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { createHttpClient } from '../http/httpClient';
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
const BROKEN_CONNECTION = /^(ECONNRESET|EPIPE)$/;

const sendRequest = createHttpClient();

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

async function openEventStream(
  { url, apiKey }: ChatServer,
  body: object,
  signal: AbortSignal,
): Promise<AsyncIterable<string>> {
  const endpoint = new URL(`${url.replace(/\/$/, '')}/chat/completions`);
  const response = await sendRequest(endpoint, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify(body),
    signal,
  }).catch(({ code = '' }: NodeJS.ErrnoException) => {
    const isBroken = BROKEN_CONNECTION.test(code);
    throw new ModelFailure(isBroken ? 'interrupted' : 'unreachable');
  });
  const { statusCode, headers } = response;
  if (
    statusCode === 200 &&
    headers['content-type']?.includes('text/event-stream')
  ) {
    return response.setEncoding('utf8');
  }
  throw new ModelFailure(causeOf(statusCode, await readText(response)));
}

/** One streamed chat completion. Leaving the loop early closes the connection. */
export async function* streamChat(
  server: ChatServer,
  body: object,
  signal: AbortSignal,
): AsyncGenerator<ChatDelta> {
  const events: string[] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(data),
    maxBufferSize: MAX_EVENT_LENGTH,
  });
  try {
    for await (const chunk of await openEventStream(server, body, signal)) {
      parser.feed(chunk);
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
