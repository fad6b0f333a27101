import { createContext, memo, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles } from '../../theme';
import { CitationMarks } from '../citations/CitationMarks';
import { alignmentOf, cellText, type Column } from './columns';
import { CELL_PADDING } from './columnWidths';
import type { SortedList } from './lazySortedList';
import type { TableShape } from './useTable';

const LINE_HEIGHT = 18;
const ROW_PADDING = 9;

/** The height of a single-line row, including its border. */
export function getRowHeight(fontScale: number): number {
  return LINE_HEIGHT * fontScale + 2 * ROW_PADDING + 1;
}

/**
 * The row index at each position. Only the cells' contents read it, so sorting
 * and filtering replace text without re-rendering any view.
 */
export const RowOrderContext = createContext<SortedList | undefined>(undefined);

/** -1 if no row is at `position`. */
function useRowIndex(position: number): number {
  return useContext(RowOrderContext)?.getItem(position) ?? -1;
}

function CellValue({
  column,
  position,
}: {
  column: Column;
  position: number;
}): string {
  return cellText(column.cells[useRowIndex(position)] ?? null, column);
}

function RowCitations({
  idsByRow,
  position,
}: {
  idsByRow: string[][];
  position: number;
}): ReactElement {
  return <CitationMarks ids={idsByRow[useRowIndex(position)]} />;
}

interface TableRowProps {
  shape: TableShape;
  /** A position in `RowOrderContext`. */
  position: number;
}

function Cells({ shape, position }: TableRowProps): ReactElement {
  const styles = useStyles();
  const { columns, sizes, citing } = shape;
  return (
    <View role="row" style={styles.row}>
      {columns.map((column, index) => (
        <Text
          key={index}
          role="cell"
          variant="small"
          tabular={column.type !== 'text'}
          align={alignmentOf(column)}
          numberOfLines={shape.uniform ? 1 : undefined}
          style={[styles.cell, sizes[index]]}
        >
          <CellValue column={column} position={position} />
        </Text>
      ))}
      {citing && (
        <Text role="cell" variant="small" style={citing.size}>
          <RowCitations idsByRow={citing.rows} position={position} />
        </Text>
      )}
    </View>
  );
}

export const TableRow = memo(Cells);

const useStyles = makeStyles(({ colors, fontScale }) => ({
  row: {
    minHeight: getRowHeight(fontScale),
    flexDirection: 'row',
    paddingVertical: ROW_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  cell: { paddingHorizontal: CELL_PADDING },
}));
