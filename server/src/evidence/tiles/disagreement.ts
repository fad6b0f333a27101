import { figuresOf, readEvidence } from '../check/evidence';
import { parseClauses } from '../check/negation';
import { verifyDirection } from '../check/opposites';
import { findingOf, quoted } from '../claims';
import type { Labels } from '../labels';
import type { Sentence } from '../sentences';
import { isYear, yearsOf } from '../text/figures';
import { extractNames, opensSentence } from '../text/names';
import { shareFound, termsOf } from '../text/terms';
import type { Piece } from '../view';
import { cardOf } from './card';
import { areAboutDifferentEntities } from './sourceEntities';

const SAME_SUBJECT_SHARE = 0.6;
/** Lower, because the model has already judged these sentences to share a subject. */
const RELATED_SUBJECT_SHARE = 0.3;
const MAX_QUOTES = 4;

interface SentenceFeatures {
  /** Keyed by unit, or by the counted noun. */
  valuesByUnit: Map<string, number[]>;
  names: string[];
  hasDate: boolean;
  dateKey: string;
}

/** Every pair of sentences is compared again after each streamed value. */
const featureCache = new WeakMap<Sentence, SentenceFeatures>();
const termCache = new WeakMap<Sentence, string[]>();

function getTerms(sentence: Sentence): string[] {
  const terms =
    termCache.get(sentence) ?? termsOf(sentence.text, sentence.language);
  termCache.set(sentence, terms);
  return terms;
}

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
    names: extractNames(text, language)
      .filter((name, _, names) => !opensSentence(name) || names.length === 1)
      .map(({ word }) => word),
    hasDate: yearsOf(figures).length + figures.dates.length > 0,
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

function haveSameTerms(a: string[], b: string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  return (
    shorter.length >= 3 &&
    shareFound(shorter, new Set(longer)) >= SAME_SUBJECT_SHARE
  );
}

function haveSameDateAndNames(
  a: SentenceFeatures,
  b: SentenceFeatures,
): boolean {
  return (
    a.dateKey === b.dateKey &&
    (isSubset(a.names, b.names) || isSubset(b.names, a.names))
  );
}

function haveDifferentValues(
  a: SentenceFeatures,
  b: SentenceFeatures,
): boolean {
  return [...a.valuesByUnit].some(([unit, values]) =>
    b.valuesByUnit.get(unit)?.every(value => !values.includes(value)),
  );
}

/** True if sentences from different sources give different values for the same subject, date and unit. */
export function haveConflictingFigures(a: Sentence, b: Sentence): boolean {
  if (
    a.source === b.source ||
    !/\d/.test(a.text) ||
    !/\d/.test(b.text) ||
    !haveSameTerms(getTerms(a), getTerms(b))
  ) {
    return false;
  }
  const featuresA = getFeatures(a);
  const featuresB = getFeatures(b);
  return (
    haveSameDateAndNames(featuresA, featuresB) &&
    haveDifferentValues(featuresA, featuresB) &&
    !areAboutDifferentEntities(a, b)
  );
}

function hasNegation(sentence: Sentence): boolean {
  return parseClauses(sentence).some(({ denied }) => denied);
}

/** True if sentences from different sources share a subject, and differ in value, date, negation or direction. */
function canContradict(a: Sentence, b: Sentence): boolean {
  const featuresA = getFeatures(a);
  const featuresB = getFeatures(b);
  const termShare = Math.max(
    shareFound(getTerms(a), new Set(getTerms(b))),
    shareFound(getTerms(b), new Set(getTerms(a))),
  );
  const haveDifferentDates =
    featuresA.hasDate &&
    featuresB.hasDate &&
    featuresA.dateKey !== featuresB.dateKey;
  // Different values on different dates are a trend, not a contradiction.
  const differInValueOrDate =
    haveDifferentValues(featuresA, featuresB) !== haveDifferentDates;
  return (
    a.source !== b.source &&
    termShare >= RELATED_SUBJECT_SHARE &&
    (differInValueOrDate ||
      hasNegation(a) !== hasNegation(b) ||
      !verifyDirection(a, readEvidence([b]))) &&
    !areAboutDifferentEntities(a, b)
  );
}

/** Quotes those `candidates` that can contradict another, verbatim. Returns no card if none can. */
export function buildDisagreementCard(
  candidates: Sentence[],
  getLabel: Labels,
): Piece[] {
  const sentences = [...new Set(candidates)]
    .filter(sentence =>
      candidates.some(other => canContradict(sentence, other)),
    )
    .slice(0, MAX_QUOTES);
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
