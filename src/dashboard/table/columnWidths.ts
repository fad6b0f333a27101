import { widestOf } from '../textWidth';
import { alignmentOf, type Column } from './columns';

export const CELL_FONT_SIZE = 13;
export const CELL_PADDING = 6;
export const SORT_ARROW = 14;
/** In ems. Longer text wraps. */
const MAX_TEXT_WIDTH = 18;
const MAX_HEADING_WIDTH = 10;
const MEASURED_CHARACTERS = 80;
/** Separates left-aligned text from the right-aligned column before it. */
const INDENT = 12;

interface ColumnWidths {
  sizes: { width: number; marginLeft: number }[];
  total: number;
  /** Some row may need more than one line. */
  wraps: boolean;
}

/** The smallest width at which `name` fits on two lines. */
function measureHeading(name: string, fontSize: number): number {
  const words = name.slice(0, MEASURED_CHARACTERS).split(' ');
  const widthsByBreak = words.map((_, index) =>
    widestOf(
      [words.slice(0, index).join(' '), words.slice(index).join(' ')],
      fontSize,
    ),
  );
  return Math.min(...widthsByBreak, MAX_HEADING_WIDTH * fontSize);
}

export function measureColumns(
  columns: Column[],
  fontSize: number,
): ColumnWidths {
  const measurements = columns.map((column, index) => {
    const previousColumn = columns[index - 1];
    const isIndented =
      previousColumn &&
      alignmentOf(previousColumn) === 'right' &&
      alignmentOf(column) === 'left';
    const prefixes = column.samples.map(text =>
      text.slice(0, MEASURED_CHARACTERS),
    );
    const contentWidth = widestOf(prefixes, fontSize);
    const innerWidth = Math.max(
      Math.min(contentWidth, MAX_TEXT_WIDTH * fontSize),
      measureHeading(column.name, fontSize) + SORT_ARROW,
    );
    const size = {
      width: innerWidth + 2 * CELL_PADDING,
      marginLeft: isIndented ? INDENT : 0,
    };
    return { size, wraps: contentWidth > innerWidth };
  });
  return {
    sizes: measurements.map(({ size }) => size),
    total: measurements.reduce(
      (total, { size }) => total + size.width + size.marginLeft,
      0,
    ),
    wraps: measurements.some(({ wraps }) => wraps),
  };
}
