import { deviceSchema, pageSchema } from '@binnacle/protocol';
import { useCallback, type ReactElement } from 'react';
import { Banner, Group, Screen, Skeleton, Text } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';
import { DeviceRow } from './DeviceRow';

const devicePageSchema = pageSchema(deviceSchema);

export function DevicesScreen(): ReactElement {
  const { http } = useServices();
  const {
    value: page,
    error,
    reload,
  } = useRequest(
    useCallback(() => http.get('/devices', devicePageSchema), [http]),
  );
  return (
    <Screen title="Devices and sessions" scroll>
      <Text variant="label" color="quiet">
        These devices are signed in to your account. Signing one out cuts it off
        at once, and it removes what it had saved.
      </Text>
      {error !== undefined && (
        <Banner
          tone="danger"
          message={error}
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {!page && error === undefined && <Skeleton height={84} />}
      {page && (
        <Group>
          {page.items.map(device => (
            <DeviceRow key={device.id} device={device} onRevoked={reload} />
          ))}
        </Group>
      )}
    </Screen>
  );
}
