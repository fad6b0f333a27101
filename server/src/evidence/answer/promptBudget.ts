import { countPromptCharacters } from '../../model/chatRequest';
import type { Model, ModelRequest } from '../../model/model';
import { excerptOf, fitPassages, roomFor } from '../excerpt';
import type { Passage } from '../passages';

const CHARACTERS_PER_TOKEN = 4;
const DEFAULT_CONTEXT_TOKENS = 4096;
/** Shared by a question's plan and answer. It grows in proportion to a larger window. */
const QUESTION_BUDGET_TOKENS = 3900;
/** Includes the catalogue of tools. */
export const PLAN_BUDGET_TOKENS = 1600;

/** Returns the top passages that fit both the context window and the rest of the prompt budget. */
export function selectPassages(
  rankedPassages: Passage[],
  emptyRequest: ModelRequest<unknown>,
  model: Model,
): Passage[] {
  const scale = Math.max(1, model.contextTokens / DEFAULT_CONTEXT_TOKENS);
  const maxExcerptLength =
    (QUESTION_BUDGET_TOKENS * scale - PLAN_BUDGET_TOKENS) *
      CHARACTERS_PER_TOKEN -
    countPromptCharacters(emptyRequest);
  const passages = fitPassages(rankedPassages, roomFor(emptyRequest, model));
  while (
    passages.length > 1 &&
    excerptOf(passages).text.length > maxExcerptLength
  ) {
    passages.pop();
  }
  return passages;
}
