import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import type { Series } from './chartData';
import { seriesColor } from './seriesLook';

interface SwatchProps {
  series: Series;
  hollow?: boolean;
}

export function Swatch({ series, hollow }: SwatchProps): ReactElement {
  const color = seriesColor(series, useTheme());
  return (
    <View
      style={[
        styles.swatch,
        { borderColor: color },
        !hollow && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 9, height: 9, borderWidth: 1.5, borderRadius: 5 },
});
