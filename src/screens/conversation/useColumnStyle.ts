import type { StyleProp, ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';

const WIDEST = 1240;

/** The centred column that questions and dashboards fill. */
export function useColumnStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.column, useLayout().wide && styles.wide];
}

const useStyles = makeStyles(({ space }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST,
    paddingHorizontal: space.screen,
  },
  wide: { paddingHorizontal: space.xxl },
}));
