import { Workbox } from 'workbox-window';
import { createStore } from 'zustand';
import type { AppUpdates } from '../../src/platform/updates';

// Precaching starts after the first screen has loaded, so they share no bandwidth.
const REGISTRATION_DELAY_MS = 1500;
const UPDATE_INTERVAL_MS = 60 * 60 * 1000;

/** Registers the service worker, and reports when it has downloaded a new release. */
export function createWebUpdates(): AppUpdates {
  const store = createStore(() => ({ available: false }));
  const workbox = new Workbox(`${import.meta.env.BASE_URL}sw.js`);
  workbox.addEventListener('waiting', () =>
    store.setState({ available: true }),
  );

  function checkForUpdate(): void {
    // update() rejects while offline; the next check retries.
    workbox.update().catch(() => {});
  }

  async function registerWorker(): Promise<void> {
    await workbox.register();
    setInterval(checkForUpdate, UPDATE_INTERVAL_MS);
    addEventListener('focus', checkForUpdate);
  }

  setTimeout(() => registerWorker().catch(console.warn), REGISTRATION_DELAY_MS);

  return {
    store,
    async applyUpdate() {
      const { waiting } = await navigator.serviceWorker.ready;
      if (waiting) {
        waiting.addEventListener('statechange', () => location.reload(), {
          once: true,
        });
        workbox.messageSkipWaiting();
      } else {
        // Another tab has already activated the new worker.
        location.reload();
      }
    },
  };
}
