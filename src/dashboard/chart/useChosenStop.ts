import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { onKeys } from '../../components';
import type { ChartData } from './chartData';
import { nearestStop, type ChartLayout } from './layout';
import { clamp } from './scale';

const NONE = -1;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** The stop that the user points at, by touch, mouse, keys or screen reader. */
export function useChosenStop(
  data: ChartData,
  layout: ChartLayout,
): { index: number; handlers: ViewProps } {
  const [index, setIndex] = useState(NONE);
  const tappedAgain = useRef(false);
  const last = data.stops.length - 1;
  const clear = (): void => setIndex(NONE);
  const move = (by: number): void => setIndex(at => clamp(at + by, 0, last));

  function pointAt(x: number, y: number): void {
    const nearest = nearestStop(data, layout, layout.sideways ? y : x);
    tappedAgain.current &&= nearest === index;
    setIndex(nearest);
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { locationX, locationY } }) {
      tappedAgain.current = true;
      pointAt(locationX, locationY);
    },
    onResponderMove: ({ nativeEvent: { locationX, locationY } }) =>
      pointAt(locationX, locationY),
    onResponderTerminate: clear,
    onTouchEnd: () => tappedAgain.current && clear(),

    onPointerMove: ({ nativeEvent: { pointerType, offsetX, offsetY } }) =>
      pointerType !== 'touch' && pointAt(offsetX, offsetY),
    onPointerLeave: ({ nativeEvent: { pointerType } }) =>
      pointerType !== 'touch' && clear(),

    onBlur: clear,
    ...onKeys({
      ArrowLeft: () => move(-1),
      ArrowRight: () => move(1),
      ArrowUp: () => move(layout.sideways ? -1 : 1),
      ArrowDown: () => move(layout.sideways ? 1 : -1),
      PageUp: () => move(Math.ceil(last / 10)),
      PageDown: () => move(-Math.ceil(last / 10)),
      Home: () => setIndex(0),
      End: () => setIndex(last),
      Escape: clear,
    }),

    accessibilityActions: ADJUSTMENTS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      move(actionName === 'increment' ? 1 : -1),
  };
  return { index, handlers };
}
