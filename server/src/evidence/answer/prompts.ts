import * as z from 'zod';
import type { ModelRequest } from '../../model/model';
import {
  cardReply,
  chartReply,
  eventReply,
  figureReply,
  tableReply,
} from '../replies';
import { CLAIM_RULES, EVENTS_RULE, FIGURES_RULE, SOURCE_RULES } from '../rules';

const visualsReply = z.object({
  disagree: z.array(z.int()).max(4),
  figures: z.array(figureReply).max(3),
  events: z.array(eventReply).max(10),
  table: tableReply.nullable(),
  chart: chartReply.nullable(),
});

const answerReply = z.object({
  ...cardReply.shape,
  more: z.array(cardReply).max(3),
  ...visualsReply.shape,
});

/** The whole answer, a part of it, or as much as has streamed in. */
export const partialAnswer = answerReply.partial();
export type AnswerReply = z.infer<typeof partialAnswer>;

export type AnswerPrompt = Omit<ModelRequest<AnswerReply>, 'input'>;

const ANSWER_RULE = `title: a headline of up to 7 words.
claims: the direct answer first. If the sentences don't answer the question, give no claims. Else 1 to 3.`;

const VISUALS_RULES = `disagree: the ids of sentences in which different sources contradict each other.
Of the next four, fill only what the question calls for. Leave the rest [] or null.
${FIGURES_RULE}
${EVENTS_RULE} For a history or schedule.
table: for a comparison. One row per thing, its name first, then one short cell per column, "" if unknown.
chart: for one measure over time or across things. x is a date or name, y the figure as written.`;

export const WHOLE_ANSWER: AnswerPrompt = {
  name: 'answer',
  instructions: `Answer the question as a brief dashboard. ${SOURCE_RULES}
${CLAIM_RULES}
${ANSWER_RULE}
more: up to 3 cards of 1 or 2 claims, each on another side of the question or another story.
${VISUALS_RULES}`,
  schema: answerReply,
  maxTokens: 1100,
};

export const DIRECT_ANSWER: AnswerPrompt = {
  name: 'answer_direct',
  instructions: `Answer the question. ${SOURCE_RULES}
${CLAIM_RULES}
${ANSWER_RULE}`,
  schema: cardReply,
  maxTokens: 300,
};

export const FURTHER_CARD: AnswerPrompt = {
  name: 'answer_detail',
  instructions: `Someone else gives the direct answer to the question. Add one card of detail that the asker would want next: a cause, condition, exception or consequence. ${SOURCE_RULES}
${CLAIM_RULES}
title: a headline of up to 7 words.
claims: 1 to 3, or none if the sentences have nothing on the question.`,
  schema: cardReply,
  maxTokens: 300,
};

export const VISUALS: AnswerPrompt = {
  name: 'answer_visuals',
  instructions: `Pick the data for a dashboard that answers the question. ${SOURCE_RULES}
${VISUALS_RULES}`,
  schema: visualsReply,
  maxTokens: 700,
};
