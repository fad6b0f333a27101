import { dataEvent, deltaEvent, DONE_EVENT } from '../dev/model/chatProtocol';

export type ServerKind = 'ollama' | 'llama.cpp' | 'vllm';

export type Refusal =
  | 'unknown model'
  | 'wrong key'
  | 'busy'
  | 'overflow'
  | 'no images'
  | 'reasoning effort';

export interface ErrorReply {
  status: number;
  body: unknown;
}

/** Where the three servers differ on the wire. */
interface Dialect {
  /** What comes before the first token. */
  opening: string;
  /** What comes beside each token. */
  everyDelta: object;
  reasoningField: string;
  /** How a reply ends when generating it fails. */
  breakdown: string;
  refusals: Partial<Record<Refusal, ErrorReply>>;
}

function refusal(
  status: number,
  message: string,
  type: string,
  code: number | null = status,
): ErrorReply {
  return { status, body: { error: { message, type, param: null, code } } };
}

const errorEvent = dataEvent({
  error: { code: 500, message: 'Generation failed', type: 'server_error' },
});

export const DIALECTS: Record<ServerKind, Dialect> = {
  ollama: {
    opening: '',
    everyDelta: { role: 'assistant', content: '' },
    reasoningField: 'reasoning',
    breakdown: deltaEvent({ role: 'assistant', content: '' }),
    refusals: {
      'unknown model': refusal(
        404,
        "model 'absent' not found",
        'not_found_error',
        null,
      ),
      busy: refusal(503, 'server busy, please try again', 'api_error', null),
      'no images': refusal(
        500,
        'this model is missing data required for image input',
        'api_error',
        null,
      ),
    },
  },
  'llama.cpp': {
    opening: `:\n\n${deltaEvent({ role: 'assistant', content: null })}`,
    everyDelta: {},
    reasoningField: 'reasoning_content',
    breakdown: errorEvent,
    refusals: {
      'wrong key': refusal(401, 'Invalid API Key', 'authentication_error'),
      busy: refusal(503, 'Loading model', 'unavailable_error'),
      overflow: refusal(
        400,
        'request exceeds the available context size',
        'exceed_context_size_error',
      ),
      'no images': refusal(
        500,
        'image input is not supported: provide the mmproj',
        'server_error',
      ),
    },
  },
  vllm: {
    opening: deltaEvent({ role: 'assistant', content: '' }),
    everyDelta: {},
    reasoningField: 'reasoning',
    breakdown: errorEvent + DONE_EVENT,
    refusals: {
      'unknown model': refusal(
        404,
        'The model `absent` does not exist.',
        'NotFoundError',
      ),
      'wrong key': { status: 401, body: { error: 'Unauthorized' } },
      overflow: refusal(
        400,
        "This model's maximum context length is 2048 tokens.",
        'BadRequestError',
      ),
      'no images': refusal(
        400,
        'small is not a multimodal model',
        'BadRequestError',
      ),
      'reasoning effort': refusal(
        400,
        "reasoning_effort='none' is not supported",
        'BadRequestError',
      ),
    },
  },
};
