import type { DevicePlatform } from '@binnacle/protocol';
import type { IconName } from '../../components';

export const DEVICE_PLATFORMS: Record<
  DevicePlatform,
  { label: string; icon: IconName }
> = {
  android: { label: 'Android device', icon: 'phone-portrait-outline' },
  ios: { label: 'iPhone or iPad', icon: 'phone-portrait-outline' },
  desktop: { label: 'Desktop app', icon: 'desktop-outline' },
  web: { label: 'Web browser', icon: 'globe-outline' },
};
