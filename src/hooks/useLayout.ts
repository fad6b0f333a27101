import { useWindowDimensions } from 'react-native';

const WIDE_WIDTH = 700;
// A phone on its side is wide enough for a sidebar, but too short.
const WIDE_SHORT_SIDE = 500;

interface Layout {
  /** A sidebar replaces the tab bar, and sheets become centred dialogs. */
  wide: boolean;
  width: number;
  height: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    wide: width >= WIDE_WIDTH && height >= WIDE_SHORT_SIDE,
    width,
    height,
  };
}
