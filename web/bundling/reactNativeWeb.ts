import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, PluginOption } from 'vite';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

/** Without this Babel pass, reanimated's animations silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/deps\// },
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return result?.code
        ? { code: result.code, map: JSON.stringify(result.map) }
        : null;
    },
  },
};

/** Everything that Vite needs to run React Native code in a browser. */
export function reactNativeWeb(): PluginOption {
  const settings: Plugin = {
    name: 'react-native-web',
    config(_, { mode }) {
      const define = {
        __DEV__: String(mode !== 'production'),
        global: 'globalThis',
      };
      return {
        define,
        resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
        optimizeDeps: {
          rolldownOptions: {
            resolve: { extensions },
            transform: { define },
            plugins: [worklets],
          },
        },
      };
    },
  };
  return [settings, react(), worklets];
}
