import {
  conversationChangeSchema,
  type Conversation,
} from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Button, TextField } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

interface RenameFormProps {
  conversation: Conversation;
  onDone: () => void;
}

export function RenameForm({
  conversation,
  onDone,
}: RenameFormProps): ReactElement {
  const { conversations } = useServices();
  const { busy, error, run } = useAttempt();
  const [title, setTitle] = useState(conversation.title);
  const [submitted, setSubmitted] = useState(false);
  const change = conversationChangeSchema.safeParse({ title });
  const mistake = submitted ? change.error?.issues[0]?.message : undefined;

  async function save(): Promise<void> {
    setSubmitted(true);
    if (change.success) {
      await conversations.change(conversation.id, change.data);
      onDone();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Title"
        enterKeyHint="done"
        blurOnSubmit={false}
        value={title}
        error={mistake ?? error}
        onChangeText={setTitle}
        onSubmitEditing={() => run(save)}
      />
      <Button label="Save" busy={busy} onPress={() => run(save)} />
      <Button variant="secondary" label="Cancel" onPress={onDone} />
    </>
  );
}
