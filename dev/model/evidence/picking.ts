import type {
  CardReply,
  ClaimReply,
} from '../../../server/src/evidence/replies';
import { termsOf } from '../../../server/src/evidence/text/terms';
import type { Brief, Line } from './brief';

const LEANS_ON_PREVIOUS =
  /^(?:It|Its|That|This|These|They|Their|He|She|Each|But|So|Both)\b/;

function isSentence({ text }: Line): boolean {
  return /\p{STerm}\W?$/u.test(text) && !text.includes(' | ');
}

function bestFirst(lines: Line[], score: (line: Line) => number): Line[] {
  const sentences = lines.filter(isSentence);
  return (sentences.length > 0 ? sentences : lines)
    .map(line => {
      const weight =
        (line.opens ? 1.6 : 1) * (LEANS_ON_PREVIOUS.test(line.text) ? 0.3 : 1);
      return { line, score: score(line) * weight };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ line }) => line);
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function linesWith(term: string, lines: Line[]): number {
  return lines.filter(({ terms }) => terms.has(term)).length;
}

/** By the topic's words, the rarer the weightier, in a line and in its source's title. */
export function byRelevance({ lines, topic }: Brief): Line[] {
  const weights = [
    ...new Set(termsOf(topic.replace(/\bnews\b/gi, ''), 'en')),
  ].map(term => ({
    term,
    weight: Math.log(1 + lines.length / (1 + linesWith(term, lines))),
  }));
  const match = (terms: Set<string>): number =>
    sum(weights.map(({ term, weight }) => (terms.has(term) ? weight : 0)));
  return bestFirst(
    lines,
    ({ terms, title, text }) =>
      (1 + match(terms) + match(new Set(termsOf(title, 'en')))) *
      (/\d/.test(text) ? 1.15 : 1),
  );
}

/** By how much a line shares with the rest of its text. One with a figure counts for more. */
export function byImportance({ lines }: Brief): Line[] {
  return bestFirst(lines, ({ terms, text }) => {
    const shared = sum(
      [...terms].map(term => Math.log(1 + linesWith(term, lines))),
    );
    return (shared / Math.sqrt(terms.size + 4)) * (/\d/.test(text) ? 1.3 : 1);
  });
}

export function claimOf({ id, text }: Line): ClaimReply {
  return { ids: [id], text };
}

/** The best lines of one source, in the source's order and under its title. */
export function cardFrom(ranked: Line[], count: number): CardReply {
  const lines = ranked
    .filter(({ group }) => group === ranked[0]?.group)
    .slice(0, count);
  return {
    title: lines[0]?.title ?? '',
    claims: lines.sort((a, b) => a.id - b.id).map(claimOf),
  };
}
