import type { StepContext } from '../../agents/tool';
import type { ModelRequest } from '../../model/model';
import { excerptOf, fitPassages, roomFor } from '../excerpt';
import { shareOut } from '../lists';
import type { Passage } from '../passages';
import { briefly, languageRule, questionLine } from '../rules';
import type { Sentence } from '../sentences';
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
/** The very best passages are left to the direct answer. */
const DIRECT_PASSAGES = 2;

function inputOf(
  topic: string,
  excerpt: string,
  { task, language }: StepContext,
): string {
  const today = task.askedAt.toLocaleDateString('sv', {
    timeZone: task.timezone,
  });
  return `${excerpt}
Today: ${today}
${questionLine(task)}
Cover only this part of it: ${briefly(topic)}
${languageRule(language)}`.trimStart();
}

/** One call, or several that run side by side where the model server can take them. */
export function partsOf(
  topic: string,
  ranked: Passage[],
  step: StepContext,
): Part[] {
  const { model } = step;
  const room = roomFor(
    { ...WHOLE_ANSWER, input: inputOf(topic, '', step) },
    model,
  );
  const passages = fitPassages(ranked, room);
  const part = (prompt: AnswerPrompt, shown: Passage[]): Part => {
    const { text, sentences } = excerptOf(shown);
    return {
      request: { ...prompt, input: inputOf(topic, text, step) },
      sentences,
    };
  };
  if (passages.length === 0) {
    return [];
  }
  if (model.concurrency === 1) {
    return [part(WHOLE_ANSWER, passages)];
  }
  // No two further cards see the same passage, and neighbours stay together.
  const rest = passages
    .slice(DIRECT_PASSAGES)
    .sort((a, b) => a.position - b.position);
  return [
    part(DIRECT_ANSWER, passages),
    part(VISUALS, passages),
    ...shareOut(rest, MAX_FURTHER_CARDS).map(share =>
      part(FURTHER_CARD, share),
    ),
  ];
}
