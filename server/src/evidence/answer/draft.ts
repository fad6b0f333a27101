import type { Model } from '../../model/model';
import { settleClaim, type Claim, type Grounds } from '../claims';
import { pointedAt } from '../excerpt';
import type { Sentence } from '../sentences';
import { buildChartTile } from '../tiles/chart';
import { buildMetric } from '../tiles/metrics';
import { buildTable } from '../tiles/table';
import { settleEvent, timelineOf } from '../tiles/timeline';
import type { Piece } from '../view';
import { parseCardLines } from './cardLines';
import type { Part } from './parts';
import { partialAnswer, type AnswerReply } from './prompts';

export interface DraftCard {
  /** As the model wrote it: it is checked against the claims that stay on the card. */
  title: string;
  claims: Claim[];
}

/** What has passed the check, of all that one call has written so far. */
export interface Draft {
  cards: DraftCard[];
  disputed: Sentence[];
  visuals: Piece[];
}

/** Each streamed reply extends the previous one, so the check of each value is memoised. */
function createDraftBuilder(grounds: Grounds): (reply: AnswerReply) => Draft {
  function memoizeCheck<Reply, Result>(
    check: (reply: Reply, grounds: Grounds) => Result[],
  ): (reply: Reply | null | undefined) => Result[] {
    const cache = new Map<string, Result[]>();
    return reply => {
      const key = JSON.stringify(reply);
      const result = cache.get(key) ?? (reply ? check(reply, grounds) : []);
      cache.set(key, result);
      return result;
    };
  }
  const getClaims = memoizeCheck(settleClaim<Sentence>);
  const getMetrics = memoizeCheck(buildMetric);
  const getEvents = memoizeCheck(settleEvent);
  const getTables = memoizeCheck(buildTable);
  const getCharts = memoizeCheck(buildChartTile);
  return ({
    lines = [],
    disagree = [],
    figures = [],
    events = [],
    chart,
    table,
  }) => ({
    cards: parseCardLines(lines).map(({ title, claims }) => ({
      title,
      claims: claims.flatMap(getClaims),
    })),
    disputed: pointedAt(grounds.sentences, disagree),
    visuals: [
      ...figures.flatMap(getMetrics),
      ...getCharts(chart),
      ...getTables(table),
      ...timelineOf(events.flatMap(getEvents), grounds.say),
    ],
  });
}

/** Asks for one part, and hands on a new draft whenever a value of it is whole. */
export async function writeDraft(
  { request, sentences }: Part,
  grounds: Omit<Grounds, 'sentences'>,
  model: Model,
  onDraft: (draft: Draft) => void,
): Promise<void> {
  const buildDraft = createDraftBuilder({ ...grounds, sentences });
  let streamed: Record<string, unknown> = {};
  const reply = await model.ask({
    ...request,
    onValue([field, index], value) {
      const before = streamed[field];
      const earlier = Array.isArray(before) ? before.slice(0, index) : [];
      const grown = partialAnswer.safeParse({
        ...streamed,
        [field]: index === undefined ? value : [...earlier, value],
      });
      if (grown.success) {
        streamed = grown.data;
        onDraft(buildDraft(grown.data));
      }
    },
  });
  onDraft(buildDraft(reply));
}
