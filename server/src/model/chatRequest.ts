import { LRUCache } from 'lru-cache';
import type { ModelRequest } from './model';
import { replyFormat } from './replyFormat';
import { countTokens } from './tokens';

/** The chat template's own marks and preamble. */
const TEMPLATE_TOKENS = 80;
/** Enough for a picture of up to 896 pixels a side. */
const IMAGE_TOKENS = 1100;

/** The same few system texts are counted several times for each call. */
const systemTokenCache = new LRUCache<string, number>({
  max: 50,
  memoMethod: text => countTokens(text),
});

export type ReasoningEffort = 'none' | 'low';

function systemText({ instructions, schema }: ModelRequest<unknown>): string {
  const { shape } = replyFormat(schema);
  return `${instructions}\n\nReply with one line of JSON only, shaped like this:\n${shape}`;
}

/** Counts the context tokens that `request` needs, including its `maxTokens`. */
export function countRequestTokens(request: ModelRequest<unknown>): number {
  return (
    TEMPLATE_TOKENS +
    systemTokenCache.memo(systemText(request)) +
    countTokens(request.input) +
    IMAGE_TOKENS * (request.images?.length ?? 0) +
    request.maxTokens
  );
}

function buildResponseFormat({ name, schema }: ModelRequest<unknown>): object {
  return {
    type: 'json_schema',
    json_schema: { name, schema: replyFormat(schema).schema },
  };
}

/** Counts the characters of the messages and the `response_format` of `request`. */
export function countPromptCharacters(request: ModelRequest<unknown>): number {
  const formatJson = JSON.stringify(buildResponseFormat(request));
  return systemText(request).length + request.input.length + formatJson.length;
}

/** Plain text wherever possible, because Ollama makes a message of each part. */
function userContent({
  input,
  images = [],
}: ModelRequest<unknown>): string | object[] {
  const pictures = images.map(url => ({
    type: 'image_url',
    image_url: { url },
  }));
  return pictures.length > 0
    ? [...pictures, { type: 'text', text: input }]
    : input;
}

export function chatRequest(
  request: ModelRequest<unknown>,
  model: string,
  effort: ReasoningEffort,
): object {
  return {
    model,
    messages: [
      { role: 'system', content: systemText(request) },
      { role: 'user', content: userContent(request) },
    ],
    response_format: buildResponseFormat(request),
    stream: true,
    max_tokens: request.maxTokens,
    temperature: 0.2,
    reasoning_effort: effort,
    chat_template_kwargs: { enable_thinking: false },
  };
}
