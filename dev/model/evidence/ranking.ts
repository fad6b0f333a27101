import { sum } from 'simple-statistics';
import type { ClaimReply } from '../../../server/src/evidence/replies';
import { termsOf } from '../../../server/src/evidence/text/terms';
import { groupBy, type EvidencePrompt, type Line } from './evidencePrompt';

type LineScorer = (line: Line) => number;

/** The relevance of a line that matches no query term. */
const BASE_SCORE = 1;
/** A source is kept if its score is at least this fraction of the top score. */
const MIN_RELATIVE_SCORE = 0.4;
/** A sentence that starts or ends like this depends on the previous sentence. */
const BACK_REFERENCE =
  /^(?:It|Its|That|This|These|They|Their|He|She|Each|And|But|So|Both)\b| (?:do|does) not\.$/;

/** Words of a question, and the words with which a page states that property. */
const QUERY_EXPANSIONS: [pattern: RegExp, expansion: string][] = [
  [/\b(?:expensive|cheap\w*|dear\w*|costs?|prices?)\b/i, 'price cost'],
  [/\b(?:light(?:er|est)|heav(?:y|ier|iest)|weight)\b/i, 'weighs'],
];

function isSentence({ text }: Line): boolean {
  return /\p{STerm}\W?$/u.test(text) && !text.includes(' | ');
}

function sortByScore(lines: Line[], scoreLine: LineScorer): Line[] {
  const sentences = lines.filter(isSentence);
  return (sentences.length > 0 ? sentences : lines)
    .map(line => {
      const weight =
        (line.isFirstInGroup ? 1.6 : 1) *
        (/\d/.test(line.text) ? 1.2 : 1) *
        (BACK_REFERENCE.test(line.text) ? 0.3 : 1);
      return { line, score: scoreLine(line) * weight };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ line }) => line);
}

function countLinesWithTerm(term: string, lines: Line[]): number {
  return lines.filter(({ terms }) => terms.has(term)).length;
}

/** Scores the `topic` terms in a line and its title by inverse document frequency. */
function createRelevanceScorer({
  lines,
  topic,
  question,
}: EvidencePrompt): LineScorer {
  const topicTerms = termsOf(topic.replace(/\bnews\b/gi, ''), 'en');
  // A follow-up's topic also has the terms of the earlier question, which was already answered.
  const sharedTerms = termsOf(question, 'en').filter(term =>
    topicTerms.includes(term),
  );
  const expansionTerms = QUERY_EXPANSIONS.flatMap(([pattern, expansion]) =>
    pattern.test(topic) ? termsOf(expansion, 'en') : [],
  );
  const queryTerms = new Set([
    ...(sharedTerms.length > 0 ? sharedTerms : topicTerms),
    ...expansionTerms,
  ]);
  const weights = [...queryTerms].map(term => ({
    term,
    weight: Math.log(1 + lines.length / (1 + countLinesWithTerm(term, lines))),
  }));
  const scoreTerms = (terms: Set<string>): number =>
    sum(weights.map(({ term, weight }) => (terms.has(term) ? weight : 0)));
  const asksForCause = /^why\b/i.test(question);
  return ({ text, terms, titleTerms }) =>
    BASE_SCORE +
    (scoreTerms(terms) + scoreTerms(titleTerms)) *
      (asksForCause && text.includes(' because ') ? 2 : 1);
}

/** Returns the lines of each relevant source. Sources and lines are in descending score order. */
export function rankByRelevance(prompt: EvidencePrompt): Line[][] {
  const scoreLine = createRelevanceScorer(prompt);
  const matchingLines = prompt.lines.filter(
    line => scoreLine(line) > BASE_SCORE,
  );
  const sources = groupBy(
    sortByScore(
      matchingLines.length > 0 ? matchingLines : prompt.lines,
      scoreLine,
    ),
    ({ group }) => group,
  );
  const scoreSource = (lines: Line[]): number =>
    Math.max(...lines.map(scoreLine));
  const minScore = MIN_RELATIVE_SCORE * scoreSource(sources[0] ?? []);
  return sources.filter(lines => scoreSource(lines) >= minScore);
}

/** Ranks by term overlap with the other lines, boosting section starts and numbers. */
export function rankByImportance({ lines }: EvidencePrompt): Line[] {
  return sortByScore(lines, ({ terms, text, isFirstInSection }) => {
    const overlap = sum(
      [...terms].map(term => Math.log(1 + countLinesWithTerm(term, lines))),
    );
    const boost = isFirstInSection || /\d/.test(text) ? 1.5 : 1;
    return (overlap / (terms.size + 3)) * boost;
  });
}

export function createClaim({ id, text }: Line): ClaimReply {
  return { ids: [id], text };
}

/** Returns the top `count` lines, in source order. */
export function selectTopLines(rankedLines: Line[], count: number): Line[] {
  return rankedLines.slice(0, count).sort((a, b) => a.id - b.id);
}

/** Writes the top `claimCount` lines of one source under its title. */
export function createCardLines(
  rankedLines: Line[],
  claimCount: number,
): string[] {
  const claims = selectTopLines(rankedLines, claimCount).map(
    ({ id, text }) => `${text}[${id}]`,
  );
  return rankedLines[0] ? [`# ${rankedLines[0].title}`, ...claims] : [];
}
