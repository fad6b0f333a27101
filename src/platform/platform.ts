import type { DevicePlatform } from '@binnacle/protocol';
import { createContext, useContext } from 'react';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';
import type { SignInBrowser } from './signInBrowser';
import type { DeviceStorage } from './storage';
import type { AppUpdates } from './updates';
import type { WorkspaceAccess } from './workspace';

/** Everything that the app needs from the device. Each entry point hands one in. */
export interface Platform {
  kind: DevicePlatform;
  /** The web app talks to its own origin. A phone has to ask. */
  defaultServerUrl?: string;
  /** How much the app must enlarge text itself. Phones do that for it. */
  textScale(): number;
  /** Matches the system's bars and controls to the user's choice. */
  setAppearance(appearance: AppearanceChoice): void;
  /** Opens an http or https address in the system browser, and ignores any other. */
  openLink(url: string): Promise<void>;
  /** Fetches the app afresh. In a browser, nothing less retries a script that failed to load. */
  reload?: () => void;
  /** Calls `listener` when the device gains or loses its network. Returns a function that unsubscribes. */
  addNetworkListener?: (listener: () => void) => () => void;
  updates?: AppUpdates;
  files: Files;
  notifications: Notifications;
  secrets: Secrets;
  signInBrowser: SignInBrowser;
  storage: DeviceStorage;
  sharing: Sharing;
  /** Undefined in a browser without the File System Access API. */
  workspace?: WorkspaceAccess;
}

export type AppearanceChoice = 'system' | 'light' | 'dark';

export const PlatformContext = createContext<Platform | undefined>(undefined);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform needs a PlatformContext above it.');
  }
  return platform;
}
