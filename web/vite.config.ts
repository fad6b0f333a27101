import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { iconSubset } from './bundling/iconSubset';
import { reactNativeWeb } from './bundling/reactNativeWeb';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/app/',
  cacheDir: '../node_modules/.vite/app',
  plugins: [reactNativeWeb(), iconSubset()],
  build: { outDir: '../dist/web', emptyOutDir: true },
});
