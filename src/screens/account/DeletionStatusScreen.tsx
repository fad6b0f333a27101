import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, Button, EmptyState } from '../../components';
import { formatDateTime } from '../../format';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';

/** Replaces the whole app while `deletionStatus` is `requested` or `done`. */
export function DeletionStatusScreen(): ReactElement {
  const styles = useStyles();
  const { deletion, session } = useServices();
  const { purgeAt } = useStore(deletion.store);
  const { busy, error, run } = useAttempt();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {purgeAt ? (
          <EmptyState
            icon="hourglass-outline"
            title="Deletion requested"
            message={`Your data will be erased on ${formatDateTime(purgeAt)}. Until then it is locked. Sign in after that to start a fresh account.`}
            action={{ label: 'Sign out', onPress: session.getState().signOut }}
          />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title="Deletion done"
            message="Your data has been erased from this server. This is a fresh account, with every tool off."
          >
            {error !== undefined && <Banner tone="danger" message={error} />}
            <Button
              label="Continue"
              busy={busy}
              onPress={() => run(deletion.acknowledge)}
            />
          </EmptyState>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
}));
