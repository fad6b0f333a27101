import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { messageOf } from '../../api/httpErrors';
import { Button, TextField } from '../../components';
import { useServices } from '../../services';

export function ServerForm({ onClose }: { onClose: () => void }): ReactElement {
  const { serverUrl, setServer } = useStore(useServices().session);
  const [address, setAddress] = useState(serverUrl ?? '');
  const [checking, setChecking] = useState(false);
  const [error, setError] = useState<string>();

  function connect(): void {
    setChecking(true);
    setError(undefined);
    setServer(address)
      .then(onClose, failure => setError(messageOf(failure)))
      .finally(() => setChecking(false));
  }

  return (
    <>
      <TextField
        label="Server address"
        placeholder="binnacle.example.org"
        hint="The address at which your Binnacle server runs."
        error={error}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={connect}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Connect" busy={checking} onPress={connect} />
      {serverUrl !== undefined && (
        <Button
          variant="secondary"
          label="Cancel"
          disabled={checking}
          onPress={onClose}
        />
      )}
    </>
  );
}
