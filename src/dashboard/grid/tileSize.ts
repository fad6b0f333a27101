import { sectionOf, type TablePayload } from '@binnacle/protocol';
import { countSources } from '../citations/sources';
import { columnsOf } from '../table/columns';
import { CELL_FONT_SIZE, measureColumns } from '../table/columnWidths';
import type { TileSize } from './packing';
import type { Slot } from './slots';

const FULL_SPAN = 3;
/** Two columns of three, or half a row beside another tile of this span. */
const WIDE_SPAN = 1.5;
const COLUMN_WIDTH = 300;

/** Above these sizes, a single-column tile is much taller than its neighbours. */
const MAX_NARROW = { bodyLength: 700, eventCount: 4, sourceCount: 2 };

function getTableSpan(table: TablePayload): number {
  const { total } = measureColumns(columnsOf(table), CELL_FONT_SIZE);
  return (
    [1, WIDE_SPAN, 2].find(span => total <= span * COLUMN_WIDTH) ?? FULL_SPAN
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
      return content.payload.body.length > MAX_NARROW.bodyLength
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
