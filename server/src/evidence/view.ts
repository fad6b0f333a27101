import type { Output, Slot, Tile, View } from '../agents/tool';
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

/** Equal for metrics that differ only in their source. */
function getContentKey({ key, type, payload }: Tile): string {
  return type === 'metric'
    ? `${payload.label} ${payload.value} ${payload.unit}`
    : key;
}

export function joinPieces(pieces: Piece[], sources: Source[]): View & Output {
  const tiles = distinctBy(
    pieces.flatMap(piece => piece.tiles),
    ({ key }) => key,
  );
  return {
    tiles: distinctBy(tiles, getContentKey),
    citations: withUncited(
      pieces.flatMap(({ citations = [] }) => citations),
      sources,
    ),
    findings: pieces.flatMap(({ findings = [] }) => findings),
    tables: pieces.flatMap(({ tables = [] }) => tables),
  };
}
