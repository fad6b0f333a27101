import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import { createSerialQueue } from '../../api/serialQueue';
import type { Secrets } from '../secrets';

let prepared: Promise<void> | undefined;

/** The iOS keychain outlives an uninstall, and would sign the next installation in. */
async function clearEarlierInstallation(): Promise<void> {
  const installation = createAsyncStorage('installation');
  if ((await installation.getItem('launched')) === null) {
    await EncryptedStorage.clear();
    await installation.setItem('launched', 'yes');
  }
}

function prepare(): Promise<void> {
  prepared ??= clearEarlierInstallation().catch(error => {
    prepared = undefined;
    throw error;
  });
  return prepared;
}

export const phoneSecrets: Secrets = {
  async get(name) {
    await prepare();
    return (await EncryptedStorage.getItem(name)) ?? undefined;
  },
  async set(name, value) {
    await prepare();
    await EncryptedStorage.setItem(name, value);
  },
  async remove(name) {
    // iOS refuses to remove what isn't there.
    if ((await phoneSecrets.get(name)) !== undefined) {
      await EncryptedStorage.removeItem(name);
    }
  },
  exclusively: createSerialQueue(),
};
