import type { Rule } from '../rule';
import { parseEvidencePrompt, type EvidencePrompt } from './evidencePrompt';
import { extractEvents } from './history';
import { extractFigures } from './measures';
import {
  rankByImportance,
  rankByRelevance,
  createCardLines,
  createClaim,
  selectTopLines,
} from './ranking';
import { selectVisuals } from './visuals';

function createRule(rule: (prompt: EvidencePrompt) => unknown): Rule {
  return ({ input }) => rule(parseEvidencePrompt(input));
}

/** Uses the top source's top lines, excluding those already in the table or chart if others remain. */
function createDirectAnswer(prompt: EvidencePrompt): string[] {
  const { table, chart } = selectVisuals(prompt);
  const visualisedIds =
    table?.rows.flatMap(({ ids }) => ids) ?? chart?.points.map(({ id }) => id);
  const [topSourceLines = []] = rankByRelevance(prompt);
  if (topSourceLines.every(({ id }) => visualisedIds?.includes(id))) {
    return createCardLines(topSourceLines, 3);
  }
  return createCardLines(
    topSourceLines.filter(
      ({ id }, rank) => rank === 0 || !visualisedIds?.includes(id),
    ),
    visualisedIds ? 2 : 3,
  );
}

/** They quote and rearrange the sentences that they are given, and write none of their own. */
export const evidenceRules: Record<string, Rule> = {
  answer: createRule(prompt => ({
    lines: [
      ...createDirectAnswer(prompt),
      ...rankByRelevance(prompt)
        .slice(1, 4)
        .flatMap(lines => createCardLines(lines, 2)),
    ],
    ...selectVisuals(prompt),
  })),
  answer_direct: createRule(prompt => ({ lines: createDirectAnswer(prompt) })),
  answer_detail: createRule(prompt => ({
    lines: createCardLines(rankByRelevance(prompt)[0] ?? [], 3),
  })),
  answer_visuals: createRule(selectVisuals),

  summary_notes: createRule(prompt => {
    const ranked = rankByImportance(prompt);
    return {
      claims: ranked.slice(0, 6).map(createClaim),
      figures: extractFigures(ranked),
      events: extractEvents(ranked, 6),
    };
  }),
  summary_overview: createRule(prompt => ({
    claims: selectTopLines(rankByImportance(prompt), 2).map(createClaim),
  })),

  lead: createRule(({ lines }) => ({
    claims: lines
      .filter(({ isFirstInGroup }) => isFirstInGroup)
      .slice(0, 5)
      .map(createClaim),
  })),
};
