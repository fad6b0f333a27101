import { useMemo, useRef, useState } from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type ViewProps,
} from 'react-native';
import { onKeys } from '../../components';
import type { ChartData } from './chartData';
import { nearestStop, type ChartLayout } from './layout';
import { clamp } from './scale';

const NO_INDEX = -1;
/** In dp. Below the 8 dp at which a native scroll view intercepts the touch. */
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartCursor {
  /** An index into `data.stops`, or -1 while the tooltip is hidden. */
  index: number;
  /** Handles taps, hover, keys and screen reader actions. */
  sliderProps: ViewProps;
  /** For the slider's parent, which takes over a touch that moves horizontally. */
  dragHandlers: GestureResponderHandlers;
}

export function useChartCursor(
  data: ChartData,
  layout: ChartLayout,
): ChartCursor {
  const [index, setIndex] = useState(NO_INDEX);
  const isHovered = useRef(false);
  const sliderPageX = useRef(0);
  const lastIndex = data.stops.length - 1;
  const pageSize = Math.ceil(lastIndex / 10);

  function hideCursor(): void {
    setIndex(NO_INDEX);
  }

  function moveCursor(delta: number): void {
    setIndex(current => clamp(current + delta, 0, lastIndex));
  }

  function findIndexAt(x: number, y: number): number {
    return nearestStop(data, layout, layout.sideways ? y : x);
  }

  const { panHandlers } = useMemo(() => {
    // During a drag, Android's `locationX` is relative to whichever view is under the finger.
    const dragTo = (pageX: number): void =>
      setIndex(nearestStop(data, layout, pageX - sliderPageX.current));
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        !layout.sideways &&
        Math.abs(dx) > Math.max(DRAG_THRESHOLD, Math.abs(dy)),
      onPanResponderGrant: ({ nativeEvent }) => dragTo(nativeEvent.pageX),
      onPanResponderMove: ({ nativeEvent }) => dragTo(nativeEvent.pageX),
      onPanResponderTerminationRequest: () => false,
    });
  }, [data, layout]);

  const sliderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      sliderPageX.current = pageX - locationX;
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      const tappedIndex = findIndexAt(locationX, locationY);
      const isRepeatedTap = tappedIndex === index && !isHovered.current;
      setIndex(isRepeatedTap ? NO_INDEX : tappedIndex);
    },
    // A scroll cancels the touch on phones, and the pointer in browsers.
    onTouchCancel: hideCursor,
    onPointerCancel: hideCursor,

    onPointerMove({ nativeEvent: { pointerType, offsetX, offsetY } }) {
      isHovered.current = pointerType !== 'touch';
      if (isHovered.current) {
        setIndex(findIndexAt(offsetX, offsetY));
      }
    },
    onPointerLeave() {
      if (isHovered.current) {
        isHovered.current = false;
        hideCursor();
      }
    },

    onBlur: hideCursor,
    ...onKeys({
      ArrowLeft: () => moveCursor(-1),
      ArrowRight: () => moveCursor(1),
      ArrowUp: () => moveCursor(layout.sideways ? -1 : 1),
      ArrowDown: () => moveCursor(layout.sideways ? 1 : -1),
      PageUp: () => moveCursor(pageSize),
      PageDown: () => moveCursor(-pageSize),
      Home: () => setIndex(0),
      End: () => setIndex(lastIndex),
      Escape: hideCursor,
    }),

    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      moveCursor(actionName === 'increment' ? 1 : -1),
  };
  return { index, sliderProps, dragHandlers: panHandlers };
}
