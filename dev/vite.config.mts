import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated finds the dependencies of an animated style through its Babel plugin. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: 'react-native-reanimated',
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  logLevel: 'warn',
  // Vite allows one process per cache directory, and test runs can overlap.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  plugins: [createWorkletsPlugin()],
  assetsInclude: ['**/*.tflite', '**/*.data'],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(name => path.join(import.meta.dirname, name)),
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    // One origin for the preview and the API, so the server needs no CORS setting.
    proxy: {
      '/api/': {
        target: process.env.API_URL,
        ws: true,
        rewrite: (requestPath: string) => requestPath.slice('/api'.length),
      },
    },
  },
}));
