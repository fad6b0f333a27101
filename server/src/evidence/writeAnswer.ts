import type { Output, StepContext, View } from '../agents/tool';
import { composeDrafts } from './answer/compose';
import { writeDraft, type Draft } from './answer/draft';
import { buildAnswerParts } from './answer/parts';
import { passageCard, rankFor, type Inquiry } from './bestPassage';
import { labelsIn, type Labels } from './labels';
import { problemOf } from './problemOf';
import { createNoticePiece } from './tiles/card';
import { ANSWER_SLOT, joinPieces, type Piece } from './view';

function answers({ tiles }: Piece): boolean {
  return tiles.some(({ key }) => key === ANSWER_SLOT.key);
}

/** Cards of detail are filler when there is no answer; a table or chart can be one. */
function orUnanswered(pieces: Piece[], say: Labels): Piece[] {
  const hasData = pieces.some(({ tiles }) => tiles[0]?.section === 'data');
  return hasData || pieces.some(answers)
    ? pieces
    : [
        createNoticePiece([say('unanswered')], {
          ...ANSWER_SLOT,
          title: say('unansweredTitle'),
        }),
      ];
}

/**
 * Answers the step's question from its sources. The best passage shows at once,
 * and each claim as soon as the model has written it and it has been checked.
 */
export async function writeAnswer(
  inquiry: Inquiry,
  step: StepContext,
): Promise<View & Output> {
  const { model, language, task } = step;
  const ranked = rankFor(inquiry, step);
  const passage = passageCard(ranked);
  step.show(joinPieces(passage, inquiry.sources));

  const say = await labelsIn(language, model);
  const parts = buildAnswerParts(inquiry.topic, ranked, step);
  const sentences = parts[0]?.sentences ?? [];
  const grounds = { sentences, question: task.question, language, say };
  const drafts = parts.map((): Draft => ({
    cards: [{ title: '', claims: [] }],
    disputed: [],
    visuals: [],
  }));

  // Values that arrive together are shown together.
  let pending: NodeJS.Immediate | undefined;
  function showSoon(): void {
    pending ??= setImmediate(() => {
      pending = undefined;
      const pieces = composeDrafts(drafts, grounds);
      const shown = pieces.some(answers) ? pieces : [...passage, ...pieces];
      step.show(joinPieces(shown, inquiry.sources));
    });
  }

  const outcomes = await Promise.allSettled(
    parts.map((part, index) =>
      writeDraft(part, grounds, model, draft => {
        drafts[index] = draft;
        showSoon();
      }),
    ),
  );
  clearImmediate(pending);

  const pieces = composeDrafts(drafts, grounds);
  const [problem] = outcomes.flatMap(outcome =>
    outcome.status === 'rejected' ? problemOf(outcome.reason) : [],
  );
  if (!problem) {
    return joinPieces(orUnanswered(pieces, say), inquiry.sources);
  }
  if (!pieces.some(answers)) {
    throw problem;
  }
  const notice = createNoticePiece([problem.message], {
    key: 'unfinished',
    section: 'notices',
    title: say('unfinished'),
  });
  return joinPieces([...pieces, notice], inquiry.sources);
}
