import { readQuantities, type Amount } from '../evidence/text/numbers';
import { foldText } from '../evidence/text/words';
import { parseDatedLabel, parseMonthIndex } from './periodLabels';

/** A year has both a `label` and an `amount`. */
export interface Token {
  label?: string;
  amount?: Amount;
  /** The text between the previous token and this one. */
  prefix: string;
}

const LEXEME = [
  /\d{4}-\d\d(?:-\d\d)?(?!\d)/u,
  // After a preposition, or before an amount, four digits are the year of a month or quarter.
  /(?<=\b(?:in|for|to|until|through|by) )(?:q[1-4]|\p{L}+) \d{4}\b/u,
  /(?:q[1-4]|\p{L}+) \d{4}\b(?=:| \W?\d| was)/u,
  /(?:\d{4}[ -])?q[1-4]\b|\p{L}+/u,
  /(?:(?<![\p{L}\d])[-−])?\p{Sc}?(?:\d{4,}(?:\.\d+)?|\d+(?:[.,]\d+)*)/u,
]
  .map(({ source }) => source)
  .join('|');
const HORIZON = /\b(next|coming|following|last|past) \d+\b|\b\d+ \w+ ahead\b/g;
const UNIT_SUFFIX = /^ ?(\p{L}+|\p{Sc}|%|°[cf]?)( \p{L}+)?/u;

/** Extracts the period labels and amounts of `message`, in order. */
export function tokenizeMessage(message: string, language: string): Token[] {
  const text = foldText(message).replace(HORIZON, '');
  const tokens: Token[] = [];
  const lexemes = new RegExp(LEXEME, 'gu');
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
