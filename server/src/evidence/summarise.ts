import type { Output, StepContext, View } from '../agents/tool';
import { Problem } from '../problem';
import { passageCard } from './bestPassage';
import { findingOf } from './claims';
import { labelsIn } from './labels';
import { buildPassages } from './passages';
import type { Source } from './source';
import { keyFacts } from './summary/keyFacts';
import { takeNotes, windowsFor } from './summary/notes';
import { writeOverview } from './summary/overview';
import { unreadNotice } from './summary/places';
import { cardOf } from './tiles/card';
import { ANSWER_SLOT, joinPieces } from './view';

/**
 * Reads the sources from start to end, one window at a time, and gives an
 * overview with key points, figures and dates, each cited and checked.
 */
export async function summarise(
  sources: Source[],
  step: StepContext,
): Promise<View & Output> {
  const { language, model } = step;
  const passages = buildPassages(sources, language);
  const opening = passageCard(passages);
  step.show(joinPieces(opening, sources));

  const say = await labelsIn(language, model);
  const windows = windowsFor(passages, step);
  const problem = await takeNotes(windows, step, say, () =>
    step.show(
      joinPieces(
        [...opening, ...keyFacts(windows, [], language, say)],
        sources,
      ),
    ),
  );
  const notes = windows.flatMap(window => window.notes ?? []);
  if (!notes.some(({ claims }) => claims.length > 0)) {
    throw (
      problem ??
      new Problem('nothing_to_summarise', 'There is no text to summarise.')
    );
  }

  const overview = await writeOverview(passages, notes, step);
  return joinPieces(
    [
      ...cardOf(overview.map(findingOf), {
        ...ANSWER_SLOT,
        title: say('overview'),
      }),
      ...unreadNotice(
        sources,
        windows,
        problem?.message ?? say('tooLong'),
        say,
      ),
      ...keyFacts(windows, overview, language, say),
    ],
    sources,
  );
}
