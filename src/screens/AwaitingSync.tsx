import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Skeleton } from '../components';
import { useServices } from '../services';
import { useOffline } from '../stores/hooks';
import { makeStyles } from '../theme';

const WIDTHS = ['62%', '78%', '48%', '70%', '56%'] as const;

interface AwaitingSyncProps {
  what: string;
  /** Fetches whatever sync doesn't carry. */
  load?: () => Promise<void>;
}

/** Keeps the place of a list that this device has never received: skeletons, or why it is late. */
export function AwaitingSync({ what, load }: AwaitingSyncProps): ReactElement {
  const styles = useStyles();
  const { connection, sync } = useServices();
  const error = useStore(sync.store, state => state.error);
  const offline = useOffline();

  function retry(): void {
    connection.check();
    void sync.pull();
    void load?.();
  }

  if (error || offline) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={`Couldn't load your ${what}`}
        message={error ?? 'They will appear when your server can be reached.'}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${what}`}>
      {WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={width} height={16} />
          <Skeleton width="24%" height={12} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { gap: space.sm, padding: space.lg },
}));
