import { findingOf, removeRepeatedClaims, type Claim } from '../claims';
import type { Labels } from '../labels';
import { inTurns, shareOut } from '../lists';
import { cardOf } from '../tiles/card';
import { timelineOf } from '../tiles/timeline';
import type { Piece } from '../view';
import type { Window } from './notes';
import { pagesOf } from './places';

const USUAL_POINTS = 12;
const POINTS_PER_CARD = 8;
const MAX_METRICS = 6;
const MAX_EVENTS = 12;

/** The best of each window, at even steps through the text when there are too many. */
export function spreadOver<Item>(groups: Item[][], count: number): Item[] {
  const shares = shareOut(
    groups.filter(group => group.length > 0),
    count,
  );
  const fromBothEnds = shares.map((share, index) =>
    index < shares.length / 2 ? share : share.toReversed(),
  );
  return inTurns(fromBothEnds.map(inTurns)).slice(0, count);
}

/** Every window that was read gives at least one point, unless the overview made it. */
function pointsOf(
  windows: Window[],
  overview: Claim[],
  language: string,
): Claim[] {
  const each = Math.ceil(USUAL_POINTS / windows.length);
  return windows.flatMap(({ notes, sentences }) => {
    const placeOf = (claim: Claim): number =>
      sentences.findIndex(sentence => claim.sentences.includes(sentence));
    return removeRepeatedClaims(notes?.claims ?? [], language, overview)
      .slice(0, each)
      .sort((a, b) => placeOf(a) - placeOf(b));
  });
}

/** The key points, figures and dates of the windows that have been read so far. */
export function keyFacts(
  windows: Window[],
  overview: Claim[],
  language: string,
  say: Labels,
): Piece[] {
  const notes = windows.flatMap(window => window.notes ?? []);
  const points = pointsOf(windows, overview, language);
  const parts = Math.ceil(points.length / POINTS_PER_CARD);
  const cards = shareOut(points, parts).flatMap((claims, index) =>
    cardOf(claims.map(findingOf), {
      key: `points-${index}`,
      section: 'detail',
      title: say(parts > 1 ? 'pointsPart' : 'points', {
        part: index + 1,
        parts,
      }),
      caption: pagesOf(
        claims.flatMap(({ sentences }) => sentences),
        say,
      ),
      asList: true,
    }),
  );
  return [
    ...cards,
    ...spreadOver(
      notes.map(({ metrics }) => metrics),
      MAX_METRICS,
    ),
    ...timelineOf(
      spreadOver(
        notes.map(({ events }) => events),
        MAX_EVENTS,
      ),
      say,
    ),
  ];
}
