import { checkClaim } from '../check/checkClaim';
import type { Sentence } from '../sentences';
import { extractKeywords, shareFound } from '../text/terms';

const CELL_SEPARATOR = ' | ';
const CLAUSE_BREAK =
  /[,;] | (?:and|but|while|whereas|against|versus|than|compared (?:with|to)) /;

function mentions(text: string, name: string, language: string): boolean {
  return (
    shareFound(
      extractKeywords(name, language),
      new Set(extractKeywords(text, language)),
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

/** Reduces a table row to its label and its cells under `columnName`. Other sentences are unchanged. */
export function narrowToColumn(
  sentence: Sentence,
  columnName: string,
): Sentence {
  const [rowLabel, ...cells] = sentence.text.split(CELL_SEPARATOR);
  // Aligned from the right, because a header row often omits its first cell.
  const headers =
    sentence.heading?.split(CELL_SEPARATOR).slice(-cells.length) ?? [];
  if (headers.length !== cells.length) {
    return sentence;
  }
  const columnCells = cells.filter((_, index) =>
    mentions(headers[index] ?? '', columnName, sentence.language),
  );
  return columnCells.length > 0
    ? { ...sentence, text: [rowLabel, ...columnCells].join(CELL_SEPARATOR) }
    : sentence;
}

/**
 * Removes the clauses and cells that describe other `subjects`, so that
 * "A costs £5 and B costs £9" does not support a price of £5 for B.
 */
export function narrowToSubject(
  sentence: Sentence,
  subject: string,
  subjects: string[],
): Sentence[] {
  const { text, language, heading = '' } = sentence;
  const mentionsSubject = (part: string): boolean =>
    mentions(part, subject, language);
  const mentionsOnlyOthers = (part: string): boolean =>
    !mentionsSubject(part) &&
    subjects.some(
      other => other !== subject && mentions(part, other, language),
    );
  if (!mentionsSubject(text)) {
    return mentionsOnlyOthers(text) || mentionsOnlyOthers(heading)
      ? []
      : [narrowToColumn(sentence, subject)];
  }
  const clauses = text.split(CLAUSE_BREAK);
  const firstMention = clauses.find(
    clause => mentionsSubject(clause) || mentionsOnlyOthers(clause),
  );
  let isOtherSubject =
    firstMention !== undefined && mentionsOnlyOthers(firstMention);
  const subjectClauses = clauses.filter(clause => {
    isOtherSubject =
      mentionsOnlyOthers(clause) ||
      (isOtherSubject && !mentionsSubject(clause));
    return !isOtherSubject;
  });
  return [
    subjectClauses.length === clauses.length
      ? sentence
      : { ...sentence, text: subjectClauses.join(', ') },
  ];
}
