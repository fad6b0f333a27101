import type { ReactElement } from 'react';
import { Confirmation, Sheet } from '../../components';
import { useServices } from '../../services';

export function SignOutSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { session } = useServices();
  return (
    <Sheet title="Sign out?" onClose={onClose}>
      <Confirmation
        message="Your conversations stay on your server. Drafts and saved copies are removed from this device."
        label="Sign out"
        onConfirm={session.getState().signOut}
        onCancel={onClose}
      />
    </Sheet>
  );
}
