import type { PluginOption } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** Builds sw.js with a precache manifest of every built file, lazy chunks included. */
export function buildServiceWorker(): PluginOption {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: 'serviceWorker',
    filename: 'sw.ts',
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['**/*.{html,js,css,woff2,svg,png,webmanifest}'],
    },
    // platform/updates.ts registers the worker, and public/ holds the manifest.
    injectRegister: false,
    manifest: false,
  });
}
