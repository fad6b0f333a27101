import type { Model, ModelRequest } from '../model/model';
import { clipToTokens, countTokens } from '../model/tokens';
import type { Passage } from './passages';
import type { Sentence } from './sentences';
import type { Source } from './source';

/** Passages as the model sees them. It can cite nothing else. */
export interface Excerpt {
  text: string;
  /** A sentence's id is its place here, counting from 1. */
  sentences: Sentence[];
}

/** What "[123] " and the gap after a sentence cost. */
const ID_TOKENS = 7;
const TITLE_TOKENS = 40;
/** Past this, a small model only gets slower and less exact. */
const MAX_EXCERPT_TOKENS = 12_000;

/** How many tokens of excerpt a request has room for. */
export function roomFor(request: ModelRequest<unknown>, model: Model): number {
  return Math.min(model.room(request), MAX_EXCERPT_TOKENS);
}

function headerOf({ title, source, publishedAt }: Source): string {
  const origin = [
    clipToTokens(source, TITLE_TOKENS),
    publishedAt?.slice(0, 10),
  ];
  const header = `${clipToTokens(title, TITLE_TOKENS)} (${origin.filter(Boolean).join(', ')})`;
  return `\n# ${header.replace(/\s+/g, ' ')}\n`;
}

function headingOf({ sentences: [{ heading, text }] }: Passage): string {
  return heading && heading !== text ? `## ${heading}\n` : '';
}

/** What a passage adds to an excerpt that holds `others`. */
function costOf(passage: Passage, others: Passage[]): number {
  const isFirst = !others.some(({ source }) => source === passage.source);
  const lead = (isFirst ? headerOf(passage.source) : '') + headingOf(passage);
  return passage.sentences.reduce(
    (sum, { text }) => sum + countTokens(text) + ID_TOKENS,
    countTokens(lead),
  );
}

/** As many of the best passages as fit in `tokens`. */
export function fitPassages(ranked: Passage[], tokens: number): Passage[] {
  const [first = []] = windowsOf(ranked, tokens);
  return first;
}

/** Deals passages, in order, into groups that each fit in `tokens`. */
export function* windowsOf(
  passages: Passage[],
  tokens: number,
): Generator<Passage[]> {
  let group: Passage[] = [];
  let used = 0;
  for (const passage of passages) {
    used += costOf(passage, group);
    if (used > tokens && group.length > 0) {
      yield group;
      group = [];
      used = costOf(passage, group);
    }
    group.push(passage);
  }
  if (group.length > 0) {
    yield group;
  }
}

const ID_MARK = / ?\[\^?\d+(?:, ?\d+)*\]/g;

/** Returns the numbers in marks such as [3] and [3, 7]. */
export function extractIds(text: string): number[] {
  return text.match(ID_MARK)?.join().match(/\d+/g)?.map(Number) ?? [];
}

/** A source's own footnote marks would pass for ids. */
export function withoutIds(text: string): string {
  return text.replace(ID_MARK, '');
}

export function numbered(text: string, id: number): string {
  return `[${id}] ${withoutIds(text)}\n`;
}

export function excerptOf(passages: Passage[]): Excerpt {
  const sentences: Sentence[] = [];
  let text = '';
  for (const passage of passages.toSorted((a, b) => a.position - b.position)) {
    const last = sentences.at(-1);
    const isNewSource = last?.source !== passage.source;
    const isNewSection =
      isNewSource || last.heading !== passage.sentences[0].heading;
    text += isNewSource ? headerOf(passage.source) : '';
    text += isNewSection ? headingOf(passage) : '';
    for (const sentence of passage.sentences) {
      text += numbered(sentence.text, sentences.push(sentence));
    }
  }
  return { text, sentences };
}

/** What the ids point at. An id that the model made up points at nothing. */
export function pointedAt<Item>(items: Item[], ids: number[]): Item[] {
  return [...new Set(ids)].flatMap(id => items[id - 1] ?? []);
}
