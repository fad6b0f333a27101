import type { Labels } from '../labels';
import type { Sentence } from '../sentences';
import type { Source } from '../source';
import { createNoticePiece } from '../tiles/card';
import type { Piece } from '../view';
import type { Window } from './notes';

const OPENING = /^.{0,60}(?= |$)|^.{60}/u;

function openingOf({ text }: Sentence): string {
  const opening = OPENING.exec(text)?.[0] ?? '';
  return opening === text ? text : `${opening}…`;
}

/** The pages that a run of sentences spans, where its source has pages. */
export function pagesOf(
  sentences: Sentence[],
  say: Labels,
): string | undefined {
  const [start, end] = [sentences[0], sentences.at(-1)];
  if (!start?.page || !end?.page || start.source !== end.source) {
    return undefined;
  }
  return start.page === end.page
    ? say('page', { page: start.page })
    : say('pages', { first: start.page, last: end.page });
}

function unreadPlaces(
  source: Source,
  windows: Window[],
  say: Labels,
): string[] {
  const runs: Sentence[][] = [[]];
  let last: Sentence | undefined;
  for (const window of windows) {
    const own = window.sentences.filter(each => each.source === source);
    last = own.at(-1) ?? last;
    if (window.notes) {
      runs.push([]);
    } else {
      runs.at(-1)?.push(...own);
    }
  }
  const places = runs.flatMap(run => {
    const [start, end] = [run[0], run.at(-1)];
    return start && end
      ? (pagesOf(run, say) ??
          say('stretch', { first: openingOf(start), last: openingOf(end) }))
      : [];
  });
  if (source.truncated && last) {
    places.push(
      last.page
        ? say('afterPage', { page: last.page })
        : say('afterText', { last: openingOf(last) }),
    );
  }
  return places;
}

/** Names each stretch of the sources that the summary doesn't cover. */
export function unreadNotice(
  sources: Source[],
  windows: Window[],
  cause: string,
  say: Labels,
): Piece[] {
  const places = sources.flatMap(source =>
    unreadPlaces(source, windows, say).map(
      place => `${source.title}: ${place}`,
    ),
  );
  return places.length > 0
    ? [
        createNoticePiece([...places, cause], {
          key: 'unread',
          section: 'notices',
          title: say('unread'),
        }),
      ]
    : [];
}
