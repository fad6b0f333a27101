import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import type { Series } from './chartData';
import { seriesColor, seriesDashes } from './seriesLook';

interface SwatchProps {
  series: Series;
  dimmed?: boolean;
}

/** A dot for a solid series, or two dashes for a dashed one. */
export function Swatch({ series, dimmed }: SwatchProps): ReactElement {
  const theme = useTheme();
  const fill = { backgroundColor: seriesColor(series, theme) };
  return (
    <View style={[styles.swatch, dimmed && styles.dimmed]}>
      {seriesDashes(series, theme) ? (
        <>
          <View style={[styles.dash, fill]} />
          <View style={[styles.dash, fill]} />
        </>
      ) : (
        <View style={[styles.dot, fill]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', gap: 2 },
  dimmed: { opacity: 0.3 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  dash: { width: 6, height: 3, borderRadius: 2 },
});
