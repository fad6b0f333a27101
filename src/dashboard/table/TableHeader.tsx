import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';
import { choose, useChoices } from '../choices';
import { alignmentOf, type Column } from './columns';
import { CELL_PADDING, SORT_ARROW } from './columnWidths';
import { getNextSort, type Sort } from './sorting';
import type { TableShape } from './useTable';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;
const ARROW_GAP = 2;

interface TableHeaderProps {
  id: string;
  shape: TableShape;
}

interface ColumnHeaderProps {
  tableId: string;
  column: Column;
  columnIndex: number;
  /** Defined only while the table is sorted by this column. */
  sort?: Sort;
  style?: ViewStyle;
}

const ColumnHeader = memo(function SortableHeader({
  tableId,
  column,
  columnIndex,
  sort,
  style,
}: ColumnHeaderProps): ReactElement {
  const styles = useStyles();
  const direction = sort?.direction;
  const align = alignmentOf(column);
  return (
    <View role="columnheader" aria-sort={direction} style={style}>
      <Touchable
        aria-label={`Sort by ${column.name || `column ${columnIndex + 1}`}`}
        accessibilityHint={direction && `Sorted ${direction}`}
        onPress={() =>
          choose(tableId, { sort: getNextSort(sort, columnIndex) })
        }
        style={[styles.heading, align === 'right' && styles.mirrored]}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={direction ? 'text' : 'quiet'}
          align={align}
          numberOfLines={3}
          style={styles.name}
        >
          {column.name}
        </Text>
        {direction && (
          <Icon name={ARROWS[direction]} size={SORT_ARROW - ARROW_GAP} />
        )}
      </Touchable>
    </View>
  );
});

export function TableHeader({ id, shape }: TableHeaderProps): ReactElement {
  const styles = useStyles();
  const { sort } = useChoices(id);
  return (
    <View role="row" style={styles.header}>
      {shape.columns.map((column, index) => (
        <ColumnHeader
          key={index}
          tableId={id}
          column={column}
          columnIndex={index}
          sort={sort?.column === index ? sort : undefined}
          style={shape.sizes[index]}
        />
      ))}
      {shape.citing && (
        <View role="columnheader" style={[styles.heading, shape.citing.size]}>
          <Text variant="caption" weight="semibold" color="quiet">
            Source
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  header: {
    flexDirection: 'row',
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
  heading: {
    minHeight: size.touch,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ARROW_GAP,
    padding: CELL_PADDING,
    borderRadius: radius.small,
  },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
}));
