import { isStopWord } from './language';
import { anyOf, LETTER, wordList } from './words';

/** Numbers the words from `first`, in steps. A dash skips a number. */
function counted(
  words: string,
  first: number,
  step: number = 1,
): [string, number][] {
  return wordList(words).flatMap((word, index) =>
    word === '-' ? [] : [[word, first + index * step]],
  );
}

/** By language, because "once" is eleven in Spanish and "elf" in German. */
const NUMBER_WORDS: Record<string, [string, number][]> = {
  en: [
    ...counted(
      `zero one two three four five six seven eight nine ten eleven twelve
       thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
      0,
    ),
    ...counted(
      `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
       twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
       nineteenth twentieth`,
      1,
    ),
    ...counted('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
    ['twice', 2],
    ['dozen', 12],
    ['hundred', 100],
    ['thousand', 1000],
  ],
  de: [
    ...counted('ein zwei drei vier fünf sechs sieben acht neun zehn', 1),
    ...counted('elf zwölf - - - sechzehn siebzehn', 11),
    ...counted('zwanzig dreißig vierzig fünfzig sechzig siebzig', 20, 10),
    ...counted('achtzig neunzig hundert', 80, 10),
    ['tausend', 1000],
  ],
  fr: [
    ...counted('deux trois quatre cinq six sept huit - dix onze douze', 2),
    ...counted('vingt trente quarante cinquante soixante', 20, 10),
  ],
  es: [
    ...counted('dos tres cuatro cinco seis siete ocho nueve diez once doce', 2),
    ...counted('veinte treinta cuarenta cincuenta sesenta', 20, 10),
  ],
};

/** False for non-numeric uses ("one of them", "per second") and for the scale in "2 thousand". */
function isNumericUse(phrase: string, before: string, after: string): boolean {
  if (/^(one|first)$/.test(phrase)) {
    const nextWord = /^[ -]([a-z]+)/.exec(after)?.[1];
    return (
      nextWord !== undefined &&
      nextWord !== 'march' &&
      !isStopWord(nextWord, 'en')
    );
  }
  if (/^(second|thousand|tausend)$/.test(phrase)) {
    return !/(\d[ -]|per )$/.test(before);
  }
  return phrase !== 'ein';
}

function total(words: string[], values: Map<string, number>): number {
  return words.reduce((sum, word) => {
    const value = values.get(word) ?? 0;
    if (value < 100 && word !== 'dozen') {
      return sum + value;
    }
    const multiplier = sum % 1000;
    return sum - multiplier + (multiplier || 1) * value;
  }, 0);
}

function createNumberWordConverter(
  language: string,
  values: Map<string, number>,
): (text: string) => string {
  const buildPattern = (predicate: (value: number) => boolean): string =>
    anyOf(
      [...values].filter(([, value]) => predicate(value)).map(([word]) => word),
    );
  const anyWord = anyOf(values.keys());
  const tens = buildPattern(value => value >= 20 && value < 100);
  const ones = buildPattern(value => value < 10);
  const continuation =
    language === 'de'
      ? `(?:und)?${anyWord}`
      : `(?<=${tens})[ -]${ones}| (?:hundred|thousand|dozen)|(?<=hundred|thousand)(?: and)? ${anyWord}`;
  const phraseRegExp = new RegExp(
    `\\b${anyWord}(?:${continuation})*(?!${LETTER})`,
    'gu',
  );
  const wordRegExp = new RegExp(anyWord, 'g');
  return text =>
    text.replace(phraseRegExp, (phrase: string, index: number) => {
      const endIndex = index + phrase.length;
      const before = text.slice(Math.max(0, index - 4), index);
      const after = text.slice(endIndex, endIndex + 20);
      return isNumericUse(phrase, before, after)
        ? String(total(phrase.match(wordRegExp) ?? [], values))
        : phrase;
    });
}

const NUMBER_WORD_CONVERTERS = new Map(
  Object.entries(NUMBER_WORDS).map(([language, words]) => [
    language,
    createNumberWordConverter(language, new Map(words)),
  ]),
);

/** Each script's digits run from 0 to 9, from a code point that ends in 0 or 6. */
function latinDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  const isIndic = code >= 0x966 && code <= 0xdef;
  return String((code - (isIndic ? 6 : 0)) % 16);
}

/** Rewrites folded text so that every number is in Latin digits. */
export function withDigits(text: string, language: string): string {
  const latin = text
    .replace(/(?![0-9])\p{Nd}/gu, latinDigit)
    .replace(/\b(?:half a|eine halbe)(?= [mb]illi(?:on|arde)\b)/g, '1⁄2')
    .replace(/\b(?:a|one|eine|un)(?= (?:[mb]|tr)illi?(?:on|arde?)\b)/g, '1');
  return NUMBER_WORD_CONVERTERS.get(language)?.(latin) ?? latin;
}
