import type { ViewStyle } from 'react-native';
import { size } from '../theme/measures';
import { useLayout } from './useLayout';

const MAX_CONTENT_WIDTH = { prose: size.prose, dashboard: 1176 };

/**
 * Returns the style of a screen's centred column, with its margins.
 * `childPadding` is the part of each margin that the children supply, in dp.
 */
export function useColumnStyle(
  variant: keyof typeof MAX_CONTENT_WIDTH,
  childPadding: number = 0,
): ViewStyle {
  const { screenMargin } = useLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH[variant] + 2 * screenMargin,
    paddingHorizontal: screenMargin - childPadding,
  };
}
