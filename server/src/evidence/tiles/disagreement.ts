import { figuresOf } from '../check/evidence';
import { findingOf, quoted } from '../claims';
import type { Labels } from '../labels';
import type { Sentence } from '../sentences';
import { isYear, yearsOf } from '../text/figures';
import { extractNames, opensSentence } from '../text/names';
import { shareFound, termsOf } from '../text/terms';
import type { Piece } from '../view';
import { cardOf } from './card';

const SAME_SUBJECT_SHARE = 0.6;
const MAX_QUOTES = 4;

/** Its figures, by their unit or by what they count. */
function measuresOf(sentence: Sentence): Map<string, number[]> {
  const measures = new Map<string, number[]>();
  for (const quantity of figuresOf(sentence).quantities) {
    const [{ unit = quantity.after, value }] = quantity.readings;
    if (unit && !isYear(quantity)) {
      measures.set(unit, [...(measures.get(unit) ?? []), value]);
    }
  }
  return measures;
}

/** False when each has something that the other lacks. */
function nest(a: unknown[], b: unknown[]): boolean {
  return a.every(each => b.includes(each)) || b.every(each => a.includes(each));
}

function shareSubject(a: Sentence, b: Sentence): boolean {
  const [few = [], many = []] = [a, b]
    .map(({ text, language }) => termsOf(text, language))
    .sort((x, y) => x.length - y.length);
  const names = ({ text, language }: Sentence): string[] =>
    extractNames(text, language)
      .filter((name, _, all) => !opensSentence(name) || all.length === 1)
      .map(({ word }) => word);
  const when = (sentence: Sentence): string =>
    JSON.stringify([yearsOf(figuresOf(sentence)), figuresOf(sentence).dates]);
  return (
    few.length >= 3 &&
    shareFound(few, new Set(many)) >= SAME_SUBJECT_SHARE &&
    nest(names(a), names(b)) &&
    when(a) === when(b)
  );
}

/** Whether two sources give different figures for what reads as the same thing. */
export function disagree(a: Sentence, b: Sentence): boolean {
  if (a.source === b.source || !/\d/.test(a.text) || !/\d/.test(b.text)) {
    return false;
  }
  const theirs = measuresOf(b);
  const differs = [...measuresOf(a)].some(([unit, values]) =>
    theirs.get(unit)?.every(value => !values.includes(value)),
  );
  return differs && shareSubject(a, b);
}

/** Quotes the `conflicting` sentences verbatim. Returns no card for fewer than two sources. */
export function buildDisagreementCard(
  conflicting: Sentence[],
  getLabel: Labels,
): Piece[] {
  const sentences = [...new Set(conflicting)].slice(0, MAX_QUOTES);
  if (new Set(sentences.map(({ source }) => source)).size < 2) {
    return [];
  }
  const hosts = new Set(sentences.map(({ source }) => source.source));
  const findings = sentences.map(sentence => {
    const { text, citations } = findingOf(quoted(sentence));
    const { source: host, title } = sentence.source;
    const attribution = hosts.size > 1 ? host : title;
    return { text: `${attribution}: “${text}”`, citations };
  });
  return cardOf(findings, {
    key: 'disagreement',
    section: 'answer',
    title: getLabel('disagreement'),
    asList: true,
  });
}
