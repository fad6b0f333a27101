import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Text kept on the device. `setMany` stores all of its entries or none. */
export type DeviceStorage = Omit<AsyncStorage, 'clear'>;
