import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Screen } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';
import { ConversationList } from './ConversationList';

export function ConversationsScreen(): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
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
      <View style={[styles.list, wide && styles.wide]}>
        <ConversationList onOpen={open} />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { flex: 1 },
  wide: { paddingHorizontal: space.xxl - space.screen },
}));
