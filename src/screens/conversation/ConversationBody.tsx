import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, Skeleton } from '../../components';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import type { Thread } from '../../stores/thread';
import { makeStyles } from '../../theme';
import { Suggestions } from './Suggestions';
import { TurnList } from './turns/TurnList';

interface ConversationBodyProps {
  conversationId?: string;
  thread: Thread;
  onStartAnother(): void;
}

export function ConversationBody({
  conversationId,
  thread,
  onStartAnother,
}: ConversationBodyProps): ReactElement {
  const { threads } = useServices();
  const offline = useOffline();

  if (conversationId && thread.messages.length > 0) {
    return <TurnList conversationId={conversationId} thread={thread} />;
  }
  if (!conversationId || thread.status === 'current') {
    return <Suggestions />;
  }
  if (thread.status === 'gone') {
    return (
      <EmptyState
        icon="trash-outline"
        title="This conversation is gone"
        message="It was deleted, or it belongs to another account."
        action={{ label: 'Start a new one', onPress: onStartAnother }}
      />
    );
  }
  if (thread.error === undefined) {
    return <LoadingTurn />;
  }
  return offline ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not saved on this device"
      message="This conversation will open when you are back online."
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="This conversation didn’t load"
      message={thread.error}
      action={{
        label: 'Retry',
        onPress: () => threads.refreshThread(conversationId),
      }}
    />
  );
}

function LoadingTurn(): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label="Loading the conversation"
      style={[useColumnStyle('dashboard'), styles.loading]}
    >
      <Skeleton width="55%" height={48} style={styles.question} />
      <Skeleton width={160} height={30} />
      <Skeleton height={110} />
      <Skeleton height={200} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  loading: { flex: 1, gap: space.grid, overflow: 'hidden' },
  question: { alignSelf: 'flex-end' },
}));
