import { createContext, useContext } from 'react';
import * as z from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { DeviceStorage } from '../platform/storage';

const KEY = 'preferences/v1';

const choicesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  sidebarOpen: z.boolean().catch(true),
});
type Choices = z.infer<typeof choicesSchema>;

/** How the app looks on this device, whoever is signed in. */
interface Preferences extends Choices {
  restored: boolean;
  choose(change: Partial<Choices>): void;
}

/** On a failing disk, choices last until the app closes. */
export function createPreferences(
  storage: DeviceStorage,
): StoreApi<Preferences> {
  const store = createStore<Preferences>((set, get) => ({
    ...choicesSchema.parse({}),
    restored: false,
    choose(change) {
      set(change);
      storage
        .setItem(KEY, JSON.stringify(choicesSchema.parse(get())))
        .catch(() => undefined);
    },
  }));
  void storage
    .getItem(KEY)
    .then(saved => choicesSchema.parse(JSON.parse(saved ?? '{}')))
    .catch(() => ({}))
    .then(choices => store.setState({ ...choices, restored: true }));
  return store;
}

export const PreferencesContext = createContext<
  StoreApi<Preferences> | undefined
>(undefined);

export function usePreferences(): Preferences {
  const store = useContext(PreferencesContext);
  if (!store) {
    throw new Error('usePreferences needs a PreferencesContext above it.');
  }
  return useStore(store);
}
