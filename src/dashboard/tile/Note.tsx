import type { ReactElement, ReactNode } from 'react';
import { Text } from '../../components';
import { makeStyles } from '../../theme';

/** A quiet line in a tile. */
export function Note({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="small" color="quiet" style={styles.note}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  note: { marginTop: space.xs },
}));
