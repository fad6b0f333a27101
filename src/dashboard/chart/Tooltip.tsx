import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { AxisPlacement } from './AxisPlacement';
import type { Stop } from './chartData';
import type { Reading } from './chartWords';
import type { ChartLayout } from './layout';
import { Swatch } from './Swatch';

const HEADING_LINE_COUNT = 2;
const LINE_HEIGHT = 18;
const PADDING = 6;

interface TooltipProps {
  layout: ChartLayout;
  stop: Stop;
  heading: string;
  readings: Reading[];
}

/** The pixel position of the highest of `readings`. */
function getAnchorPoint({ layout, stop, readings }: TooltipProps): {
  x: number;
  y: number;
} {
  const values = readings.flatMap(
    ({ series }) => stop.points[series.index]?.y ?? [],
  );
  const stopPixel = layout.place(stop.at);
  const valuePixel = values.length > 0 ? layout.level(Math.max(...values)) : 0;
  return layout.sideways
    ? { x: valuePixel, y: stopPixel }
    : { x: stopPixel, y: valuePixel };
}

/** Appears beside the selected point, and above it where there is room, clear of the finger. */
export function Tooltip(props: TooltipProps): ReactElement {
  const { layout, heading, readings } = props;
  const lineHeight = LINE_HEIGHT * useTheme().fontScale;
  const maxLineCount = Math.floor((layout.height - 2 * PADDING) / lineHeight);
  const estimatedHeight = (readings.length + 1) * lineHeight + 2 * PADDING;
  const { x, y } = getAnchorPoint(props);
  return (
    <AxisPlacement
      axis="row"
      length={layout.width}
      anchor={x}
      before={x > layout.width / 2}
    >
      <AxisPlacement
        axis="column"
        length={layout.height}
        anchor={y}
        before={y > estimatedHeight}
      >
        <TooltipContent
          heading={heading}
          readings={readings}
          maxRowCount={maxLineCount - HEADING_LINE_COUNT}
        />
      </AxisPlacement>
    </AxisPlacement>
  );
}

function TooltipContent({
  heading,
  readings,
  maxRowCount,
}: Pick<TooltipProps, 'heading' | 'readings'> & {
  maxRowCount: number;
}): ReactElement {
  const styles = useStyles();
  const visibleReadings =
    readings.length > maxRowCount
      ? readings.slice(0, maxRowCount - 1)
      : readings;
  return (
    <View testID="tooltip" style={styles.tooltip}>
      <Text
        variant="caption"
        color="onAction"
        numberOfLines={HEADING_LINE_COUNT}
      >
        {heading}
      </Text>
      {visibleReadings.map(({ series, text }) => (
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
      {visibleReadings.length < readings.length && (
        <Text variant="caption" color="onAction">
          and {readings.length - visibleReadings.length} more
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  tooltip: {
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
