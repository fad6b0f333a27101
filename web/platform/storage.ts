import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../../src/platform/storage';

// A named store is an IndexedDB database; the default one is the far smaller localStorage.
export const webStorage: DeviceStorage = createAsyncStorage('binnacle');
