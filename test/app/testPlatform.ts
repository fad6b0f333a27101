import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Platform } from '../../src/platform/platform';
import { createVault } from '../../src/stores/sessionVault';
import { createMemoryUploads } from './memoryUploads';
import type { ScriptedServer } from './scriptedServer';

/** A phone in the foreground, signed in to the scripted server. */
export async function signedInPlatform(
  server: ScriptedServer,
): Promise<Platform> {
  const secrets = new Map<string, string>();
  const platform: Platform = {
    kind: 'ios',
    defaultServerUrl: 'https://binnacle.test',
    textScale: () => 1,
    setAppearance: jest.fn(),
    openLink: jest.fn(async () => {}),
    storage: createAsyncStorage(uuid()),
    files: {
      pickDocuments: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      uploadFile: createMemoryUploads(server).uploadFile,
    },
    notifications: {
      requestPermission: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      addPressListener: jest.fn(() => () => {}),
      reminders: {
        replacePending: jest.fn(async () => {}),
        dismissDisplayed: jest.fn(async () => {}),
      },
    },
    secrets: {
      get: async name => secrets.get(name),
      async set(name, value) {
        secrets.set(name, value);
      },
      async remove(name) {
        secrets.delete(name);
      },
      exclusively: work => work(),
    },
    signInBrowser: {
      open: jest.fn(async () => {}),
      launchReturn: async () => undefined,
      onReturn: jest.fn(),
    },
    sharing: {
      copyText: jest.fn(async () => {}),
      shareText: jest.fn(async () => 'shared'),
      shareImage: jest.fn(async () => 'shared'),
      saveFile: jest.fn(async () => 'shared'),
    },
  };
  AppState.currentState = 'active';
  await createVault(platform.secrets).session.write({
    ...server.account,
    refreshToken: uuid(),
  });
  return platform;
}
