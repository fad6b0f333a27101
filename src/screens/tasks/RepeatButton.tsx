import type { Message } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';

/** Opens the task editor prefilled from `message`. Passing ids keeps the prompt out of the URL. */
export function RepeatButton({
  message: { id: messageId, conversationId },
}: {
  message: Pick<Message, 'id' | 'conversationId'>;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="alarm-outline"
      label="Repeat on a schedule"
      onPress={() =>
        navigation.navigate('TaskEditor', { conversationId, messageId })
      }
    />
  );
}
