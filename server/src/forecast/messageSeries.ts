import type { Amount } from '../evidence/text/numbers';
import { getSortedGaps } from './detectSpacing';
import { tokenizeMessage, type Token } from './messageTokens';
import { parseDatedLabel } from './periodLabels';
import type { Observation } from './timeSeries';

export interface MessageSeries {
  observations: Observation[];
  unit?: string;
}

const CONJUNCTION = /,? (and then|and|then|und|et|y|e|en|og|och|&) /;
/** An optional unit, followed by punctuation. Only an attached unit, as in "2k", may precede a bare space. */
const LIST_SEPARATOR =
  /^(( ?[\p{L}\p{Sc}%°]+){0,2} ?[,;\n]|[\p{L}\p{Sc}%°]*\s)\s*$/u;
const SENTENCE_BOUNDARY = /[.?!]\s+\p{L}{3}/u;
const DURATION_UNIT = /^(hour|day|week|month|year)s$/;
const MAX_GAP_LENGTH = 24;
const MAX_YEAR_GAP = 10;

interface Point {
  label: string;
  amount: Amount;
  /** The text between the label and the amount. */
  connector?: string;
}

function isAdjacent({ prefix }: Token): boolean {
  return prefix.length <= MAX_GAP_LENGTH && !SENTENCE_BOUNDARY.test(prefix);
}

function isDuration({ unit = '' }: Amount): boolean {
  return DURATION_UNIT.test(unit);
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
      !isAdjacent(second) ||
      (index > 0 && !isAdjacent(first))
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
  for (const token of tokens) {
    const { amount } = token;
    const previous = points.at(-1)?.amount;
    const isSeparated =
      isAdjacent(token) &&
      LIST_SEPARATOR.test(token.prefix.replace(CONJUNCTION, ', '));
    if (
      !amount ||
      (previous &&
        (!isSeparated || isDuration(previous) !== isDuration(amount)))
    ) {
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
    .filter(candidate => /\d,-?\d/.test(candidate));
  return otherWords.length === 0 && /\d,-?[\d.]+,-?\d/.test(word)
    ? message.replaceAll(',', ', ')
    : message;
}

/** Extracts the longest series in `message`: "120, 135, 150", "Jan 120, Feb 135" or "120 in 2024, 135 in 2025". */
export function parseMessageSeries(
  message: string,
  language: string,
): MessageSeries {
  const tokens = tokenizeMessage(separateCompactList(message), language);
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
