import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FloatingBanner } from '../../components/FloatingBanner';
import type { AppUpdates } from '../../platform/updates';

export function UpdateBanner({
  updates,
}: {
  updates: AppUpdates;
}): ReactElement | null {
  const { available } = useStore(updates.store);
  const [dismissed, setDismissed] = useState(false);
  if (!available || dismissed) {
    return null;
  }
  return (
    <FloatingBanner
      icon="arrow-down-outline"
      title="Update available"
      message="A new version of Binnacle is ready."
      action={{ label: 'Update', onPress: updates.applyUpdate }}
      onDismiss={() => setDismissed(true)}
    />
  );
}
