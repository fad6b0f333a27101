import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { iconSubset } from './bundling/iconSubset.ts';
import { precompress } from './bundling/precompress.ts';
import { reactNativeWeb } from './bundling/reactNativeWeb.ts';
import { buildServiceWorker } from './bundling/serviceWorker.ts';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/app/',
  cacheDir: '../node_modules/.vite/app',
  plugins: [
    reactNativeWeb(),
    iconSubset(),
    precompress(),
    buildServiceWorker(),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
  },
});
