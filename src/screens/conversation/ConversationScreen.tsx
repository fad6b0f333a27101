import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, IconButton, Screen } from '../../components';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import type { ScreenProps } from '../../navigation/routes';
import { draftKey } from '../../stores/ask';
import { useConversation } from '../../stores/hooks';
import { makeStyles } from '../../theme';
import { ConversationMenu } from '../conversations/ConversationMenu';
import { OfflineBanner } from '../OfflineBanner';
import { Composer } from './composer/Composer';
import { ConversationBody } from './ConversationBody';
import { PendingPrompt } from './prompts/PendingPrompt';
import { AskingContext, useAsking } from './useAsking';
import { useMarkRead } from './useMarkRead';
import { useThread } from './useThread';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, scope } = route.params ?? {};
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose');
  const [menuOpen, setMenuOpen] = useState(false);
  const conversation = useConversation(conversationId);
  const thread = useThread(conversationId, conversation?.updatedAt);
  const asking = useAsking({ conversationId, scope }, thread, id =>
    navigation.setParams({ conversationId: id, scope: undefined }),
  );
  useMarkRead(conversation);

  function startAnother(): void {
    navigation.setParams({ conversationId: undefined });
  }

  // After a deep link the stack has no Tabs route; `popTo` then creates one.
  function returnToList(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Conversations' }),
    );
  }

  return (
    <Screen
      title={
        conversation?.title ??
        (conversationId ? 'Conversation' : 'New conversation')
      }
      actions={
        conversation && (
          <IconButton
            variant="floating"
            icon="ellipsis-horizontal"
            label="Conversation options"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
    >
      <AskingContext value={asking}>
        <ConversationBody
          key={conversationId}
          conversationId={conversationId}
          thread={thread}
          onStartAnother={startAnother}
        />
        {thread.status !== 'gone' && (
          <View style={[columnStyle, styles.footer]}>
            <OfflineBanner />
            <PendingPrompt messages={thread.messages} />
            {asking.error !== undefined && (
              <Banner tone="danger" title="Not sent" message={asking.error} />
            )}
            <Composer
              draftKey={draftKey({ conversationId, scope })}
              placeholder={
                thread.messages.length > 0 ? 'Ask a follow-up' : 'Ask anything'
              }
            />
          </View>
        )}
      </AskingContext>
      {conversation && (
        <ConversationMenu
          conversation={conversation}
          visible={menuOpen}
          onClose={() => setMenuOpen(false)}
          onDeleted={returnToList}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
