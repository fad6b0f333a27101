import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { glide } from './motion';

const DRAG_START = 6;
const DRAG_TO_CLOSE = 80;

interface SheetMotion {
  /** How far below its resting place the sheet is. */
  offset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** Raises a sheet by `rise` as it opens, and lets a drag downwards close it. */
export function useSheetMotion(rise: number, onClose: () => void): SheetMotion {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : rise));
  useEffect(() => glide(offset, 0).start(), [offset]);

  // A responder rebuilt in the middle of a drag would forget its distance.
  const close = useRef(onClose);
  useEffect(() => {
    close.current = onClose;
  });

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          glide(offset, 0).start();
          if (dy > DRAG_TO_CLOSE) {
            close.current();
          }
        },
      }),
    [offset],
  );
  return { offset, dragHandlers: panHandlers };
}
