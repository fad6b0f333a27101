import { shareFound, termsOf } from '../../../server/src/evidence/text/terms';
import {
  FORGET_MARKER,
  type PlannedFacts,
} from '../../../server/src/memory/statedFacts';
import type { Briefing } from '../briefing';
import { clausesIn } from '../planning/clauses';
import { trimPunctuation } from '../words';
import { HOME_PATTERN, isMemoryOn, parseMemories } from './recall';

const REMEMBER_REQUEST =
  /^(?:please,? |can you )?(?:remember|keep in mind|don['’]t forget)(?: that|:|,)? (?<fact>.+)/i;
const FORGET_REQUEST =
  /^(?:please,? |can you )?forget(?: that| about)? (?<subject>.+)/i;
const LASTING_FACT =
  /^(?:actually,? )?(?:I(?: now| always| usually| never| no longer| do not| don['’]t|['’]ve| have)? (?:live|moved|work|use|prefer|like|love|eat|drink|speak|drive|own)\b|I(?:['’]m| am)(?: not| no longer)? (?:an? |vegetarian|vegan|allergic|based)|my (?:(?:\w+['’]s )?(?:name|birthday)|home ?town|favou?rite \w+) is |my \w+ is (?:called|named) )/i;
const FACT_SEPARATOR = /,? and (?:that )?(?=I\b|my )/i;

/** A user has one value for each of these, so a new value contradicts the old. */
const SINGLE_VALUE_ATTRIBUTES = [
  HOME_PATTERN,
  /celsius|fahrenheit/i,
  /\bwork (at|for)\b/i,
];
const NEGATION = /\b(no longer|do not|don['’]t|not|never|now|actually)\b/gi;

/** Omits the value in "my X is Y", so that a new value has the same subject. */
function getSubject(fact: string): string {
  const attribute = /\bmy (.+?)(?:['’]s name)? is /i.exec(fact)?.[1];
  return (
    attribute?.toLowerCase() ??
    termsOf(fact.replace(NEGATION, ''), 'en').join(' ')
  );
}

function isContradiction(fact: string, memory: string): boolean {
  return (
    getSubject(fact) === getSubject(memory) ||
    SINGLE_VALUE_ATTRIBUTES.some(
      pattern => pattern.test(fact) && pattern.test(memory),
    )
  );
}

function findFact(clause: string, briefing: Briefing): string | undefined {
  const isStatement = LASTING_FACT.test(clause) && !clause.endsWith('?');
  return (
    REMEMBER_REQUEST.exec(clause)?.groups?.fact ??
    (isMemoryOn(briefing) && isStatement ? clause : undefined)
  );
}

/** The prompt's number for the first memory that satisfies `predicate`, or null. */
function findMemoryNumber(
  briefing: Briefing,
  predicate: (memory: string) => boolean,
): number | null {
  const index = parseMemories(briefing).findIndex(predicate);
  return index < 0 ? null : index + 1;
}

function containsTerms(memory: string, text: string): boolean {
  const terms = termsOf(text, 'en');
  return (
    terms.length > 0 && shareFound(terms, new Set(termsOf(memory, 'en'))) === 1
  );
}

function planClause(clause: string, briefing: Briefing): PlannedFacts {
  const subject = FORGET_REQUEST.exec(clause)?.groups?.subject;
  if (subject) {
    const replaces = findMemoryNumber(briefing, memory =>
      containsTerms(memory, subject),
    );
    return [{ text: FORGET_MARKER, replaces }];
  }
  const facts = findFact(clause, briefing)?.split(FACT_SEPARATOR) ?? [];
  return facts.map(fact => ({
    text: trimPunctuation(fact),
    replaces: findMemoryNumber(briefing, memory =>
      isContradiction(fact, memory),
    ),
  }));
}

interface FactExtraction {
  remember: PlannedFacts;
  /** The message without the clauses that state a fact. */
  remainingMessage: string;
}

export function extractFacts(briefing: Briefing): FactExtraction {
  const clauses = clausesIn(briefing.message);
  const remember = clauses.flatMap(clause => planClause(clause, briefing));
  const remainingMessage =
    remember.length > 0
      ? clauses
          .filter(clause => planClause(clause, briefing).length === 0)
          .join('\n')
      : briefing.message;
  return { remember, remainingMessage };
}
