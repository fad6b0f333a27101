import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, TextField } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

export function ServerForm({ onClose }: { onClose: () => void }): ReactElement {
  const { serverUrl, setServer } = useStore(useServices().session);
  const [address, setAddress] = useState(serverUrl ?? '');
  const { busy, error, run } = useAttempt();
  const connect = (): Promise<void> =>
    run(() => setServer(address).then(onClose));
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
      <Button label="Connect" busy={busy} onPress={connect} />
      {serverUrl !== undefined && (
        <Button
          variant="secondary"
          label="Cancel"
          disabled={busy}
          onPress={onClose}
        />
      )}
    </>
  );
}
