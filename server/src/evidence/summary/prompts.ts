import * as z from 'zod';
import type { StepContext } from '../../agents/tool';
import { claimReply, eventReply, figureReply } from '../replies';
import {
  CLAIM_RULES,
  EVENTS_RULE,
  FIGURES_RULE,
  languageRule,
  questionLine,
  SOURCE_RULES,
} from '../rules';

export const NOTES = {
  name: 'summary_notes',
  instructions: `Take notes on this text for a summary. It may be one part of a longer text. ${SOURCE_RULES}
${CLAIM_RULES}
claims: its key points, up to 8, the most important first.
${FIGURES_RULE} Up to 3, or none.
${EVENTS_RULE} Up to 6 that matter, or none.`,
  schema: z.object({
    claims: z.array(claimReply).max(8),
    figures: z.array(figureReply).max(3),
    events: z.array(eventReply).max(6),
  }),
  maxTokens: 800,
};

export const OVERVIEW = {
  name: 'summary_overview',
  instructions: `These are the key sentences of a text. Write its overview in 1 to 3 claims: what it is about, then what it concludes. ${SOURCE_RULES}
${CLAIM_RULES}`,
  schema: z.object({ claims: z.array(claimReply).max(3) }),
  maxTokens: 300,
};

export function inputOf(
  excerpt: string,
  { task, language }: StepContext,
): string {
  return `${excerpt}\n${questionLine(task)}\n${languageRule(language)}`.trimStart();
}
