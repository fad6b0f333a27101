import { memoryInputSchema, type Memory } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Confirmation, Sheet, TextField } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

interface MemoryEditorProps {
  /** Omitted when adding a memory. */
  memory?: Memory;
  onClose: () => void;
}

export function MemoryEditor({
  memory,
  onClose,
}: MemoryEditorProps): ReactElement {
  const { memories } = useServices();
  const { busy, error, run } = useAttempt();
  const initialText = memory?.text ?? '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isDirty = text.trim() !== initialText;
  const validationError = memoryInputSchema.safeParse({ text }).error?.issues[0]
    ?.message;

  async function saveMemory(): Promise<void> {
    setIsSubmitted(true);
    if (validationError) {
      return;
    }
    if (!memory) {
      await memories.addMemory(text);
    } else if (isDirty) {
      await memories.editMemory(memory.id, text);
    }
    onClose();
  }

  return (
    <Sheet
      title={memory ? 'Edit memory' : 'Add memory'}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard ? (
        <Confirmation
          message="Discard what you typed? It hasn't been saved."
          label="Discard"
          onConfirm={async () => onClose()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        <>
          <TextField
            autoFocus
            multiline
            label="Fact or preference"
            placeholder="I live in Bergen"
            textAlignVertical="top"
            value={text}
            error={(isSubmitted ? validationError : undefined) ?? error}
            onChangeText={setText}
            style={styles.input}
          />
          <Button label="Save" busy={busy} onPress={() => run(saveMemory)} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 96 } });
