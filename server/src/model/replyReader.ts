import { Tokenizer, TokenParser } from '@streamparser/json';
import { storable } from '../db/storable';
import type { ModelRequest } from './model';

type OnValue = ModelRequest<unknown>['onValue'];

/** All that may stand before an object that is sure to be the answer. */
const PREAMBLE = /^\s*(<think>[^]*?<\/think>\s*)?(```\w*\s*)?(?=\{)/;
/** Some chat templates open the tag themselves, and a model may never close it. */
const REASONING = /^[^]*<\/think>|<think>[^]*$/g;
const OBJECT_START = /\{\s*"/g;
const MAX_CANDIDATES = 20;

interface ObjectParser {
  write(text: string): void;
  /** Set once the object has closed. */
  whole?: unknown;
}

function createObjectParser(onValue?: OnValue): ObjectParser {
  const tokenizer = new Tokenizer();
  const values = new TokenParser({ paths: ['$', '$.*', '$.*.*'] });
  const heard: Parameters<NonNullable<OnValue>>[] = [];
  const parser: ObjectParser = {
    write(text) {
      tokenizer.write(text);
      // Told afterwards, so that a listener's error isn't taken for bad JSON.
      heard.splice(0).forEach(([path, value]) => onValue?.(path, value));
    },
  };
  // Broken JSON never becomes whole, and what follows a whole object is ignored.
  tokenizer.onError = () => {};
  tokenizer.onToken = ({ token, value }) =>
    values.write({
      token,
      value: typeof value === 'string' ? storable(value) : value,
    });
  values.onValue = ({ value, key, stack }) => {
    if (stack.length === 0) {
      parser.whole = value;
    } else if (stack.length === 1) {
      heard.push([[String(key)], value]);
    } else if (typeof key === 'number') {
      heard.push([[String(stack[1]?.key), key], value]);
    }
  };
  return parser;
}

function parseObject(text: string, onValue?: OnValue): unknown {
  const parser = createObjectParser(onValue);
  parser.write(text);
  return parser.whole;
}

/** The prose from its largest object on: a smaller one is a part or an example. */
function fromLargestObject(prose: string): string {
  const [largest] = [...prose.matchAll(OBJECT_START)]
    .slice(0, MAX_CANDIDATES)
    .map(({ index }) => prose.slice(index))
    .map(text => ({
      text,
      size: JSON.stringify(parseObject(text))?.length ?? 0,
    }))
    .sort((a, b) => b.size - a.size);
  return largest?.size ? largest.text : '';
}

export interface ReplyReader {
  write(chunk: string): void;
  /** The object that the reply opened with, once it has closed. */
  streamed(): unknown;
  /** The object within a finished reply that opened with prose. */
  embedded(): unknown;
  /** Whether anything but reasoning has come. */
  hasAnswer(): boolean;
}

/**
 * Finds the JSON object in a model's reply. Values are passed on as they stream
 * only when no prose comes first, since prose may turn out to be reasoning.
 */
export function createReplyReader(onValue?: OnValue): ReplyReader {
  let text = '';
  let parser: ObjectParser | undefined;
  const answer = (): string => text.replace(REASONING, '');
  return {
    write(chunk) {
      if (parser) {
        parser.write(chunk);
        return;
      }
      text += chunk;
      const preamble = chunk.includes('{') && PREAMBLE.exec(text);
      if (preamble) {
        parser = createObjectParser(onValue);
        parser.write(text.slice(preamble[0].length));
      }
    },
    streamed: () => parser?.whole,
    embedded: () =>
      parser ? undefined : parseObject(fromLargestObject(answer()), onValue),
    hasAnswer: () => answer().trim() !== '',
  };
}
