import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Skeleton } from '../components';
import { useServices } from '../services';
import { useOffline } from '../stores/hooks';
import { makeStyles } from '../theme';

const WIDTHS = ['62%', '78%', '48%', '70%', '56%'] as const;

/** Keeps the place of a list that this device has never received: skeletons, or why it is late. */
export function AwaitingSync({ what }: { what: string }): ReactElement {
  const styles = useStyles();
  const { sync } = useServices();
  const error = useStore(sync.store, state => state.error);
  const offline = useOffline();

  if (error || offline) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={`Couldn't load your ${what}`}
        message={error ?? 'They will appear when your server can be reached.'}
        action={{ label: 'Retry', onPress: () => sync.pull() }}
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
