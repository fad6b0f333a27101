import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles } from '../../theme';

interface PageProps {
  /** Keeps lines to a length that is easy to read. */
  prose?: boolean;
  children: ReactNode;
}

export function Page({ prose, children }: PageProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.page, prose && styles.prose]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  page: { flexGrow: 1, padding: space.screen, paddingTop: space.xs },
  prose: { width: '100%', maxWidth: size.prose, alignSelf: 'center' },
}));
