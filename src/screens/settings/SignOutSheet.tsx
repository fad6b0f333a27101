import type { ReactElement } from 'react';
import { Banner, Button, Sheet, Text } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

export function SignOutSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { session } = useServices();
  const { busy, error, run } = useAttempt();
  return (
    <Sheet title="Sign out?" onClose={onClose}>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Text variant="callout" color="secondary">
        Your conversations stay on your server. Drafts and saved copies are
        removed from this device.
      </Text>
      <Button
        variant="danger"
        label="Sign out"
        busy={busy}
        onPress={() => run(session.getState().signOut)}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
