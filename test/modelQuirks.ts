import {
  dataEvent,
  deltaEvent,
  DONE_EVENT,
  tokensOf,
} from '../dev/model/chatProtocol';
import {
  DIALECTS,
  type ErrorReply,
  type Refusal,
  type ServerKind,
} from './modelDialects';

/** The ways in which real model servers stray from a clean reply. */
export interface Quirks {
  /** Whose dialect to speak. The default is Ollama's. */
  server?: ServerKind;
  /** Answers with an error status, in the words of a server that has this refusal. */
  refuse?: Refusal;
  reasoning?: string;
  /** In its own field by default. With `unopened` the template wrote the opening tag. */
  reasoningAs?: 'field' | 'tags' | 'unopened' | 'unclosed';
  /** Changes the JSON text, as a server that drops the schema allows: fences, prose, nothing. */
  rewrite?: (json: string) => string;
  /** Sends the text only as far as the end of this. */
  upTo?: string;
  /**
   * `length` is a spent budget, `breakdown` a failure under status 200, `silence`
   * a close with no finish reason, `reset` a broken socket, and `stall` no end.
   */
  ending?: 'stop' | 'length' | 'breakdown' | 'silence' | 'reset' | 'stall';
}

export function refusalOf({
  server = 'ollama',
  refuse,
}: Quirks): ErrorReply | undefined {
  const dialects = [DIALECTS[server], ...Object.values(DIALECTS)];
  return (
    refuse && dialects.map(({ refusals }) => refusals[refuse]).find(Boolean)
  );
}

function contentOf(
  json: string,
  { rewrite, upTo, reasoning, reasoningAs = 'field' }: Quirks,
): string {
  const whole = rewrite?.(json) ?? json;
  const text =
    upTo === undefined
      ? whole
      : whole.slice(0, whole.indexOf(upTo) + upTo.length);
  return {
    field: text,
    tags: `<think>${reasoning}</think>\n\n${text}`,
    unopened: `${reasoning}</think>\n\n${text}`,
    unclosed: `<think>${reasoning}`,
  }[reasoningAs];
}

export function eventsOf(json: string, quirks: Quirks): string[] {
  const {
    server = 'ollama',
    reasoning = '',
    reasoningAs = 'field',
    ending = 'stop',
  } = quirks;
  const { opening, everyDelta, reasoningField, breakdown } = DIALECTS[server];
  const deltas = (field: string, text: string) =>
    tokensOf(text).map(token => deltaEvent({ ...everyDelta, [field]: token }));
  const finish =
    deltaEvent({}, ending) + dataEvent({ choices: [], usage: {} }) + DONE_EVENT;
  return [
    opening,
    ...deltas(reasoningField, reasoningAs === 'field' ? reasoning : ''),
    ...deltas('content', contentOf(json, quirks)),
    {
      stop: finish,
      length: finish,
      breakdown,
      silence: '',
      reset: '',
      stall: '',
    }[ending],
  ];
}
