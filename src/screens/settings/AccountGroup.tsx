import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Group, Row } from '../../components';
import { useServices } from '../../services';
import { useUser } from '../../stores/hooks';

export function AccountGroup(): ReactElement {
  const user = useUser();
  const serverUrl = useStore(useServices().session, state => state.serverUrl);
  return (
    <Group title="Account">
      <Row
        icon="person-circle-outline"
        title={user?.displayName ?? 'Signed in'}
        subtitle={user?.email ?? undefined}
      />
      <Row icon="server-outline" title="Server" subtitle={serverUrl} />
    </Group>
  );
}
