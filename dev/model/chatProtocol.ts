import * as z from 'zod';
import type { WireSchema } from '../../server/src/model/replyFormat';
import type { RuleRequest } from './rule';

const contentSchema = z.union([
  z.string(),
  z
    .array(z.object({ text: z.string().default('') }))
    .transform(parts => parts.map(({ text }) => text).join('')),
]);
const messageSchema = z.object({ content: contentSchema });

const bodySchema = z.object({
  messages: z.tuple([messageSchema, messageSchema]),
  response_format: z.object({
    json_schema: z.object({ name: z.string(), schema: z.custom<WireSchema>() }),
  }),
});

export function readChatRequest(body: unknown): RuleRequest {
  const { messages, response_format } = bodySchema.parse(body);
  const [system, user] = messages;
  return {
    ...response_format.json_schema,
    instructions: system.content,
    input: user.content,
  };
}

export const EVENT_STREAM = { 'content-type': 'text/event-stream' };
export const DONE_EVENT = 'data: [DONE]\n\n';

export function dataEvent(data: object): string {
  return `data: ${JSON.stringify(data)}\n\n`;
}

export function deltaEvent(
  delta: object,
  finish: string | null = null,
): string {
  return dataEvent({
    object: 'chat.completion.chunk',
    choices: [{ index: 0, delta, finish_reason: finish }],
  });
}

/** Four characters make a token, as in the benchmarks. */
export function tokensOf(text: string): string[] {
  return text.match(/[^]{1,4}/gu) ?? [];
}
