import type { CardAction, Message } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { messageOf } from '../../../api/httpErrors';
import { showToast } from '../../../components';
import { useServices } from '../../../services';

/** Returns the handler for the buttons on the cards of `run`. */
export function useCardActions(
  run: Message['run'],
): (action: CardAction) => void {
  const navigation = useNavigation();
  const { ask, memories } = useServices();
  const conversationId = run?.conversationId;
  // Resending a question that had steps would repeat their side effects.
  const repeatableQuestion = run?.steps.length === 0 ? run.question : undefined;

  const enableMemory = useCallback(async () => {
    await memories.setEnabled(true);
    if (repeatableQuestion) {
      await ask({ conversationId }, repeatableQuestion);
    } else {
      showToast('Memory is on. Say it again to have it remembered.');
    }
  }, [ask, memories, conversationId, repeatableQuestion]);

  return useCallback(
    ({ kind, targetId, citationId }) => {
      if (kind === 'open_permissions') {
        navigation.navigate('Permissions');
      } else if (kind === 'open_workspace') {
        navigation.navigate('Workspace');
      } else if (kind === 'open_journal_entry') {
        navigation.navigate('JournalEntry', { entryId: targetId });
      } else if (kind === 'open_attachment' && targetId) {
        navigation.navigate('Attachment', {
          attachmentId: targetId,
          citationId,
        });
      } else if (kind === 'open_memory') {
        navigation.navigate('Tabs', { screen: 'Memory' });
      } else if (kind === 'enable_memory') {
        enableMemory().catch(error => showToast(messageOf(error), 'danger'));
      }
    },
    [navigation, enableMemory],
  );
}
