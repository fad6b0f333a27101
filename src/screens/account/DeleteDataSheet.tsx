import {
  DELETION_CONFIRMATION,
  PURGE_DELAY_DAYS,
  userSchema,
} from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Text, TextField } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

export function DeleteDataSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { http, session } = useServices();
  const { busy, error, run } = useAttempt();
  const [input, setInput] = useState('');
  const confirm = input.trim();

  async function requestDeletion(): Promise<void> {
    await http.post('/me/deletion', { confirm }, userSchema);
    await session.getState().end('deleted');
  }

  return (
    <Sheet title="Delete my data" icon="trash-outline" onClose={onClose}>
      <Text variant="callout" color="secondary">
        Every device is signed out now, and your scheduled tasks stop. After{' '}
        {PURGE_DELAY_DAYS} days your conversations, files, journal and memories
        are erased from your server. This can't be undone.
      </Text>
      <TextField
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={input}
        onChangeText={setInput}
      />
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Button
        variant="danger"
        label="Delete my data"
        busy={busy}
        disabled={confirm !== DELETION_CONFIRMATION}
        onPress={() => run(requestDeletion)}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
