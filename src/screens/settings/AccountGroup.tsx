import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useUser } from '../../stores/hooks';

export function AccountGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Group title="Account">
      <Row
        icon="person-circle-outline"
        title={user?.displayName ?? 'Signed in'}
        subtitle={user?.email ?? undefined}
      />
      <Row
        chevron
        icon="phone-portrait-outline"
        title="Devices and sessions"
        subtitle="See where you are signed in"
        onPress={() => navigation.navigate('Devices')}
      />
    </Group>
  );
}
