import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { createHttpClient, isConnectionReset } from '../http/httpClient';
import { readText } from '../http/responseBody';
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
const MAX_ERROR_BYTES = 64 * 1024;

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

function parseDelta(data: string): ChatDelta {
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
): Promise<AsyncIterable<Buffer>> {
  const endpoint = new URL(`${url.replace(/\/$/, '')}/chat/completions`);
  const response = await sendRequest(endpoint, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify(body),
    signal,
  }).catch(error => {
    throw new ModelFailure(
      isConnectionReset(error) ? 'interrupted' : 'unreachable',
    );
  });
  const { status, headers } = response;
  if (
    status === 200 &&
    headers['content-type']?.includes('text/event-stream')
  ) {
    return response.body;
  }
  throw new ModelFailure(
    causeOf(status, await readText(response.body, MAX_ERROR_BYTES)),
  );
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
    for await (const chunk of await openEventStream(server, body, signal)) {
      parser.feed(decoder.decode(chunk, { stream: true }));
      for (const data of events.splice(0)) {
        signal.throwIfAborted();
        if (data !== '' && data !== '[DONE]') {
          yield parseDelta(data);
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
