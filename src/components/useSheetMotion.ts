import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { glide } from './motion';

const DISMISS_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** Animates a sheet from `initialOffset` to 0, and calls `onClose` after a downward drag. */
export function useSheetMotion(
  initialOffset: number,
  onClose: () => void,
): SheetMotion {
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(reducedMotion ? 0 : initialOffset),
  );
  useEffect(() => glide(translateY, 0).start(), [translateY]);

  // Recreating the responder during a drag would reset its gesture state.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // On phones, Modal claims any unclaimed touch, and its descendants then get no move events.
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          glide(translateY, 0).start();
          if (dy > DISMISS_DISTANCE) {
            onCloseRef.current();
          }
        },
      }),
    [translateY],
  );
  return { translateY, dragHandlers: panHandlers };
}
