export const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** Matches any of the space-separated patterns as a whole word. */
export function anyWord(patterns: string, flags: string = ''): RegExp {
  const choices = patterns.trim().split(/\s+/).join('|');
  return new RegExp(
    `(?<![\\p{L}\\d'’-])(?:${choices})(?![\\p{L}\\d'’-])`,
    `iu${flags}`,
  );
}

/** Collapses whitespace, and strips leading and trailing punctuation from `text`. */
export function trimPunctuation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[ ,.:;!?]+|(?<![ ,.:;!?])[ ,.:;!?]+$/g, '');
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function sentencesIn(text: string): string[] {
  return text
    .split(/(?<=(?<!\b(?:St|Mt|Dr|vs|[A-Z]))[.?!])\s+|\n+/)
    .filter(Boolean);
}

const FILLER = anyWord(
  `a about an and any are be been can could did do does find for give going has have how how['’]s i
  is it its like look me more my of on out please research s search should show tell that the there
  this to up was we were what what['’]?s when where which who why will would you`,
  'g',
);

/** What is left of a request without the words that only ask. */
export function keywords(text: string): string {
  return trimPunctuation(text.replace(FILLER, ' '));
}
