import {
  useContext,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, IconButton } from '../../../components';
import { TileLimitContext } from '../../../dashboard/grid/tileLimit';
import { useColumnStyle } from '../../../hooks/useColumnStyle';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';
import type { Thread } from '../../../stores/thread';
import { makeStyles } from '../../../theme';
import { AskingContext } from '../useAsking';
import { MessageView } from './MessageView';
import { turnsOf } from './turns';
import { useTurnWindow } from './useTurnWindow';

/** About one screenful. The other tiles mount after the first layout. */
const INITIAL_TILE_COUNT = { narrow: 5, wide: 9 };

interface TurnListProps {
  conversationId: string;
  thread: Thread;
}

export function TurnList({
  conversationId,
  thread,
}: TurnListProps): ReactElement {
  const styles = useStyles();
  const column = useColumnStyle('dashboard');
  const { wide } = useLayout();
  const { threads } = useServices();
  const offline = useOffline();
  const { answerId } = useContext(AskingContext);

  // The cache may end on an earlier answer than the server's first reply does.
  const lastId = thread.messages.at(-1)?.id;
  const [opened, setOpened] = useState({ lastId, status: thread.status });
  if (opened.status !== thread.status) {
    setOpened({ lastId, status: thread.status });
  }

  const {
    position,
    mountedTurns,
    viewportHeight,
    needsOlderPage,
    scrollToLastTurn,
    scrollProps,
  } = useTurnWindow(turnsOf(thread.messages), `${opened.lastId} ${answerId}`);

  const initialTileCount = INITIAL_TILE_COUNT[wide ? 'wide' : 'narrow'];
  // Deferred, so that rendering the off-screen tiles does not block input.
  const tileLimit = useDeferredValue(
    viewportHeight === 0 ? initialTileCount : Infinity,
  );

  const failed = thread.error !== undefined;
  useEffect(() => {
    if (needsOlderPage && !failed) {
      void threads.loadOlder(conversationId);
    }
  }, [threads, conversationId, needsOlderPage, failed, thread.older]);

  return (
    <View style={styles.list}>
      <ScrollView
        ref={position.setScrollView}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        {...scrollProps}
      >
        {mountedTurns.map(({ question, message }) => (
          <View
            key={message.id}
            ref={view => position.setTurnView(message.id, view)}
            collapsable={false}
            // Room for the last question to reach the top before its answer arrives.
            style={[
              styles.turn,
              message.id === lastId && { minHeight: viewportHeight },
            ]}
          >
            {question && <MessageView message={question} />}
            <TileLimitContext value={tileLimit}>
              <MessageView message={message} />
            </TileLimitContext>
          </View>
        ))}
      </ScrollView>
      <View style={[column, styles.overlay]}>
        {scrollToLastTurn && (
          <IconButton
            variant="floating"
            icon="arrow-down"
            label="Go to the latest answer"
            onPress={scrollToLastTurn}
            style={styles.toLast}
          />
        )}
        {thread.error !== undefined && !offline && (
          <Banner
            tone="danger"
            title="Some messages didn’t load"
            message={thread.error}
            action={{
              label: 'Retry',
              onPress: () => threads.refreshThread(conversationId),
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  list: { flex: 1 },
  turn: { gap: 6, paddingTop: 2, paddingBottom: space.lg },
  overlay: {
    position: 'absolute',
    bottom: space.xs,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toLast: { alignSelf: 'center', borderWidth: 1, borderColor: colors.line },
}));
