import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyPluginAsync } from 'fastify';
import {
  deltaEvent,
  DONE_EVENT,
  EVENT_STREAM,
  readChatRequest,
  tokensOf,
} from './chatProtocol';
import { modelRules } from './rules';

/** Fixed costs, for benchmarks. Without them a reply is immediate. */
export interface ModelCosts {
  firstTokenMs?: number;
  tokensPerSecond?: number;
}

async function* pacedEvents(
  text: string,
  { firstTokenMs = 0, tokensPerSecond = Infinity }: ModelCosts,
): AsyncGenerator<string> {
  const start = performance.now() + firstTokenMs;
  const pieces = tokensPerSecond === Infinity ? [text] : tokensOf(text);
  for (const [index, content] of pieces.entries()) {
    // Timed from the start, so that late timers don't add up.
    const wait = start + (index * 1000) / tokensPerSecond - performance.now();
    if (wait > 0) {
      await sleep(wait);
    }
    yield deltaEvent({ content });
  }
  yield deltaEvent({}, 'stop') + DONE_EVENT;
}

/** A chat completions server that answers by rule. */
export const modelStandIn: FastifyPluginAsync<ModelCosts> = async (
  api,
  costs,
) => {
  api.post(
    '/chat/completions',
    { bodyLimit: 50_000_000 },
    async ({ body }, reply) => {
      const request = readChatRequest(body);
      if (request.name === 'image') {
        // The reply of llama.cpp for a model without vision.
        const error = { message: 'image input is not supported' };
        return reply.code(400).send({ error });
      }
      const rule = modelRules[request.name];
      if (!rule) {
        return reply
          .code(400)
          .send({ error: { message: `No rule fills "${request.name}".` } });
      }
      const events = pacedEvents(JSON.stringify(await rule(request)), costs);
      return reply.headers(EVENT_STREAM).send(Readable.from(events));
    },
  );
};
