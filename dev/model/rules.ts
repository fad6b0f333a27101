import { analysisRule } from './data/analysisRule';
import { seriesRule } from './data/seriesRule';
import { evidenceRules } from './evidence/rules';
import { generateHandler } from './handlers/handlerRule';
import { argumentsRule } from './planning/argumentsRule';
import { planRule } from './planning/planRule';
import { replyRule } from './replyRule';
import type { Rule } from './rule';

/** One rule for each schema name. */
export const modelRules: Record<string, Rule> = {
  plan: planRule,
  arguments: argumentsRule,
  reply: replyRule,
  handler: generateHandler,
  analysis: analysisRule,
  series: seriesRule,
  health_check: () => ({ status: 'ok' }),
  ...evidenceRules,
  // It knows no other language, so the phrases go back as they came.
  phrases: ({ input }) => JSON.parse(input),
};
