import * as z from 'zod';
import { createFairQueue } from '../fairQueue';
import { countRequestTokens } from './chatRequest';
import { createCompleter, type CompletionOptions } from './completion';
import { failedFor, ModelFailure, type Cause } from './failures';
import type { ModelClient, ModelRequest } from './model';
import { clipToTokens } from './tokens';

export interface ModelOptions extends CompletionOptions {
  /** The window, in tokens, that a prompt and its reply share. */
  context: number;
  concurrency: number;
}

/** Kept free, so that a second try can say what was wrong with the first. */
const CORRECTION_TOKENS = 100;
/** The most that a reply may overrun by, once reasoning or a cut shows the need. */
const OVERRUN_TOKENS = 4096;

const WORTH_A_SECOND_TRY: Cause[] = [
  'wrong_shape',
  'empty',
  'cut_off',
  'interrupted',
  'failed',
];

export function createModelClient(options: ModelOptions): ModelClient {
  const completer = createCompleter(options);
  const inTurn = createFairQueue(options.concurrency);

  function spare(request: ModelRequest<unknown>): number {
    return options.context - countRequestTokens(request);
  }

  function withOverrun<Reply>(
    request: ModelRequest<Reply>,
  ): ModelRequest<Reply> {
    const overrun = Math.min(spare(request), OVERRUN_TOKENS);
    return { ...request, maxTokens: request.maxTokens + overrun };
  }

  function corrected<Reply>(
    request: ModelRequest<Reply>,
    correction?: string,
  ): ModelRequest<Reply> {
    const note = correction
      ? `\n\nYour last reply was rejected. ${correction}`
      : '';
    const limit = Math.min(spare(request), CORRECTION_TOKENS);
    return { ...request, input: request.input + clipToTokens(note, limit) };
  }

  async function askOnce<Reply>(
    request: ModelRequest<Reply>,
    signal: AbortSignal,
    wasCutOff: boolean = false,
  ): Promise<Reply> {
    const sent =
      wasCutOff || completer.reasons() ? withOverrun(request) : request;
    const reply = request.schema.safeParse(
      await completer.complete(sent, signal),
    );
    if (!reply.success) {
      throw new ModelFailure('wrong_shape', z.prettifyError(reply.error));
    }
    return reply.data;
  }

  async function askTwice<Reply>(
    request: ModelRequest<Reply>,
    signal: AbortSignal,
  ): Promise<Reply> {
    try {
      return await askOnce(request, signal);
    } catch (error) {
      if (!failedFor(error, ...WORTH_A_SECOND_TRY)) {
        throw error;
      }
      return askOnce(
        corrected(request, error.correction),
        signal,
        error.reason === 'cut_off',
      );
    }
  }

  return {
    for: (userId, signal) => ({
      contextTokens: options.context,
      concurrency: options.concurrency,
      room: request => spare(request) - CORRECTION_TOKENS,
      async ask(request) {
        // Ollama would cut the prompt short and say nothing.
        if (spare(request) < 0) {
          throw new ModelFailure('too_long');
        }
        return inTurn(userId, signal, () => askTwice(request, signal));
      },
    }),
  };
}
