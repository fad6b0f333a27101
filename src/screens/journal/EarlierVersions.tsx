import {
  journalEntrySchema,
  journalVersionSchema,
  pageSchema,
  type JournalVersion,
} from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Confirmation, Sheet, showToast } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { VersionCard } from './VersionCard';

const versionsSchema = pageSchema(journalVersionSchema);

/** A banner, shown after a conflict, that opens the versions which lost it. */
export function EarlierVersions({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const { http, journal, sync } = useServices();
  const versionCount = useStore(
    journal.syncedStore,
    ({ items }) => items.find(({ id }) => id === entryId)?.versionCount,
  );
  const { error, run } = useAttempt();
  const [versions, setVersions] = useState<JournalVersion[]>();
  const [versionToDiscard, setVersionToDiscard] = useState<JournalVersion>();
  const path = `/journal/${entryId}/versions`;

  async function openSheet(): Promise<void> {
    setVersions((await http.get(path, versionsSchema)).items);
  }

  function closeSheet(): void {
    setVersions(undefined);
    setVersionToDiscard(undefined);
  }

  async function restoreVersion({ revision }: JournalVersion): Promise<void> {
    await journal.flushQueue();
    await http.post(`${path}/${revision}/restore`, {}, journalEntrySchema);
    await sync.pull();
    closeSheet();
    showToast('Version restored');
  }

  async function discardVersion({ revision }: JournalVersion): Promise<void> {
    await http.delete(`${path}/${revision}`);
    await sync.pull();
    closeSheet();
  }

  if (!versionCount) {
    return null;
  }
  return (
    <>
      <Banner
        icon="git-branch-outline"
        tone={error && !versions ? 'danger' : 'info'}
        title="Edited on two devices"
        message={(!versions && error) || 'The other version was kept.'}
        action={{ label: 'Review', onPress: () => run(openSheet) }}
      />
      {versions && (
        <Sheet
          title={
            versionToDiscard ? 'Discard this version?' : 'Earlier versions'
          }
          subtitle={
            versionToDiscard
              ? undefined
              : 'Restoring keeps your current text here.'
          }
          onClose={closeSheet}
        >
          {error !== undefined && <Banner tone="danger" message={error} />}
          {versionToDiscard ? (
            <Confirmation
              message="Its text will be deleted. This can't be undone."
              label="Discard"
              onConfirm={() => discardVersion(versionToDiscard)}
              onCancel={() => setVersionToDiscard(undefined)}
            />
          ) : (
            versions.map(version => (
              <VersionCard
                key={version.revision}
                version={version}
                onRestore={() => run(() => restoreVersion(version))}
                onDiscard={() => setVersionToDiscard(version)}
              />
            ))
          )}
        </Sheet>
      )}
    </>
  );
}
