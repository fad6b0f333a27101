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

interface SentenceFeatures {
  /** Keyed by unit, or by the counted noun. */
  valuesByUnit: Map<string, number[]>;
  terms: string[];
  names: string[];
  dateKey: string;
}

/** Every pair of sentences is compared again after each streamed value. */
const featureCache = new WeakMap<Sentence, SentenceFeatures>();

function extractFeatures(sentence: Sentence): SentenceFeatures {
  const { text, language } = sentence;
  const figures = figuresOf(sentence);
  const valuesByUnit = new Map<string, number[]>();
  for (const quantity of figures.quantities) {
    const [{ unit = quantity.after, value }] = quantity.readings;
    if (unit && !isYear(quantity)) {
      valuesByUnit.set(unit, [...(valuesByUnit.get(unit) ?? []), value]);
    }
  }
  return {
    valuesByUnit,
    terms: termsOf(text, language),
    names: extractNames(text, language)
      .filter((name, _, names) => !opensSentence(name) || names.length === 1)
      .map(({ word }) => word),
    dateKey: JSON.stringify([yearsOf(figures), figures.dates]),
  };
}

function getFeatures(sentence: Sentence): SentenceFeatures {
  const features = featureCache.get(sentence) ?? extractFeatures(sentence);
  featureCache.set(sentence, features);
  return features;
}

function isSubset(items: string[], superset: string[]): boolean {
  return items.every(item => superset.includes(item));
}

function haveSameSubject(a: SentenceFeatures, b: SentenceFeatures): boolean {
  const [shorter, longer] = a.terms.length <= b.terms.length ? [a, b] : [b, a];
  return (
    a.dateKey === b.dateKey &&
    shorter.terms.length >= 3 &&
    shareFound(shorter.terms, new Set(longer.terms)) >= SAME_SUBJECT_SHARE &&
    (isSubset(a.names, b.names) || isSubset(b.names, a.names))
  );
}

/** True if sentences from different sources give different values for the same subject, date and unit. */
export function haveConflictingFigures(a: Sentence, b: Sentence): boolean {
  if (a.source === b.source || !/\d/.test(a.text) || !/\d/.test(b.text)) {
    return false;
  }
  const featuresA = getFeatures(a);
  const featuresB = getFeatures(b);
  return (
    haveSameSubject(featuresA, featuresB) &&
    [...featuresA.valuesByUnit].some(([unit, values]) =>
      featuresB.valuesByUnit.get(unit)?.every(value => !values.includes(value)),
    )
  );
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
