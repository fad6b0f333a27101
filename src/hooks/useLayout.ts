import { useWindowDimensions } from 'react-native';
import { space } from '../theme/measures';

const WIDE_WIDTH = 700;
// A phone on its side is wide enough for a sidebar, but too short.
const WIDE_SHORT_SIDE = 500;
const EXTRA_WIDE_WIDTH = 900;

interface Layout {
  /** A sidebar replaces the tab bar, and sheets become centred dialogs. */
  wide: boolean;
  /** The content is clearly wider than a phone, even beside the sidebar. */
  extraWide: boolean;
  /** The horizontal padding of a screen's content, in dp. */
  screenMargin: number;
  width: number;
  height: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_WIDTH && height >= WIDE_SHORT_SIDE;
  const extraWide = wide && width >= EXTRA_WIDE_WIDTH;
  return {
    wide,
    extraWide,
    screenMargin: extraWide ? space.xxl : space.screen,
    width,
    height,
  };
}
