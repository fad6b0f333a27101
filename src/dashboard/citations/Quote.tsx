import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';

/** Sets someone else's words apart. */
export function Quote({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.quote}>{children}</View>;
}

const useStyles = makeStyles(({ colors, space }) => ({
  quote: {
    gap: space.sm,
    marginVertical: space.xs,
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.skeleton,
  },
}));
