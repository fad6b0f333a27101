import { Appearance, Platform as System } from 'react-native';
import { openLink } from '../openLink';
import type { Platform } from '../platform';
import { phoneFiles } from './files';
import { createPhoneNotifications } from './notifications';
import { phoneSecrets } from './secrets';
import { phoneSharing } from './sharing';
import { phoneSignInBrowser } from './signInBrowser';
import { phoneStorage } from './storage';

export const phonePlatform: Platform = {
  kind: System.OS === 'ios' ? 'ios' : 'android',
  textScale: () => 1,
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  openLink,
  files: phoneFiles,
  notifications: createPhoneNotifications(),
  secrets: phoneSecrets,
  signInBrowser: phoneSignInBrowser,
  storage: phoneStorage,
  sharing: phoneSharing,
};
