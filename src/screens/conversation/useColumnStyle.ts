import type { ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

const MAX_WIDTH = 1240;

/** The centred column that questions and dashboards fill. */
export function useColumnStyle(): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingHorizontal: useLayout().screenMargin,
  };
}
