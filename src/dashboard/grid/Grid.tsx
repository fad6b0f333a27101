import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme';
import { Tile } from '../tile/Tile';
import { useSize } from '../useSize';
import { columnsFor, packRows } from './packing';
import type { Slot } from './slots';
import { spanOf } from './spans';

/** A hair under its share, so that rounding never pushes a tile off its row. */
function cellSize(share: number = 1): ViewStyle {
  return { flexGrow: share, flexBasis: `${share * 99.9}%` };
}

/** Tiles are siblings that wrap, so each keeps its state when the rows change. */
export function Grid({ slots }: { slots: Slot[] }): ReactElement {
  const styles = useStyles();
  const { width, measured } = useSize();
  const shares = packRows(slots.map(spanOf), columnsFor(width)).flat();
  const live = slots.some(({ filled }) => !filled);
  return (
    <View testID="dashboard" {...measured}>
      <View style={styles.rows}>
        {slots.map((slot, index) => (
          <View key={slot.id} style={[styles.cell, cellSize(shares[index])]}>
            <Tile slot={slot} live={live} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.grid / 2 },
  cell: { padding: space.grid / 2 },
}));
