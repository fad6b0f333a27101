import type { Model } from '../../model/model';
import { settleClaim, type Claim, type Grounds } from '../claims';
import { pointedAt } from '../excerpt';
import type { CardReply } from '../replies';
import type { Sentence } from '../sentences';
import { chartOf } from '../tiles/chart';
import { buildMetric } from '../tiles/metrics';
import { buildTable } from '../tiles/table';
import { settleEvent, timelineOf } from '../tiles/timeline';
import type { Piece } from '../view';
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

/** Each reply is a little longer than the last, so what was checked before is remembered. */
function createDrafter(grounds: Grounds): (reply: AnswerReply) => Draft {
  function once<Reply, Result>(
    settle: (reply: Reply, grounds: Grounds) => Result[],
  ): (reply: Reply | null | undefined) => Result[] {
    const known = new Map<string, Result[]>();
    return reply => {
      const key = JSON.stringify(reply);
      const result = known.get(key) ?? (reply ? settle(reply, grounds) : []);
      known.set(key, result);
      return result;
    };
  }
  const claim = once(settleClaim<Sentence>);
  const metric = once(buildMetric);
  const event = once(settleEvent);
  const table = once(buildTable);
  const chart = once(chartOf);
  const card = ({
    title = '',
    claims = [],
  }: Partial<CardReply>): DraftCard => ({
    title,
    claims: claims.flatMap(claim),
  });
  return ({
    more = [],
    disagree = [],
    figures = [],
    events = [],
    ...reply
  }) => ({
    cards: [reply, ...more].map(card),
    disputed: pointedAt(grounds.sentences, disagree),
    visuals: [
      ...figures.flatMap(metric),
      ...chart(reply.chart),
      ...table(reply.table),
      ...timelineOf(events.flatMap(event), grounds.say),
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
  const draftOf = createDrafter({ ...grounds, sentences });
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
        onDraft(draftOf(grown.data));
      }
    },
  });
  onDraft(draftOf(reply));
}
