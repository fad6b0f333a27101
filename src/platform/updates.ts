import type { StoreApi } from 'zustand';

/** New releases of the web app. Phones update through their app store. */
export interface AppUpdates {
  store: StoreApi<{ available: boolean }>;
  /** Activates the downloaded release and reloads the page. */
  applyUpdate(): Promise<void>;
}
