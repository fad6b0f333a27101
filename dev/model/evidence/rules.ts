import type { Rule } from '../rule';
import { groupBy, readBrief, type Brief } from './brief';
import { eventsFrom } from './history';
import { figuresFrom } from './measures';
import { byImportance, byRelevance, cardFrom, claimOf } from './picking';
import { visualsFor } from './visuals';

function fromBrief(rule: (brief: Brief) => unknown): Rule {
  return ({ input }) => rule(readBrief(input));
}

/** They quote and rearrange the sentences that they are given, and write none of their own. */
export const evidenceRules: Record<string, Rule> = {
  answer: fromBrief(brief => {
    const [best = [], ...others] = groupBy(
      byRelevance(brief),
      ({ group }) => group,
    );
    return {
      ...cardFrom(best, 3),
      more: others.slice(0, 2).map(lines => cardFrom(lines, 2)),
      ...visualsFor(brief),
    };
  }),
  answer_direct: fromBrief(brief => cardFrom(byRelevance(brief), 3)),
  answer_detail: fromBrief(brief => cardFrom(byRelevance(brief), 2)),
  answer_visuals: fromBrief(visualsFor),

  summary_notes: fromBrief(brief => {
    const ranked = byImportance(brief);
    return {
      claims: ranked.slice(0, 6).map(claimOf),
      figures: figuresFrom(ranked),
      events: eventsFrom(ranked, 6),
    };
  }),
  summary_overview: fromBrief(brief => ({
    claims: cardFrom(byImportance(brief), 2).claims,
  })),

  lead: fromBrief(({ lines }) => ({
    claims: lines
      .filter(({ opens }) => opens)
      .slice(0, 5)
      .map(claimOf),
  })),
};
