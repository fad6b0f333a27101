import { textWidth, widestOf } from '../textWidth';
import { alignmentOf, type Column } from './columns';

export const CELL_FONT_SIZE = 13;
export const CELL_PADDING = 6;
export const SORT_ARROW = 14;
/** In ems. Longer text wraps. */
const WIDEST_TEXT = 18;
const WIDEST_HEADING = 10;
const MEASURED_CHARACTERS = 80;
/** Keeps text clear of the right-aligned numbers before it. */
const INDENT = 12;

interface ColumnWidths {
  sizes: { width: number; marginLeft: number }[];
  total: number;
  /** Some row may need more than one line. */
  wraps: boolean;
}

export function columnWidths(
  columns: Column[],
  fontSize: number,
): ColumnWidths {
  const measured = columns.map((column, index) => {
    const { name, samples } = column;
    const before = columns[index - 1];
    const indented =
      before &&
      alignmentOf(before) === 'right' &&
      alignmentOf(column) === 'left';
    const starts = samples.map(text => text.slice(0, MEASURED_CHARACTERS));
    const content = widestOf(starts, fontSize);
    const room = Math.max(
      Math.min(content, WIDEST_TEXT * fontSize),
      Math.min(textWidth(name, fontSize), WIDEST_HEADING * fontSize) +
        SORT_ARROW,
    );
    const size = {
      width: room + 2 * CELL_PADDING,
      marginLeft: indented ? INDENT : 0,
    };
    return { size, wraps: content > room };
  });
  return {
    sizes: measured.map(({ size }) => size),
    total: measured.reduce(
      (total, { size }) => total + size.width + size.marginLeft,
      0,
    ),
    wraps: measured.some(({ wraps }) => wraps),
  };
}
