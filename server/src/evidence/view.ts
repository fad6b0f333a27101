import type { Output, Slot, View } from '../agents/tool';
import { withUncited } from './citation';
import { distinctBy } from './lists';
import type { Source } from './source';

/** Where the best passage stands, until the answer takes its place. */
export const ANSWER_SLOT = {
  key: 'answer',
  type: 'card',
  section: 'answer',
} as const satisfies Slot;

/** One tile or a few, with all that they rest on and hand on. */
export type Piece = View & Partial<Output>;

export function joinPieces(pieces: Piece[], sources: Source[]): View & Output {
  const tiles = pieces.flatMap(piece => piece.tiles);
  return {
    tiles: distinctBy(tiles, ({ key }) => key),
    citations: withUncited(
      pieces.flatMap(({ citations = [] }) => citations),
      sources,
    ),
    findings: pieces.flatMap(({ findings = [] }) => findings),
    tables: pieces.flatMap(({ tables = [] }) => tables),
  };
}
