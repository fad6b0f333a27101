import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../components';
import { useOffline } from '../stores/hooks';

/** Shows itself only while the server can't be reached. */
export function OfflineBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  return useOffline() ? (
    <Banner
      icon="cloud-offline-outline"
      title="Offline"
      message="Showing what is saved on this device."
      style={style}
    />
  ) : null;
}
