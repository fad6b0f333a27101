import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import type { Reading } from './chartWords';
import type { ChartLayout } from './layout';
import { Swatch } from './Swatch';

const CLEARANCE = 14;
const LINE_HEIGHT = 18;
const PADDING = 6;

interface TooltipProps {
  layout: ChartLayout;
  /** Where the cursor is, along the stops' axis. */
  place: number;
  heading: string;
  readings: Reading[];
}

/**
 * Sits on the cursor's roomier side. The spacer before it gives way when the
 * tooltip would leave the chart, so it stays in view without being measured.
 */
export function Tooltip({
  layout,
  place,
  heading,
  readings,
}: TooltipProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const length = layout.sideways ? layout.height : layout.width;
  const axis = layout.sideways ? 'column' : 'row';
  const track: ViewStyle = {
    flexDirection: place > length / 2 ? `${axis}-reverse` : axis,
  };
  const spacer = { flexBasis: Math.min(place, length - place) + CLEARANCE };
  const room =
    Math.floor((layout.height - 2 * PADDING) / (LINE_HEIGHT * fontScale)) - 2;
  const shown = readings.length > room ? readings.slice(0, room - 1) : readings;
  return (
    <View style={[StyleSheet.absoluteFill, styles.track, track]}>
      <View style={[styles.yielding, spacer]} />
      <View testID="tooltip" style={styles.tooltip}>
        <Text variant="caption" color="onAction" numberOfLines={2}>
          {heading}
        </Text>
        {shown.map(({ series, text }) => (
          <View key={series.index} style={styles.reading}>
            <Swatch series={series} />
            <Text
              variant="caption"
              color="onAction"
              numberOfLines={1}
              style={styles.name}
            >
              {series.name}
            </Text>
            <Text
              variant="small"
              weight="semibold"
              color="onAction"
              style={styles.value}
            >
              {text}
            </Text>
          </View>
        ))}
        {shown.length < readings.length && (
          <Text variant="caption" color="onAction">
            and {readings.length - shown.length} more
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  track: { alignItems: 'flex-start' },
  yielding: { flexShrink: 1 },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: PADDING,
    borderRadius: radius.small,
    backgroundColor: colors.action,
    boxShadow: shadow.floating,
  },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1, opacity: 0.8 },
  value: { maxWidth: '88%' },
}));
