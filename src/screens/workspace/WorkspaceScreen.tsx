import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  EmptyState,
  Group,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';

function FolderSettings(): ReactElement | null {
  const { workspace } = useServices();
  const { loaded, grant } = useStore(workspace.store);
  const { busy, error, run } = useAttempt();
  if (!loaded) {
    return null;
  }
  return (
    <>
      <Text variant="label" color="quiet">
        The assistant can list, read, write, move and delete files in one folder
        on this device, and nowhere else. It asks you before every action.
      </Text>
      <Group title="Current folder">
        <Row
          icon={grant ? 'folder-open-outline' : 'folder-outline'}
          title={grant?.path ?? 'No folder chosen'}
          subtitle={
            grant
              ? 'Includes the folders inside it'
              : 'Device actions are unavailable until you choose one'
          }
        />
      </Group>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Button
        label="Choose folder"
        variant={grant ? 'secondary' : 'primary'}
        busy={busy}
        onPress={() => run(workspace.chooseFolder)}
      />
      {grant && (
        <Button
          label="Revoke"
          variant="danger"
          disabled={busy}
          onPress={() => run(workspace.revokeFolder)}
        />
      )}
    </>
  );
}

export function WorkspaceScreen(): ReactElement {
  const { platform } = useServices();
  return (
    <Screen scroll title="Device workspace">
      {platform.workspace ? (
        <FolderSettings />
      ) : (
        <EmptyState
          icon="folder-outline"
          title="This browser can’t share a folder"
          message="Device actions are unavailable here. Use Chrome or Edge on a computer, or the phone app."
        />
      )}
    </Screen>
  );
}
