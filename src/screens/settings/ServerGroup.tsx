import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Group, Row } from '../../components';
import { useServices } from '../../services';

export function ServerGroup(): ReactElement {
  const navigation = useNavigation();
  const serverUrl = useStore(useServices().session, state => state.serverUrl);
  return (
    <Group title="Server">
      <Row icon="server-outline" title="Address" subtitle={serverUrl} />
      <Row
        chevron
        icon="pulse-outline"
        title="Services"
        subtitle="Check the model, search and weather servers"
        onPress={() => navigation.navigate('ServiceStatus')}
      />
    </Group>
  );
}
