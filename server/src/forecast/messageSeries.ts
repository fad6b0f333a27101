import { readQuantities, type Amount } from '../evidence/text/numbers';
import { fold } from '../evidence/text/words';
import { getSortedGaps } from './detectSpacing';
import { parseDatedLabel, parseMonthIndex } from './periodLabels';
import type { Observation } from './timeSeries';

export interface MessageSeries {
  observations: Observation[];
  unit?: string;
}

/** A year has both a `label` and an `amount`. */
interface Token {
  label?: string;
  amount?: Amount;
  /** The text between the previous token and this one. */
  prefix: string;
}

const LEXEME =
  /\d{4}-\d\d(?:-\d\d)?(?!\d)|(?:\d{4}[ -])?q[1-4]\b(?: \d{4}\b(?=\W+\d))?|\p{L}+(?: \d{4}\b(?=:| \W?\d| was))?|(?:(?<![\p{L}\d])[-−])?\p{Sc}?\d{4,}(?:\.\d+)?|(?:(?<![\p{L}\d])[-−])?\p{Sc}?\d+(?:[.,]\d+)*/giu;
const HORIZON = /\b(next|coming|following|last|past) \d+\b|\b\d+ \w+ ahead\b/g;
const UNIT_SUFFIX = /^ ?(\p{L}+|\p{Sc}|%|°[cf]?)( \p{L}+)?/u;
const LIST_SEPARATOR = /^ ?[^\s,;:.?!]{0,10}[\s,;]+(\p{L}{1,4} ){0,2}$/u;
const MAX_PAIR_GAP = 24;
const MAX_YEAR_GAP = 10;

function tokenize(message: string, language: string): Token[] {
  const text = fold(message).replace(HORIZON, '');
  const tokens: Token[] = [];
  const lexemes = new RegExp(LEXEME);
  let previousEnd = 0;
  for (let match = lexemes.exec(text); match; match = lexemes.exec(text)) {
    const [lexeme] = match;
    const isLabel =
      (parseDatedLabel(lexeme) ?? parseMonthIndex(lexeme)) !== undefined;
    const word = /^\p{L}+/u.exec(lexeme)?.[0];
    if (word && !isLabel) {
      lexemes.lastIndex = match.index + word.length;
      continue;
    }
    const suffix = UNIT_SUFFIX.exec(text.slice(lexemes.lastIndex))?.[0] ?? '';
    const isNumber = !/\p{L}|\d-/u.test(lexeme);
    tokens.push({
      label: isLabel ? lexeme : undefined,
      amount: isNumber
        ? readQuantities(lexeme + suffix, language)[0]?.readings[0]
        : undefined,
      prefix: text.slice(previousEnd, match.index),
    });
    previousEnd = lexemes.lastIndex;
  }
  return tokens;
}

interface Point {
  label: string;
  amount: Amount;
  /** The text between the label and the amount. */
  connector?: string;
}

/** Reads consecutive label-amount pairs, or amount-label pairs, from the start of `tokens`. */
function readPairs(tokens: Token[], isLabelFirst: boolean): Point[] {
  const points: Point[] = [];
  for (let index = 0; index + 1 < tokens.length; index += 2) {
    const [first, second] = tokens.slice(index, index + 2) as [Token, Token];
    const { label } = isLabelFirst ? first : second;
    const { amount } = isLabelFirst ? second : first;
    if (
      !label ||
      !amount ||
      /[.?!]\s+\p{L}/u.test(second.prefix) ||
      second.prefix.length > MAX_PAIR_GAP
    ) {
      break;
    }
    points.push({ label, amount, connector: second.prefix });
  }
  return points;
}

/** Reads an unlabelled list of amounts from the start of `tokens`. */
function readList(tokens: Token[]): Point[] {
  const points: Point[] = [];
  for (const { amount, prefix } of tokens) {
    if (!amount || (points.length > 0 && !LIST_SEPARATOR.test(prefix))) {
      break;
    }
    points.push({ label: String(points.length + 1), amount });
  }
  return points;
}

function findLongestRun(
  tokens: Token[],
  readRun: (tokens: Token[]) => Point[],
): Point[] {
  let longest: Point[] = [];
  for (let start = 0; start < tokens.length;) {
    const run = readRun(tokens.slice(start));
    longest = run.length > longest.length ? run : longest;
    start += Math.max(1, run.length);
  }
  return longest;
}

/** A misaligned run of pairs has separators in place of connectors, and those vary more. */
function scorePairs(points: Point[]): number {
  const connectors = new Set(points.map(({ connector }) => connector));
  return points.length - connectors.size / (points.length + 1);
}

/** Distinguishes "2023 100, 2024 120" from a list of values near 2000. */
function isYearlySeries(points: Point[]): boolean {
  const gaps = getSortedGaps(
    points.map(({ label }) => Number(label)).sort((a, b) => a - b),
  );
  return (
    gaps.every(gap => gap >= 1 && gap <= MAX_YEAR_GAP) &&
    points.some(
      ({ amount }) => parseDatedLabel(String(amount.value)) === undefined,
    )
  );
}

/** On its own, "100,110,120" is a list and not one number with group separators. */
function separateCompactList(message: string): string {
  const [word = '', ...otherWords] = message
    .split(/\s+/)
    .filter(each => /\d,-?\d/.test(each));
  return otherWords.length === 0 && /\d,-?[\d.]+,-?\d/.test(word)
    ? message.replaceAll(',', ', ')
    : message;
}

/** Extracts the longest series in `message`: "120, 135, 150", "Jan 120, Feb 135" or "120 in 2024, 135 in 2025". */
export function parseMessageSeries(
  message: string,
  language: string,
): MessageSeries {
  const tokens = tokenize(separateCompactList(message), language);
  const labelFirst = findLongestRun(tokens, rest => readPairs(rest, true));
  const labelLast = findLongestRun(tokens, rest => readPairs(rest, false));
  const pairs =
    scorePairs(labelLast) > scorePairs(labelFirst) ? labelLast : labelFirst;
  const list = findLongestRun(tokens, readList);
  const pairTokenCount = 2 * pairs.length;
  const isLabelled =
    pairs.length > 1 &&
    (pairTokenCount > list.length ||
      (pairTokenCount === list.length && isYearlySeries(pairs)));
  const points = isLabelled ? pairs : list;
  return {
    observations: points.map(({ label, amount }) => ({
      label,
      sum: amount.value,
      count: 1,
    })),
    unit: points.find(({ amount }) => amount.unit)?.amount.unit,
  };
}
