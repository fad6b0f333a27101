import type { TablePayload } from '@binnacle/protocol';
import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { useChoices } from '../choices';
import { MARK_WIDTH } from '../citations/CitationMarks';
import { columnsOf, type Column } from './columns';
import { CELL_FONT_SIZE, CELL_PADDING, measureColumns } from './columnWidths';
import type { SortedList } from './lazySortedList';
import { sortRows, type Sort } from './sorting';

/** Fits the heading, or two citation marks on a line. */
const SOURCE_COLUMN_WIDTH = 2.5 * MARK_WIDTH;

/** What a table's header and rows share. */
export interface TableShape {
  columns: Column[];
  sizes: ViewStyle[];
  /** Present when rows cite sources, in a last column of their own. */
  citing?: { rows: string[][]; size: ViewStyle };
  /** Below this width, in dp, the table scrolls horizontally. */
  minWidth: number;
  /** Every row is one line high. */
  uniform: boolean;
}

export function getTableShape(
  table: TablePayload,
  fontScale: number,
): TableShape {
  const columns = columnsOf(table);
  const { sizes, total, wraps } = measureColumns(
    columns,
    CELL_FONT_SIZE * fontScale,
  );
  const rows = table.rowCitations ?? [];
  const size = {
    width: SOURCE_COLUMN_WIDTH * fontScale,
    marginLeft: CELL_PADDING,
  };
  const citing = rows.some(ids => ids.length > 0) ? { rows, size } : undefined;
  return {
    columns,
    sizes: sizes.map(minSize => ({ ...minSize, flexGrow: minSize.width })),
    citing,
    minWidth: total + (citing ? size.width + size.marginLeft : 0),
    uniform: !wraps && !citing,
  };
}

// A tile and its full view show the same order, so they share one list.
const rowsCache = new WeakMap<
  TablePayload,
  { sort?: Sort; rows: SortedList }
>();

function getSortedRows(table: TablePayload, sort?: Sort): SortedList {
  const cached = rowsCache.get(table);
  if (cached && cached.sort === sort) {
    return cached.rows;
  }
  const rows = sortRows(columnsOf(table), sort);
  rowsCache.set(table, { sort, rows });
  return rows;
}

/** A table's shape, and its row indexes in the order that the user chose. */
export function useTable(
  id: string,
  table: TablePayload,
): { shape: TableShape; rows: SortedList } {
  const { fontScale } = useTheme();
  const { sort } = useChoices(id);
  return {
    shape: useMemo(() => getTableShape(table, fontScale), [table, fontScale]),
    rows: getSortedRows(table, sort),
  };
}
