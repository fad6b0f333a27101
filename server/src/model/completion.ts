import pRetry from 'p-retry';
import { chatRequest, type ReasoningEffort } from './chatRequest';
import { streamChat, type ChatServer } from './chatStream';
import { failedFor, ModelFailure, type Cause } from './failures';
import type { ModelRequest } from './model';
import { createReplyReader, type ReplyReader } from './replyReader';

export interface Timeouts {
  /** For the first token, while the model loads and reads the prompt. */
  startMs: number;
  /** Between tokens. */
  stallMs: number;
  /** Before asking a busy server again. */
  retryDelayMs: number;
}

const DEFAULT_TIMEOUTS: Timeouts = {
  startMs: 280_000,
  stallMs: 60_000,
  retryDelayMs: 1000,
};

/** Far beyond any real text, so only a server that ignores `max_tokens` reaches it. */
const MAX_CHARACTERS_PER_TOKEN = 50;

export interface CompletionOptions extends ChatServer {
  name: string;
  timeouts?: Partial<Timeouts>;
}

export interface Completer {
  /** The JSON object in one reply, not yet validated. */
  complete(
    request: ModelRequest<unknown>,
    signal: AbortSignal,
  ): Promise<unknown>;
  /** Whether the model has reasoned although it was asked not to. */
  reasons(): boolean;
}

function extractObject(reader: ReplyReader, finish?: string): unknown {
  // An object that has closed is complete, however the padding after it ended.
  const object =
    reader.streamed() ?? (finish === 'stop' ? reader.embedded() : undefined);
  if (object) {
    return object;
  }
  if (finish === 'length') {
    throw new ModelFailure('cut_off', 'It was too long. Be briefer.');
  }
  if (finish !== 'stop') {
    throw new ModelFailure('interrupted');
  }
  throw new ModelFailure(
    reader.hasAnswer() ? 'wrong_shape' : 'empty',
    'It was not a valid JSON object.',
  );
}

export function createCompleter(options: CompletionOptions): Completer {
  const { startMs, stallMs, retryDelayMs } = {
    ...DEFAULT_TIMEOUTS,
    ...options.timeouts,
  };
  let effort: ReasoningEffort = 'none';
  let reasons = false;

  async function streamReply(
    request: ModelRequest<unknown>,
    signal: AbortSignal,
    firstTokenDeadline: number,
  ): Promise<unknown> {
    const controller = new AbortController();
    const abortStream = (cause: Cause): void =>
      controller.abort(new ModelFailure(cause));
    const reader = createReplyReader(request.onValue);
    const deltas = streamChat(
      options,
      chatRequest(request, options.name, effort),
      AbortSignal.any([signal, controller.signal]),
    );
    let timer = setTimeout(
      abortStream,
      Math.max(
        firstTokenDeadline - performance.now(),
        Math.min(startMs, stallMs),
      ),
      'silent',
    );
    let remainingLength = request.maxTokens * MAX_CHARACTERS_PER_TOKEN;
    let finish: string | undefined;
    try {
      for await (const delta of deltas) {
        const deltaLength = delta.content.length + delta.reasoning.length;
        if (deltaLength > 0) {
          clearTimeout(timer);
          timer = setTimeout(abortStream, stallMs, 'stalled');
        }
        reasons ||= delta.reasoning !== '' || delta.content === '<think>';
        finish ??= delta.finish;
        reader.write(delta.content);
        remainingLength -= deltaLength;
        if (remainingLength < 0) {
          return extractObject(reader, 'length');
        }
      }
      return extractObject(reader, finish);
    } finally {
      clearTimeout(timer);
    }
  }

  function complete(
    request: ModelRequest<unknown>,
    signal: AbortSignal,
  ): Promise<unknown> {
    const firstTokenDeadline = performance.now() + startMs;
    return pRetry(() => streamReply(request, signal, firstTokenDeadline), {
      shouldRetry: ({ error }) => failedFor(error, 'busy'),
      retries: Infinity,
      factor: 1,
      minTimeout: retryDelayMs,
      maxRetryTime: startMs,
      signal,
    });
  }

  return {
    reasons: () => reasons,
    complete: (request, signal) =>
      complete(request, signal).catch(error => {
        if (!failedFor(error, 'must_reason')) {
          throw error;
        }
        effort = 'low';
        return complete(request, signal);
      }),
  };
}
