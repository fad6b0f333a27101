import { textWidth, widestOf } from '../textWidth';
import type { Column } from './columns';

export const CELL_FONT_SIZE = 13;
export const CELL_PADDING = 6;
export const SORT_ARROW = 14;
/** In ems. Longer text wraps. */
const WIDEST_TEXT = 18;
const WIDEST_HEADING = 10;
const MEASURED_CHARACTERS = 80;

export interface ColumnWidths {
  widths: number[];
  total: number;
  /** Some row may need more than one line. */
  wraps: boolean;
}

export function columnWidths(
  columns: Column[],
  fontSize: number,
): ColumnWidths {
  const measured = columns.map(({ name, samples }) => {
    const starts = samples.map(text => text.slice(0, MEASURED_CHARACTERS));
    const content = widestOf(starts, fontSize);
    const room = Math.max(
      Math.min(content, WIDEST_TEXT * fontSize),
      Math.min(textWidth(name, fontSize), WIDEST_HEADING * fontSize) +
        SORT_ARROW,
    );
    return { width: room + 2 * CELL_PADDING, wraps: content > room };
  });
  return {
    widths: measured.map(({ width }) => width),
    total: measured.reduce((total, { width }) => total + width, 0),
    wraps: measured.some(({ wraps }) => wraps),
  };
}
