import { openLink } from '../../src/platform/openLink';
import type { Platform } from '../../src/platform/platform';
import { webFiles } from './files';
import { addNetworkListener } from './network';
import { webNotifications } from './notifications';
import { webSecrets } from './secrets';
import { webSharing } from './sharing';
import { webSignInBrowser } from './signInBrowser';
import { webStorage } from './storage';
import { webWorkspace } from './workspace';

const USUAL_FONT_SIZE = 16;
const page = document.documentElement;

export const webPlatform: Platform = {
  kind: matchMedia('(display-mode: standalone)').matches ? 'desktop' : 'web',
  defaultServerUrl: location.origin,
  textScale: () =>
    parseFloat(getComputedStyle(page).fontSize) / USUAL_FONT_SIZE,
  setAppearance(appearance) {
    page.style.colorScheme = appearance === 'system' ? '' : appearance;
  },
  openLink,
  reload: () => location.reload(),
  addNetworkListener,
  files: webFiles,
  notifications: webNotifications,
  secrets: webSecrets,
  signInBrowser: webSignInBrowser,
  storage: webStorage,
  sharing: webSharing,
  workspace: webWorkspace,
};
