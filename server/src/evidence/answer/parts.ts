import { getZonedDate } from '@binnacle/protocol';
import type { StepContext } from '../../agents/tool';
import type { ModelRequest } from '../../model/model';
import { excerptOf } from '../excerpt';
import { shareOut } from '../lists';
import type { Passage } from '../passages';
import { briefly, languageRule, questionLine } from '../rules';
import type { Sentence } from '../sentences';
import { selectPassages } from './promptBudget';
import {
  DIRECT_ANSWER,
  FURTHER_CARD,
  VISUALS,
  WHOLE_ANSWER,
  type AnswerPrompt,
  type AnswerReply,
} from './prompts';

/** One call to the model, and the sentences that it may cite. */
export interface Part {
  request: ModelRequest<AnswerReply>;
  sentences: Sentence[];
}

const MAX_FURTHER_CARDS = 2;
/** Caps the reply's part of the window, so that a small window still holds passages. */
const MAX_REPLY_FRACTION = 0.3;
/** The very best passages are left to the direct answer. */
const DIRECT_PASSAGES = 2;

function buildInput(
  topic: string,
  excerpt: string,
  { task, language }: StepContext,
): string {
  const today = getZonedDate(task.askedAt, task.timezone);
  return `${excerpt}
Today: ${today}
${questionLine(task)}
Cover only this part of it: ${briefly(topic)}
${languageRule(language)}`.trimStart();
}

/** Avoids the sources that the direct answer is likely to cite: the top-ranked and the first in the prompt. */
function selectDetailPassages(rankedPassages: Passage[]): Passage[] {
  const passages = rankedPassages.toSorted((a, b) => a.position - b.position);
  const directSources = [rankedPassages[0]?.source, passages[0]?.source];
  const candidates = passages.filter(
    passage => rankedPassages.indexOf(passage) >= DIRECT_PASSAGES,
  );
  const fromOtherSources = candidates.filter(
    ({ source }) => !directSources.includes(source),
  );
  return fromOtherSources.length > 0 ? fromOtherSources : candidates;
}

/** Returns one request, or up to four concurrent ones when `model.concurrency` is above 1. */
export function buildAnswerParts(
  topic: string,
  rankedPassages: Passage[],
  step: StepContext,
): Part[] {
  const { model } = step;
  const maxReplyTokens = Math.floor(model.contextTokens * MAX_REPLY_FRACTION);

  function buildPart(prompt: AnswerPrompt, partPassages: Passage[]): Part {
    const { text, sentences } = excerptOf(partPassages);
    const input = buildInput(topic, text, step);
    const maxTokens = Math.min(prompt.maxTokens, maxReplyTokens);
    return { request: { ...prompt, input, maxTokens }, sentences };
  }

  const emptyRequest = buildPart(WHOLE_ANSWER, []).request;
  const passages = selectPassages(rankedPassages, emptyRequest, model);
  if (passages.length === 0) {
    return [];
  }
  if (model.concurrency === 1) {
    return [buildPart(WHOLE_ANSWER, passages)];
  }
  // Detail cards get disjoint, contiguous slices, so that they do not overlap.
  const detailPassages = selectDetailPassages(passages);
  return [
    buildPart(DIRECT_ANSWER, passages),
    buildPart(VISUALS, passages),
    ...shareOut(detailPassages, MAX_FURTHER_CARDS).map(slice =>
      buildPart(FURTHER_CARD, slice),
    ),
  ];
}
