import { lineAfter, readBriefing, type Call } from '../briefing';
import type { Rule } from '../rule';
import { toolRules } from './toolRules';

export const argumentsRule: Rule = ({ input }) => {
  const { notes, findings } = readBriefing(input);
  const { tool, ...draft }: Call = JSON.parse(
    lineAfter('Draft', notes) ?? '{}',
  );
  return (
    toolRules.find(rule => rule.tool === tool)?.derive?.(draft, findings) ??
    draft
  );
};
