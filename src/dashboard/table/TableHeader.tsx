import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';
import { choose, useChoices } from '../choices';
import { alignmentOf } from './columns';
import { CELL_PADDING, SORT_ARROW } from './columnWidths';
import { nextSort } from './sorting';
import type { TableShape } from './useTable';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;
const ARROW_GAP = 2;

interface TableHeaderProps {
  id: string;
  shape: TableShape;
}

export function TableHeader({ id, shape }: TableHeaderProps): ReactElement {
  const styles = useStyles();
  const { sort } = useChoices(id);
  return (
    <View role="row" style={styles.header}>
      {shape.columns.map((column, index) => {
        const direction = sort?.column === index ? sort.direction : undefined;
        const align = alignmentOf(column);
        return (
          <View
            key={index}
            role="columnheader"
            aria-sort={direction}
            style={shape.sizes[index]}
          >
            <Touchable
              aria-label={`Sort by ${column.name || `column ${index + 1}`}`}
              accessibilityHint={direction && `Sorted ${direction}`}
              onPress={() => choose(id, { sort: nextSort(sort, index) })}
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
      })}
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
