import { Problem } from '../problem';

const MESSAGES = {
  unreachable:
    "The model server can't be reached. Check that it is running, and that MODEL_URL points to it.",
  wrong_address:
    "MODEL_URL doesn't lead to a chat completions server. It should end in /v1.",
  unauthorised: 'The model server refused the key. Check MODEL_API_KEY.',
  unknown:
    "The model server doesn't have that model. Check MODEL_NAME, and that the model is downloaded.",
  busy: 'The model server is busy, or still loading its model. Try again in a moment.',
  silent: "The model didn't start answering in time. It may still be loading.",
  stalled: 'The model stalled part of the way through its reply.',
  interrupted: 'The model server broke off its reply. Its log may say why.',
  failed: 'The model server reported an error. Its log may say why.',
  refused: 'The model server refused the request. Its log may say why.',
  out_of_memory:
    'The model server ran out of memory. Try a smaller model or a smaller window.',
  window_mismatch:
    "The model server's window is smaller than Binnacle was told. Enlarge it, or lower MODEL_CONTEXT or MODEL_CONCURRENCY.",
  too_long:
    "That is more than the model can read at once. Shorten it, or raise the model's window and MODEL_CONTEXT.",
  cannot_see: "This model can't see images.",
  must_reason: 'The model server refused to limit how long the model reasons.',
  cut_off: "The model's reply was cut off before it was complete.",
  empty: 'The model gave an empty reply.',
  wrong_shape:
    "The model's reply wasn't in the form asked for, even on a second try.",
};

export type Cause = keyof typeof MESSAGES;

/** Its code is the cause after `model_`, such as `model_cannot_see`. */
export class ModelFailure extends Problem {
  constructor(
    readonly reason: Cause,
    /** What to tell the model, when it could do better on a second try. */
    readonly correction?: string,
  ) {
    super(`model_${reason}`, MESSAGES[reason], 502);
  }
}

export function failedFor(
  error: unknown,
  ...causes: Cause[]
): error is ModelFailure {
  return error instanceof ModelFailure && causes.includes(error.reason);
}

/** The servers agree on neither statuses nor codes, so their wording decides. */
const WORDINGS: [RegExp, Cause][] = [
  [/\bmodel\b.{0,200}(not found|does not exist)/i, 'unknown'],
  [/context[ _](size|length)/i, 'window_mismatch'],
  [/mmproj|multi-?modal|image input|\bvision\b/i, 'cannot_see'],
  [/reasoning[ _]?effort/i, 'must_reason'],
  [/out of memory|more system memory/i, 'out_of_memory'],
];

/** The server's own words are never passed on: they may quote the prompt or the key. */
export function causeOf(status: number, body: string): Cause {
  if (status === 401 || status === 403) {
    return 'unauthorised';
  }
  if (status === 429 || status === 503) {
    return 'busy';
  }
  const worded = WORDINGS.find(([wording]) => wording.test(body));
  if (worded) {
    return worded[1];
  }
  if (status < 400 || status === 404 || status === 405) {
    return 'wrong_address';
  }
  return status < 500 ? 'refused' : 'failed';
}
