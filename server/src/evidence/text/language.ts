import stopword from 'stopword';
import { fold, wordList, wordsOf } from './words';

const MORE_ENGLISH = wordList(`
  according across again against almost along already although always among
  around approximately aren't became become becomes can't cannot currently
  despite didn't does doesn't don't during either even every having hers herself
  however i'm including instead isn't its itself just later may meanwhile
  nearly neither no nor not off often once one onto overall own per rather roughly
  say says several shall she so therefore though throughout thus today towards
  unless unlike until upon via wasn't weren't when whereas whether whom whose why
  will within without won't yes yet versus vs`);

/** By ISO 639-1 code; the library names its lists by ISO 639-3. */
const STOP_WORDS = new Map(
  Object.entries(stopword).flatMap(([code, words]) => {
    if (code.length !== 3 || !Array.isArray(words)) {
      return [];
    }
    const all = code === 'eng' ? [...words, ...MORE_ENGLISH] : words;
    return [[new Intl.Locale(code).language, new Set(all.map(fold))] as const];
  }),
);
STOP_WORDS.set('no', STOP_WORDS.get('nb') ?? new Set());

const SCRIPTS = [
  ['ja', /[\p{sc=Hiragana}\p{sc=Katakana}]/u],
  ['ko', /\p{sc=Hangul}/u],
  ['zh', /\p{sc=Han}/u],
  ['th', /\p{sc=Thai}/u],
] as const;

const SAMPLE_LENGTH = 1000;

export function isStopWord(word: string, language: string): boolean {
  return STOP_WORDS.get(language)?.has(word) ?? false;
}

/** Goes by script and small words, and keeps `expected` unless another clearly wins. */
export function guessLanguage(text: string, expected: string): string {
  const words = [...new Set(wordsOf(text.slice(0, SAMPLE_LENGTH)))].filter(
    word => word.length > 1,
  );
  const byScript = SCRIPTS.find(
    ([, script]) =>
      words.filter(word => script.test(word)).length > words.length / 4,
  );
  if (byScript) {
    return byScript[0];
  }
  const votes = (language: string): number =>
    words.filter(word => isStopWord(word, language)).length;
  let best = { language: expected, votes: Math.max(1, votes(expected) * 1.5) };
  for (const language of ['en', ...STOP_WORDS.keys()]) {
    const count = votes(language);
    if (count > best.votes) {
      best = { language, votes: count };
    }
  }
  return best.language;
}
