import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { stopLabel, type ChartData } from './chartData';
import { readingsAt } from './chartWords';
import { Cursor } from './Cursor';
import type { ChartLayout } from './layout';
import { Tooltip } from './Tooltip';
import { useChartCursor } from './useChartCursor';

// A drag up or down scrolls the page; a drag across moves the tooltip.
const SCROLL_THROUGH = Platform.select<object>({
  web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
});

interface ScrubberProps {
  data: ChartData;
  layout: ChartLayout;
  unit?: string;
  summary: string;
}

/** Shows and speaks the chosen stop, without redrawing the chart beneath. */
export function Scrubber({
  data,
  layout,
  unit,
  summary,
}: ScrubberProps): ReactElement {
  const { index, sliderProps, dragHandlers } = useChartCursor(data, layout);
  const stop = data.stops[index];
  const heading = stop ? stopLabel(stop, data.axis) : 'No point chosen';
  const readings = stop ? readingsAt(stop, data.series, unit) : [];
  const spoken = readings.map(({ series, text }) => `${series.name} ${text}`);

  return (
    <View {...dragHandlers} style={StyleSheet.absoluteFill}>
      {stop && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Cursor layout={layout} stop={stop} series={data.series} />
          <Tooltip
            layout={layout}
            stop={stop}
            heading={heading}
            readings={readings}
          />
        </View>
      )}
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={data.stops.length - 1}
        aria-valuenow={stop ? index : 0}
        aria-valuetext={[heading, ...spoken].join(', ')}
        {...sliderProps}
        style={[StyleSheet.absoluteFill, SCROLL_THROUGH]}
      />
    </View>
  );
}
