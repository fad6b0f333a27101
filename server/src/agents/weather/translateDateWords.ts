import { foldText, phrasePattern } from '../../evidence/text/words';

/** Intl has no word for the weekend. */
const WEEKEND_WORDS: Record<string, string> = {
  de: 'wochenende',
  es: 'fin de semana',
  fr: 'week-end',
  it: 'fine settimana',
  pt: 'fim de semana',
};

/** Returns the same concepts in the same order for each `language`. */
function listDateWords(language: string): string[] {
  const relativeFormat = new Intl.RelativeTimeFormat(language, {
    numeric: 'auto',
  });
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'long' });
  const monthFormat = new Intl.DateTimeFormat(language, { month: 'long' });
  return [
    WEEKEND_WORDS[language] ?? 'weekend',
    relativeFormat.format(0, 'second'),
    ...[-1, 0, 1, 2].map(offset => relativeFormat.format(offset, 'day')),
    ...[0, 1].map(offset => relativeFormat.format(offset, 'week')),
    ...Array.from({ length: 7 }, (_, day) =>
      weekdayFormat.format(new Date(2000, 0, day)),
    ),
    ...Array.from({ length: 12 }, (_, month) =>
      monthFormat.format(new Date(2000, month)),
    ),
  ].map(foldText);
}

/** A longer word than an article or preposition may change the meaning, as "nächstes" does. */
const SIGNIFICANT_WORD = /\p{L}{4}/u;

/**
 * Translates a date word from `language` into English, because small models often
 * copy the user's word. Returns `text` unchanged if it has another significant word.
 */
export function translateDateWords(text: string, language: string): string {
  if (language === 'en') {
    return text;
  }
  const localWords = listDateWords(language);
  const englishWords = listDateWords('en');
  const pattern = phrasePattern(localWords.join());
  const foldedText = foldText(text);
  return SIGNIFICANT_WORD.test(foldedText.replace(pattern, ''))
    ? text
    : foldedText.replace(
        pattern,
        word => englishWords[localWords.indexOf(word)] ?? word,
      );
}
