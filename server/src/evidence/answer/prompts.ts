import * as z from 'zod';
import type { ModelRequest } from '../../model/model';
import { chartReply, eventReply, figureReply, tableReply } from '../replies';
import { CLAIM_RULES, EVENTS_RULE, FIGURES_RULE, SOURCE_RULES } from '../rules';

const visualsReply = z.object({
  disagree: z.array(z.int()).max(4),
  figures: z.array(figureReply).max(3),
  events: z.array(eventReply).max(10),
  table: tableReply.nullable(),
  chart: chartReply.nullable(),
});

// Markdown lines with [id] marks cost about 15% fewer output tokens than an object for each claim.
const cardReply = z.object({ lines: z.array(z.string()).max(7) });

const answerReply = z.object({
  lines: z.array(z.string()).max(16),
  ...visualsReply.shape,
});

/** The whole answer, a part of it, or as much as has streamed in. */
export const partialAnswer = answerReply.partial();
export type AnswerReply = z.infer<typeof partialAnswer>;

export type AnswerPrompt = Omit<ModelRequest<AnswerReply>, 'input'>;

const LINES_RULE =
  'lines: a card is a headline of up to 7 words, then one line for each claim, ending in its ids: ["# Headline","A claim.[3]","Another claim.[5][8]"].';

const ANSWER_RULE =
  "The first card is the direct answer, in 1 to 3 claims. If the sentences don't answer the question, lines is [].";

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
${LINES_RULE}
${ANSWER_RULE}
Then up to 3 more cards of 1 or 2 claims, each on another side of the question or another story.
${VISUALS_RULES}`,
  schema: answerReply,
  maxTokens: 1100,
};

export const DIRECT_ANSWER: AnswerPrompt = {
  name: 'answer_direct',
  instructions: `Answer the question in one card. ${SOURCE_RULES}
${CLAIM_RULES}
${LINES_RULE}
${ANSWER_RULE}`,
  schema: cardReply,
  maxTokens: 300,
};

export const FURTHER_CARD: AnswerPrompt = {
  name: 'answer_detail',
  instructions: `Someone else gives the direct answer to the question. Add one card of detail that the asker would want next: a cause, condition, exception or consequence. ${SOURCE_RULES}
${CLAIM_RULES}
${LINES_RULE}
Write 1 to 3 claims. If the sentences have nothing on the question, lines is [].`,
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
