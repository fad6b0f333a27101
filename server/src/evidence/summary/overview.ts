import type { StepContext } from '../../agents/tool';
import { Problem } from '../../problem';
import { settleClaim, removeRepeatedClaims, type Claim } from '../claims';
import { excerptOf, fitPassages, roomFor } from '../excerpt';
import type { Passage } from '../passages';
import { problemOf } from '../problemOf';
import { spreadOver } from './keyFacts';
import type { Notes } from './notes';
import { inputOf, OVERVIEW } from './prompts';

const MAX_CLAIMS = 60;

/** The sentences behind as many claims as fit, drawn from the whole of the text. */
function keyPassages(
  passages: Passage[],
  notes: Notes[],
  tokens: number,
  count: number,
): Passage[] {
  const claims = spreadOver(
    notes.map(each => each.claims),
    count,
  );
  const cited = new Set(claims.flatMap(({ sentences }) => sentences));
  const key = passages.flatMap((passage): Passage[] => {
    const [first, ...rest] = passage.sentences.filter(each => cited.has(each));
    return first ? [{ ...passage, sentences: [first, ...rest] }] : [];
  });
  const fitted = fitPassages(key, tokens);
  return fitted.length === key.length || count === 1
    ? fitted
    : keyPassages(passages, notes, tokens, Math.floor(count * 0.8));
}

/** If the model writes nothing that holds, the first key point serves. */
export async function writeOverview(
  passages: Passage[],
  notes: Notes[],
  step: StepContext,
): Promise<Claim[]> {
  const { model, language } = step;
  const room = roomFor({ ...OVERVIEW, input: inputOf('', step) }, model);
  const { text, sentences } = excerptOf(
    keyPassages(passages, notes, room, MAX_CLAIMS),
  );
  const reply = await model
    .ask({ ...OVERVIEW, input: inputOf(text, step) })
    .catch(problemOf);
  const claims = (reply instanceof Problem ? [] : reply.claims).flatMap(claim =>
    settleClaim(claim, { sentences, language }),
  );
  return claims.length > 0
    ? removeRepeatedClaims(claims, language)
    : notes.flatMap(each => each.claims).slice(0, 1);
}
