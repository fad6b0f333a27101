import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { IconButton, Screen } from '../../components';
import { ConversationList } from './ConversationList';
import { DashboardPreloader } from './DashboardPreloader';

export function ConversationsScreen(): ReactElement {
  const navigation = useNavigation();
  const open = useCallback(
    (conversationId?: string) =>
      navigation.navigate(
        'Conversation',
        conversationId ? { conversationId } : undefined,
      ),
    [navigation],
  );
  return (
    <Screen
      title="Conversations"
      actions={
        <IconButton
          variant="floating"
          icon="create-outline"
          label="New conversation"
          onPress={() => open()}
        />
      }
    >
      <ConversationList onOpen={open} />
      <DashboardPreloader />
    </Screen>
  );
}
