import type { Source } from './source';
import { guessLanguage } from './text/language';

/** A sentence that a claim can rest on, with what a reader needs to understand it. */
export interface Quote {
  text: string;
  language: string;
  /** The title and headings above it. */
  headings?: string[];
  /** The sentence before it, which may name its "it" or "she". */
  previous?: string;
  publishedAt?: string | null;
}

export interface Sentence extends Quote {
  source: Source;
  page?: number;
  /** The heading of its section, or the first row of its table. */
  heading?: string;
  /** Equal for the sentences of one paragraph. */
  line: number;
}

const MAX_LENGTH = 600;
const MAX_HEADING_LENGTH = 80;

const BREAK =
  / (?<=\p{STerm}["'”’»)\]]{0,2} )(?!\p{Ll})|(?<=[。！？])(?![」』”）])/u;
const ABBREVIATION =
  /(?:(?:^|[\s.(])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|Mt|Jr|Sr|Gen|Gov|Sen|Rep|Rev|Lt|Col|Capt|Sgt|vs?|c|ca|approx|e\.g|i\.e|bzw|Mio|Mrd|z))\.$/u;
const BEFORE_NUMBER =
  /\b(?:No|Nr|Fig|pp?|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.$/;
const DOTTED_ORDINALS = new Set(['de', 'da', 'nb', 'no', 'fi', 'cs', 'hu']);
const ENDED = /[\p{STerm}]["'”’»)\]」]*$/u;
const PIECE = new RegExp(`.{1,${MAX_LENGTH}}(?= |$)|.{${MAX_LENGTH}}`, 'gu');

function continues(start: string, next: string, language: string): boolean {
  const end = start.slice(-12);
  return (
    ABBREVIATION.test(end) ||
    (BEFORE_NUMBER.test(end) && /^\d/.test(next)) ||
    (DOTTED_ORDINALS.has(language) ? /(^| )\d\d?\.$/ : /^\d\d?\.$/).test(end)
  );
}

/** Text that runs on without a full stop is cut into quotable lengths. */
function splitSentences(line: string, language: string): string[] {
  const sentences: string[] = [];
  for (const piece of line.split(BREAK)) {
    const last = sentences.at(-1) ?? '';
    const joins = last.length < MAX_LENGTH && continues(last, piece, language);
    sentences.push(joins ? `${sentences.pop()} ${piece}` : piece);
  }
  return sentences
    .flatMap(text =>
      text.length > MAX_LENGTH ? (text.match(PIECE) ?? []) : text,
    )
    .map(text => text.trim())
    .filter(text => /[\p{L}\p{N}]/u.test(text));
}

/** Normalises whitespace in `text`, and joins lines that were hard-wrapped in mid-sentence. */
function splitLines(text: string): string[] {
  return text
    .toWellFormed()
    .replace(/[^\S\n ]|[^\P{Cc}\n]/gu, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(/\n(?<=[^\n|]{40}[\p{L}\d,] ?\n) ?(?=\p{Ll})/gu, ' ')
    .split('\n')
    .map(line => line.trim().replace(/ {2,}/g, ' '))
    .filter(Boolean);
}

const isRow = (line: string = ''): boolean => line.includes(' | ');

function isHeading(lines: string[], index: number): boolean {
  const [line = '', next = ''] = lines.slice(index, index + 2);
  if (isRow(line)) {
    return !isRow(lines[index - 1]) && isRow(next);
  }
  return (
    line.length <= MAX_HEADING_LENGTH &&
    !ENDED.test(line) &&
    (line.endsWith(':') || ENDED.test(next) || isRow(next))
  );
}

/** `expected` is the language to assume when the text doesn't show another. */
export function extractSentences(source: Source, expected: string): Sentence[] {
  const parts = source.parts.map(part => ({
    page: part.page,
    lines: splitLines(part.text),
  }));
  const longestFirst = parts
    .flatMap(({ lines }) => lines.slice(0, 100))
    .sort((a, b) => b.length - a.length);
  const language = guessLanguage(longestFirst.slice(0, 20).join(' '), expected);
  const sentences: Sentence[] = [];
  let section: string | undefined;
  for (const { page, lines } of parts) {
    let tableHeader: string | undefined;
    lines.forEach((paragraph, index) => {
      tableHeader = isRow(paragraph) ? tableHeader : undefined;
      const heads = isHeading(lines, index);
      section = heads && !isRow(paragraph) ? paragraph : section;
      tableHeader = heads && isRow(paragraph) ? paragraph : tableHeader;
      const line = sentences.length;
      const headings = [source.title, source.source, section, tableHeader]
        .filter(text => text !== undefined)
        .map(text => text.slice(0, MAX_LENGTH));
      const texts =
        isRow(paragraph) && paragraph.length <= MAX_LENGTH
          ? [paragraph]
          : splitSentences(paragraph, language);
      for (const text of texts) {
        sentences.push({
          text,
          language,
          headings,
          previous: isRow(text) ? undefined : sentences.at(-1)?.text,
          publishedAt: source.publishedAt,
          source,
          page,
          heading: headings.slice(2).at(-1),
          line,
        });
      }
    });
  }
  return sentences;
}

/** Neither a heading nor a table's row, and so fit to quote on its own. */
export function isProse({ text, heading }: Sentence): boolean {
  return text !== heading && !isRow(text);
}
