import stopword from 'stopword';
import { foldText, wordList, extractWords } from './words';

const MORE_ENGLISH = wordList(`
  according across again against almost along already although always among
  around approximately aren't became become becomes can't cannot currently
  despite didn't does doesn't don't during either even every having hers herself
  however i'm including instead isn't its itself just later may meanwhile
  nearly neither no nor not off often once one onto overall own per rather roughly
  say says several shall she so therefore though throughout thus today towards
  unless unlike until upon via wasn't weren't when whereas whether whom whose why
  will within without won't yes yet versus vs`);

/** ISO 639-1 codes. The earlier language wins a tie. */
const LANGUAGES = new Set(['en']);
const LANGUAGES_BY_STOP_WORD = new Map<string, string[]>();

function addStopWords(language: string, words: string[]): void {
  LANGUAGES.add(language);
  for (const word of new Set(words.map(foldText))) {
    const languages = LANGUAGES_BY_STOP_WORD.get(word) ?? [];
    LANGUAGES_BY_STOP_WORD.set(word, languages.concat(language));
  }
}

// The library names its lists by ISO 639-3 code.
for (const [code, words] of Object.entries(stopword)) {
  if (code.length === 3 && Array.isArray(words)) {
    addStopWords(
      new Intl.Locale(code).language,
      code === 'eng' ? [...words, ...MORE_ENGLISH] : words,
    );
  }
}
addStopWords('no', stopword.nob);

const SCRIPTS = [
  ['ja', /[\p{sc=Hiragana}\p{sc=Katakana}]/u],
  ['ko', /\p{sc=Hangul}/u],
  ['zh', /\p{sc=Han}/u],
  ['th', /\p{sc=Thai}/u],
] as const;

const SAMPLE_LENGTH = 1000;

export function isStopWord(word: string, language: string): boolean {
  return LANGUAGES_BY_STOP_WORD.get(word)?.includes(language) ?? false;
}

function countStopWords(words: string[]): Map<string, number> {
  const countsByLanguage = new Map<string, number>();
  for (const word of words) {
    for (const language of LANGUAGES_BY_STOP_WORD.get(word) ?? []) {
      countsByLanguage.set(language, (countsByLanguage.get(language) ?? 0) + 1);
    }
  }
  return countsByLanguage;
}

/** Goes by script and small words, and keeps `expected` unless another clearly wins. */
export function guessLanguage(text: string, expected: string): string {
  const words = [...new Set(extractWords(text.slice(0, SAMPLE_LENGTH)))].filter(
    word => word.length > 1,
  );
  const byScript = SCRIPTS.find(
    ([, script]) =>
      words.filter(word => script.test(word)).length > words.length / 4,
  );
  if (byScript) {
    return byScript[0];
  }
  const votesByLanguage = countStopWords(words);
  const expectedVotes = votesByLanguage.get(expected) ?? 0;
  let best = { language: expected, votes: Math.max(1, expectedVotes * 1.5) };
  for (const language of LANGUAGES) {
    const votes = votesByLanguage.get(language) ?? 0;
    if (votes > best.votes) {
      best = { language, votes };
    }
  }
  return best.language;
}
