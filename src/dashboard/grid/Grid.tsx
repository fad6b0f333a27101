import { useContext, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';
import { Tile } from '../tile/Tile';
import { useSize } from '../useSize';
import { getColumnCount, packRows } from './packing';
import type { Slot } from './slots';
import { TileLimitContext } from './tileLimit';
import { getTileSize } from './tileSize';

/** `flexBasis` is 0.1% under `fraction`, so that rounding never wraps a row early. */
function getCellStyle(fraction: number = 1): ViewStyle {
  return { flexGrow: fraction, flexBasis: `${fraction * 99.9}%` };
}

/** Tiles are siblings that wrap, so each keeps its state when the rows change. */
export function Grid({ slots }: { slots: Slot[] }): ReactElement {
  const styles = useStyles();
  const { screenMargin } = useLayout();
  const tileLimit = useContext(TileLimitContext);
  const { width, measured } = useSize();
  const columnCount = getColumnCount(Math.round(width) + 2 * screenMargin);
  // Sizing a tile reads its whole table, which a single column does not need.
  const fractions =
    columnCount > 1 ? packRows(slots.map(getTileSize), columnCount).flat() : [];
  const live = slots.some(({ filled }) => !filled);
  return (
    <View testID="dashboard" {...measured}>
      <View style={styles.rows}>
        {slots.slice(0, tileLimit).map((slot, index) => (
          <View
            key={slot.id}
            style={[styles.cell, getCellStyle(fractions[index])]}
          >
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
