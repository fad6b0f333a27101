import { checkClaim } from '../check/checkClaim';
import type { Sentence } from '../sentences';
import { keywordsOf, shareFound } from '../text/terms';

const CLAUSE_BREAK =
  /[,;] | (?:and|but|while|whereas|against|versus|than|compared (?:with|to)) /;

function mentions(text: string, name: string, language: string): boolean {
  return (
    shareFound(
      keywordsOf(name, language),
      new Set(keywordsOf(text, language)),
    ) === 1
  );
}

/** Whether the sentences name the thing that a row or bar is about. */
export function namesSubject(
  name: string,
  sentences: Sentence[],
  language: string,
): boolean {
  const fault = checkClaim(name, sentences, language);
  return !fault || fault === 'negation';
}

/**
 * The part of a sentence that speaks of `name` and not of its rivals, so that
 * "A costs £5 and B costs £9" gives B no price of £5.
 */
export function partAbout(
  sentence: Sentence,
  name: string,
  rivals: string[],
): Sentence[] {
  const { text, language, heading = '' } = sentence;
  const isOurs = (part: string): boolean => mentions(part, name, language);
  const isTheirs = (part: string): boolean =>
    !isOurs(part) &&
    rivals.some(rival => rival !== name && mentions(part, rival, language));
  if (!isOurs(text)) {
    return isTheirs(text) || isTheirs(heading) ? [] : [sentence];
  }
  const clauses = text.split(CLAUSE_BREAK);
  const first = clauses.find(clause => isOurs(clause) || isTheirs(clause));
  let onRival = first !== undefined && isTheirs(first);
  const kept = clauses.filter(clause => {
    onRival = isTheirs(clause) || (onRival && !isOurs(clause));
    return !onRival;
  });
  return [
    kept.length === clauses.length
      ? sentence
      : { ...sentence, text: kept.join(', ') },
  ];
}
