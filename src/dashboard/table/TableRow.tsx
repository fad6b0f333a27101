import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles } from '../../theme';
import { CitationMarks } from '../citations/CitationMarks';
import { alignmentOf, cellText } from './columns';
import { CELL_PADDING } from './columnWidths';
import type { TableShape } from './useTable';

const LINE_HEIGHT = 18;
const ROW_PADDING = 9;

/** The height of a row of one line, with its rule. */
export function rowHeight(fontScale: number): number {
  return LINE_HEIGHT * fontScale + 2 * ROW_PADDING + 1;
}

interface TableRowProps {
  shape: TableShape;
  row: number;
}

function Cells({ shape, row }: TableRowProps): ReactElement {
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
          {cellText(column.cells[row] ?? null, column)}
        </Text>
      ))}
      {citing && (
        <Text role="cell" variant="small" style={citing.size}>
          <CitationMarks ids={citing.rows[row]} />
        </Text>
      )}
    </View>
  );
}

export const TableRow = memo(Cells);

const useStyles = makeStyles(({ colors, fontScale }) => ({
  row: {
    minHeight: rowHeight(fontScale),
    flexDirection: 'row',
    paddingVertical: ROW_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  cell: { paddingHorizontal: CELL_PADDING },
}));
