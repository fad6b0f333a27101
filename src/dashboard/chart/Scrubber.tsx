import { useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PointerEvent,
} from 'react-native';
import { onKeys } from '../../components';
import { stopLabel, type ChartData } from './chartData';
import { readingsAt } from './chartWords';
import { Cursor } from './Cursor';
import { nearestStop, type ChartLayout } from './layout';
import { clamp } from './scale';
import { Tooltip } from './Tooltip';

// A drag up or down scrolls the page; a drag across moves the tooltip.
const SCROLL_THROUGH = Platform.select<object>({
  web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
});
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const NONE = -1;

interface ScrubberProps {
  data: ChartData;
  layout: ChartLayout;
  unit?: string;
  summary: string;
}

/** Moves a tooltip by touch, mouse, keys or screen reader, without redrawing the chart. */
export function Scrubber({
  data,
  layout,
  unit,
  summary,
}: ScrubberProps): ReactElement {
  const [index, setIndex] = useState(NONE);
  const last = data.stops.length - 1;
  const stop = data.stops[index];
  const heading = stop ? stopLabel(stop, data.axis) : 'No point chosen';
  const readings = stop ? readingsAt(stop, data.series, unit) : [];
  const spoken = readings.map(({ series, text }) => `${series.name} ${text}`);

  const clear = (): void => setIndex(NONE);
  const move = (by: number): void => setIndex(at => clamp(at + by, 0, last));
  const pointAt = (x: number, y: number): void =>
    setIndex(nearestStop(data, layout, layout.sideways ? y : x));
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    pointAt(nativeEvent.locationX, nativeEvent.locationY);
  const hovers = ({ nativeEvent }: PointerEvent): boolean =>
    nativeEvent.pointerType !== 'touch';

  return (
    <>
      {stop && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Cursor layout={layout} stop={stop} series={data.series} />
          <Tooltip
            layout={layout}
            place={layout.place(stop.at)}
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
        aria-valuemax={last}
        aria-valuenow={clamp(index, 0, last)}
        aria-valuetext={[heading, ...spoken].join(', ')}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          move(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderTerminate={clear}
        onPointerMove={event =>
          hovers(event) &&
          pointAt(event.nativeEvent.offsetX, event.nativeEvent.offsetY)
        }
        onPointerLeave={event => hovers(event) && clear()}
        onBlur={clear}
        {...onKeys({
          ArrowLeft: () => move(-1),
          ArrowRight: () => move(1),
          ArrowUp: () => move(layout.sideways ? -1 : 1),
          ArrowDown: () => move(layout.sideways ? 1 : -1),
          PageUp: () => move(Math.ceil(last / 10)),
          PageDown: () => move(-Math.ceil(last / 10)),
          Home: () => setIndex(0),
          End: () => setIndex(last),
          Escape: clear,
        })}
        style={[StyleSheet.absoluteFill, SCROLL_THROUGH]}
      />
    </>
  );
}
