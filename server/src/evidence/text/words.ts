/** Scripts that are written without spaces between words. */
const UNSPACED =
  '\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{sc=Hangul}';

/** A regular expression for one letter or mark of a script that spaces its words. */
export const LETTER = `[^\\p{N}\\p{P}\\p{S}\\p{Z}\\p{C}${UNSPACED}]`;

const WORD = new RegExp(
  `${LETTER}+(?:'${LETTER}+)*|(?:(?=[\\p{L}\\p{M}])[${UNSPACED}])+`,
  'gu',
);
const UNSPACED_LETTER = new RegExp(`[${UNSPACED}]`, 'u');
const NON_ASCII = /\P{ASCII}/u;

/** Removes the differences of case, accent, width and apostrophe. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b]/g, '')
    .normalize('NFC')
    .replace(/[’‘]/g, "'")
    .replace(/ß/g, 'ss');
}

function pairsOf(run: string): string[] {
  const letters = [...run];
  return letters.length === 1
    ? letters
    : letters.slice(1).map((letter, index) => letters[index] + letter);
}

/** Folded words, without digits. An unspaced script gives overlapping pairs of letters. */
export function extractWords(text: string): string[] {
  const folded = foldText(text);
  const words = (folded.match(WORD) ?? []).map(word =>
    word.includes("'") ? word.replace(/'s$|^[ld]'/, '') : word,
  );
  // flatMap is several times slower than map, and every word of every page passes through here.
  return UNSPACED_LETTER.test(folded)
    ? words.flatMap(word => (UNSPACED_LETTER.test(word) ? pairsOf(word) : word))
    : words;
}

/** Folds a list of words that are separated by white space. */
export function wordList(words: string): string[] {
  return foldText(words).trim().split(/\s+/);
}

/** A regular expression for any of the words, the longest being tried first. */
export function anyOf(words: Iterable<string>): string {
  const escaped = [...words]
    .sort((a, b) => b.length - a.length)
    .map(word => word.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&'));
  return `(?:${escaped.join('|')})`;
}

/** Finds any of the comma-separated phrases, as whole words, in folded text. */
export function phrasePattern(phrases: string, flags: string = ''): RegExp {
  const list = foldText(phrases)
    .trim()
    .split(/\s*,\s*/);
  return new RegExp(`(?<!${LETTER})${anyOf(list)}(?!${LETTER})`, `u${flags}`);
}
