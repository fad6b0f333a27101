import { termsOf } from '../../../server/src/evidence/text/terms';
import type { PlannedFacts } from '../../../server/src/memory/statedFacts';
import type { Briefing } from '../briefing';
import { clausesIn } from '../planning/clauses';
import { trimPunctuation } from '../words';
import { HOME_PATTERN, isMemoryOn, parseMemories } from './recall';

const REMEMBER_REQUEST =
  /^(?:please,? |can you )?(?:remember|keep in mind|don['’]t forget)(?: that|:|,)? (?<fact>.+)/i;
const LASTING_FACT =
  /^(?:actually,? )?(?:I(?: now| always| usually| never| no longer| do not| don['’]t|['’]ve| have)? (?:live|moved|work|use|prefer|like|love|eat|drink|speak|drive|own)\b|I(?:['’]m| am)(?: not| no longer)? (?:an? |vegetarian|vegan|allergic|based)|my (?:name|home ?town|birthday|favourite \w+) is )/i;
const FACT_SEPARATOR = /,? and (?:that )?(?=I\b|my )/i;

/** A user has one value for each of these, so a new value contradicts the old. */
const SINGLE_VALUE_ATTRIBUTES = [
  HOME_PATTERN,
  /celsius|fahrenheit/i,
  /\bmy name is\b/i,
  /\bmy birthday is\b/i,
  /\bwork (at|for)\b/i,
];
const NEGATION = /\b(no longer|do not|don['’]t|not|never|now|actually)\b/gi;

function getSubject(fact: string): string {
  return termsOf(fact.replace(NEGATION, ''), 'en').join(' ');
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

interface FactExtraction {
  remember: PlannedFacts;
  /** The message without the clauses that state a fact. */
  remainingMessage: string;
}

export function extractFacts(briefing: Briefing): FactExtraction {
  const memories = parseMemories(briefing);
  const clauses = clausesIn(briefing.message);
  const remember = clauses
    .flatMap(clause => findFact(clause, briefing)?.split(FACT_SEPARATOR) ?? [])
    .map(fact => {
      const index = memories.findIndex(memory => isContradiction(fact, memory));
      return {
        text: trimPunctuation(fact),
        replaces: index < 0 ? null : index + 1,
      };
    });
  const remainingMessage =
    remember.length > 0
      ? clauses.filter(clause => !findFact(clause, briefing)).join('\n')
      : briefing.message;
  return { remember, remainingMessage };
}
