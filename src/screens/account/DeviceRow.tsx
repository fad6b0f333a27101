import type { Device } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Confirmation, Row, Sheet } from '../../components';
import { formatDateTime } from '../../format';
import { useServices } from '../../services';
import { SignOutSheet } from '../settings/SignOutSheet';
import { DEVICE_PLATFORMS } from './devicePlatforms';

interface DeviceRowProps {
  device: Device;
  onRevoked: () => void;
}

export function DeviceRow({ device, onRevoked }: DeviceRowProps): ReactElement {
  const { http, session } = useServices();
  const isCurrent = useStore(
    session,
    ({ account }) => account?.deviceId === device.id,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, icon } = DEVICE_PLATFORMS[device.platform];
  const title = isCurrent ? `${label} (this device)` : label;
  const activity = isCurrent
    ? 'Active now'
    : `Last seen ${formatDateTime(device.lastSeenAt)}`;
  const closeSheet = (): void => setIsConfirming(false);

  async function revokeDevice(): Promise<void> {
    await http.delete(`/devices/${device.id}`);
    closeSheet();
    onRevoked();
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={`Signed in ${formatDateTime(device.signedInAt)}\n${activity}`}
        trailing={
          <Button
            compact
            variant="danger"
            label="Sign out"
            aria-label={`Sign out ${title}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && isCurrent && <SignOutSheet onClose={closeSheet} />}
      {isConfirming && !isCurrent && (
        <Sheet
          title="Sign out that device?"
          subtitle={label}
          onClose={closeSheet}
        >
          <Confirmation
            message="It will remove its saved copies, its drafts and any journal edits it hasn't sent."
            label="Sign out"
            onConfirm={revokeDevice}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
