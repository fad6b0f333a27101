import type { Quote } from '../sentences';
import { extractKeywords } from '../text/terms';
import { figuresOf, type Evidence, type Statement } from './evidence';

const LENGTH_UNITS = ['mm', 'cm', 'm', 'km', 'inches', 'ft', 'miles'];
const TIME_UNITS = [
  'seconds',
  'minutes',
  'hours',
  'days',
  'weeks',
  'months',
  'years',
];

/** English comparatives, with the units in which they imply a greater or a lesser value. */
const SCALES = [
  {
    greater: /\b(?:dearer|pricier|more expensive|costs? more)\b/,
    lesser: /\b(?:cheaper|less expensive|costs? less)\b/,
    units: ['$', '£', '€', '¥'],
  },
  {
    greater: /\b(?:longer|taller|further|farther)\b/,
    lesser: /\bshorter\b/,
    units: [...LENGTH_UNITS, ...TIME_UNITS],
  },
  {
    greater: /\b(?:heavier|weighs? more)\b/,
    lesser: /\b(?:lighter|weighs? less)\b/,
    units: ['g', 'kg', 'lb', 'tonnes'],
  },
  {
    greater: /\b(?:warmer|hotter)\b/,
    lesser: /\b(?:cooler|colder)\b/,
    units: ['°C', '°F'],
  },
  {
    greater: /\b(?:wetter|rainier)\b/,
    lesser: /\bdrier\b/,
    units: ['mm', 'inches'],
  },
  {
    greater: /\b(?:windier|faster)\b/,
    lesser: /\b(?:calmer|slower)\b/,
    units: ['km/h', 'mph'],
  },
];

/** Returns the quotes whose text, or else whose headings, match more keywords of `subject` than of `otherSubject`. */
function selectSubjectQuotes(
  quotes: Quote[],
  subject: string,
  otherSubject: string,
): Quote[] {
  const countMatches = (phrase: string, keywords: string[]): number =>
    extractKeywords(phrase, 'en').filter(keyword => keywords.includes(keyword))
      .length;
  const scoreText = (text: string): number => {
    const keywords = extractKeywords(text, 'en');
    return (
      countMatches(subject, keywords) - countMatches(otherSubject, keywords)
    );
  };
  return quotes.filter(
    ({ text, headings = [] }) =>
      (scoreText(text) || scoreText(headings.join('\n'))) > 0,
  );
}

function extractCapitalisedWords(text: string): string {
  return (text.match(/\p{L}*\p{Lu}\p{L}*(?: \d+\b)?/gu) ?? []).join(' ');
}

function listValues(quotes: Quote[], unit: string): number[] {
  return quotes
    .flatMap(quote => figuresOf(quote).quantities)
    .flatMap(({ readings: [reading] }) =>
      reading.unit === unit ? reading.value : [],
    );
}

/** Fails for "A is cheaper than B" if the quoted values of A and B say otherwise. */
export function verifyComparison(
  claim: Statement,
  { quotes }: Evidence,
): boolean {
  const [leftText = '', rightText] = claim.text.split(' than ');
  if (rightText === undefined) {
    return true;
  }
  const leftSubject = extractCapitalisedWords(leftText);
  const rightSubject = extractCapitalisedWords(rightText);
  const leftQuotes = selectSubjectQuotes(quotes, leftSubject, rightSubject);
  const rightQuotes = selectSubjectQuotes(quotes, rightSubject, leftSubject);
  return SCALES.every(({ greater, lesser, units }) => {
    const expectedSign =
      Number(greater.test(leftText)) - Number(lesser.test(leftText));
    const signs = units.flatMap(unit => {
      const [leftValue] = listValues(leftQuotes, unit);
      const [rightValue] = listValues(rightQuotes, unit);
      return leftValue === undefined || rightValue === undefined
        ? []
        : Math.sign(leftValue - rightValue);
    });
    return (
      expectedSign === 0 || signs.length === 0 || signs.includes(expectedSign)
    );
  });
}
