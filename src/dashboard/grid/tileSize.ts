import {
  CITATION_MARK,
  sectionOf,
  type TablePayload,
} from '@binnacle/protocol';
import { countSources } from '../citations/sources';
import { getTableShape } from '../table/useTable';
import type { TileSize } from './packing';
import type { Slot } from './slots';

const FULL_SPAN = 3;
/** Two columns of three, or half a row beside another tile of this span. */
const WIDE_SPAN = 1.5;
const COLUMN_WIDTH = 300;
const CHARACTERS_PER_LINE = 45;

/** Above these sizes, a single-column tile is much taller than its neighbours. */
const MAX_NARROW = { lineCount: 12, eventCount: 4, sourceCount: 2 };

/** The number of lines that `markdown` takes in a single-column tile. */
function estimateLineCount(markdown: string): number {
  return markdown
    .replace(CITATION_MARK, '[1]')
    .split('\n')
    .reduce(
      (count, line) => count + Math.ceil(line.length / CHARACTERS_PER_LINE),
      0,
    );
}

function getTableSpan(table: TablePayload): number {
  const { minWidth } = getTableShape(table, 1);
  return (
    [1, WIDE_SPAN, 2].find(span => minWidth <= span * COLUMN_WIDTH) ?? FULL_SPAN
  );
}

function getSpan({ type, order, content }: Slot): number {
  const section = sectionOf(order);
  if (type === 'card' && (section === 'answer' || section === 'notices')) {
    return FULL_SPAN;
  }
  switch (content?.type) {
    case 'table':
      return getTableSpan(content.payload);
    case 'card':
      return estimateLineCount(content.payload.body) > MAX_NARROW.lineCount
        ? WIDE_SPAN
        : 1;
    case 'timeline':
      return content.payload.items.length > MAX_NARROW.eventCount
        ? FULL_SPAN
        : 1;
    case 'citations':
      return countSources(content.payload) > MAX_NARROW.sourceCount
        ? FULL_SPAN
        : 1;
    default:
      return type === 'chart' ? WIDE_SPAN : 1;
  }
}

export function getTileSize(slot: Slot): TileSize {
  return { span: getSpan(slot), isShort: slot.type === 'metric' };
}
