import { useWindowDimensions } from 'react-native';
import { space } from '../theme/measures';

const WIDE_WIDTH = 700;
// A phone on its side is wide enough for a sidebar, but too short.
const WIDE_SHORT_SIDE = 500;

interface Layout {
  /** A sidebar replaces the tab bar, and sheets become centred dialogs. */
  wide: boolean;
  /** The horizontal padding of a screen's content, in dp. */
  screenMargin: number;
  width: number;
  height: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_WIDTH && height >= WIDE_SHORT_SIDE;
  return {
    wide,
    screenMargin: wide ? space.xxl : space.screen,
    width,
    height,
  };
}
