import { sectionOf, type TablePayload } from '@binnacle/protocol';
import { columnsOf } from '../table/columns';
import { CELL_FONT_SIZE, columnWidths } from '../table/columnWidths';
import type { Slot } from './slots';

const WHOLE_ROW = 3;
/** Two columns of three, or half a row beside another of its kind. */
const WIDE = 1.5;
const COLUMN_WIDTH = 300;
const LONG_BODY = 700;

function tableSpan(table: TablePayload): number {
  const { total } = columnWidths(columnsOf(table), CELL_FONT_SIZE);
  return [1, WIDE, 2].find(span => total <= span * COLUMN_WIDTH) ?? WHOLE_ROW;
}

/** How many columns a tile needs at least. */
export function spanOf({ type, order, content }: Slot): number {
  const section = sectionOf(order);
  if (type === 'card' && (section === 'answer' || section === 'notices')) {
    return WHOLE_ROW;
  }
  if (content?.type === 'table') {
    return tableSpan(content.payload);
  }
  if (content?.type === 'card') {
    return content.payload.body.length > LONG_BODY ? WIDE : 1;
  }
  return type === 'chart' ? WIDE : 1;
}
