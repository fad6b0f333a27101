import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useTheme } from '../../theme';
import { useSize } from '../useSize';
import type { ChartData } from './chartData';
import { chartSummary } from './chartWords';
import { Drawing } from './Drawing';
import { layoutChart, type ChartKind } from './layout';
import { Scrubber } from './Scrubber';

/** The caption type, in which the axes are labelled. */
const FONT_SIZE = 12;
const LINE_HEIGHT = 16;

interface PlotProps {
  data: ChartData;
  kind: ChartKind;
  unit?: string;
}

/** The drawing, its axes, and over them the layer that the user points at. */
export function Plot({ data, kind, unit }: PlotProps): ReactElement {
  const { fontScale } = useTheme();
  const { width, height, measured } = useSize();
  const layout = useMemo(() => {
    const fontSize = FONT_SIZE * fontScale;
    const lineHeight = LINE_HEIGHT * fontScale;
    const frame = { width, height, fontSize, lineHeight };
    return width > 0 ? layoutChart(data, kind, frame) : undefined;
  }, [data, kind, width, height, fontScale]);
  const summary = useMemo(
    () => chartSummary({ kind, unit }, data),
    [kind, unit, data],
  );
  return (
    <View
      testID="plot"
      {...measured}
      style={[styles.plot, { minHeight: layout?.leastHeight }]}
    >
      {layout && (
        <>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Drawing data={data} layout={layout} />
            {layout.labels.map(({ text, lines, align, ...box }, index) => (
              <Text
                key={index}
                variant="caption"
                color="quiet"
                align={align}
                numberOfLines={lines}
                selectable={false}
                style={[styles.label, box]}
              >
                {text}
              </Text>
            ))}
          </View>
          <Scrubber data={data} layout={layout} unit={unit} summary={summary} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1 },
  label: { position: 'absolute' },
});
