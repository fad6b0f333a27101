import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Confirmation, Sheet } from '../../components';
import { useServices } from '../../services';
import { countUnsentEntries } from '../../stores/journalEntries';

export function SignOutSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { session, journal } = useServices();
  const unsentCount = useStore(journal.queueStore, ({ edits }) =>
    countUnsentEntries(edits),
  );
  useEffect(() => void journal.flushQueue(), [journal]);

  return (
    <Sheet title="Sign out?" onClose={onClose}>
      {unsentCount > 0 && (
        <Banner
          tone="danger"
          title={
            unsentCount === 1
              ? '1 journal entry has unsent edits'
              : `${unsentCount} journal entries have unsent edits`
          }
          message="They haven't reached your server, and will be lost if you sign out now."
        />
      )}
      <Confirmation
        message="What is on your server stays there. Drafts and saved copies are removed from this device."
        label={unsentCount > 0 ? 'Sign out and lose edits' : 'Sign out'}
        onConfirm={session.getState().signOut}
        onCancel={onClose}
      />
    </Sheet>
  );
}
