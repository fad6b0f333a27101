import type { Memory } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../components';
import { formatDay } from '../../format';
import { useConversation } from '../../stores/hooks';
import { makeStyles } from '../../theme';

interface MemoryRowProps {
  memory: Memory;
  canEdit: boolean;
  canDelete: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function MemoryRow({
  memory: { text, sourceConversationId, updatedAt },
  canEdit,
  canDelete,
  onEdit,
  onDelete,
}: MemoryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = useConversation(sourceConversationId ?? undefined);
  const fallbackSource = sourceConversationId
    ? 'From a deleted conversation'
    : 'Added by you';
  const content = (
    <>
      <Text weight="medium">{text}</Text>
      <Text variant="small" color="quiet" numberOfLines={1}>
        {formatDay(updatedAt)} ·{' '}
        <Text variant="small" color={source ? 'link' : 'quiet'}>
          {source ? `From “${source.title}”` : fallbackSource}
        </Text>
      </Text>
    </>
  );

  return (
    <View style={styles.row}>
      {source ? (
        <Touchable
          onPress={() =>
            navigation.navigate('Conversation', { conversationId: source.id })
          }
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <IconButton
        icon="pencil-outline"
        label={`Edit memory: ${text}`}
        disabled={!canEdit}
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete memory: ${text}`}
        disabled={!canDelete}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  content: {
    flex: 1,
    gap: 2,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
}));
