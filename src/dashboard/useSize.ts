import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Size {
  width: number;
  height: number;
  /** Spread these on the view to measure. */
  measured: {
    ref: RefObject<View | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
}

/** A view's own size, known before its first paint. */
export function useSize(): Size {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => {
    setWidth(ref.current?.offsetWidth ?? 0);
    setHeight(ref.current?.offsetHeight ?? 0);
  }, []);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A screen that is covered by another measures zero.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
      setHeight(nativeEvent.layout.height);
    }
  }, []);
  return { width, height, measured: { ref, onLayout } };
}
