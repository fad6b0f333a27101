import { Appearance, Platform as System } from 'react-native';
import { openLink } from '../openLink';
import type { Platform } from '../platform';
import type { WorkspaceAccess } from '../workspace';
import { androidWorkspace } from './androidWorkspace';
import { phoneFiles } from './files';
import { createIosWorkspace } from './iosWorkspace';
import { createPhoneNotifications } from './notifications';
import { phoneSecrets } from './secrets';
import { phoneSharing } from './sharing';
import { createPhoneSignInBrowser } from './signInBrowser';
import NativeFolderAccess from './specs/NativeFolderAccess';
import { phoneStorage } from './storage';

function getWorkspaceAccess(): WorkspaceAccess {
  if (System.OS === 'android') {
    return androidWorkspace;
  }
  if (!NativeFolderAccess) {
    throw new Error('NativeFolderAccess is not registered. Run pod install.');
  }
  return createIosWorkspace(NativeFolderAccess);
}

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
  signInBrowser: createPhoneSignInBrowser(),
  storage: phoneStorage,
  sharing: phoneSharing,
  workspace: getWorkspaceAccess(),
};
