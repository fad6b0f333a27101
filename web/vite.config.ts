import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { reactNativeWeb } from './bundling/reactNativeWeb';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/app/',
  cacheDir: '../node_modules/.vite/app',
  plugins: [reactNativeWeb()],
  build: { outDir: '../dist/web', emptyOutDir: true },
});
