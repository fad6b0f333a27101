import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  Group,
  Icon,
  Row,
  SearchField,
  Sheet,
  Text,
} from '../../../components';
import { FormField } from '../../../components/FormField';
import { PickerButton } from '../../../components/PickerButton';
import { useServices } from '../../../services';
import { useConversation } from '../../../stores/hooks';
import { filterByTitle } from '../../conversations/matching';

const LABEL = 'Post results in';
const NEW_CONVERSATION_LABEL = 'A new conversation';
const MAX_OPTION_COUNT = 20;

interface ConversationFieldProps {
  /** Null selects a new conversation. */
  value: string | null;
  onChange: (conversationId: string | null) => void;
}

export function ConversationField({
  value,
  onChange,
}: ConversationFieldProps): ReactElement {
  const [sheetOpen, setSheetOpen] = useState(false);
  const conversation = useConversation(value ?? undefined);

  function selectConversation(conversationId: string | null): void {
    onChange(conversationId);
    setSheetOpen(false);
  }

  return (
    <FormField label={LABEL}>
      <PickerButton
        label={LABEL}
        value={
          value
            ? (conversation?.title ?? 'Choose a conversation')
            : NEW_CONVERSATION_LABEL
        }
        icon="chevron-down"
        onPress={() => setSheetOpen(true)}
      />
      <Sheet
        visible={sheetOpen}
        title={LABEL}
        onClose={() => setSheetOpen(false)}
      >
        <ConversationOptions value={value} onChange={selectConversation} />
      </Sheet>
    </FormField>
  );
}

function ConversationOptions({
  value,
  onChange,
}: ConversationFieldProps): ReactElement {
  const [query, setQuery] = useState('');
  const { items } = useStore(useServices().conversations.store);
  const matches = filterByTitle(items, query);
  const options = [
    { id: null, title: NEW_CONVERSATION_LABEL },
    ...matches.slice(0, MAX_OPTION_COUNT),
  ];
  return (
    <>
      <SearchField
        label="Search conversations"
        value={query}
        onChange={setQuery}
      />
      <Group>
        {options.map(({ id, title }) => (
          <Row
            key={id ?? 'new'}
            icon={id ? 'chatbubble-outline' : 'add'}
            title={title}
            trailing={id === value && <Icon name="checkmark" color="link" />}
            onPress={() => onChange(id)}
          />
        ))}
      </Group>
      {matches.length > MAX_OPTION_COUNT && (
        <Text variant="small" color="quiet" align="center">
          Search to find an older conversation.
        </Text>
      )}
    </>
  );
}
