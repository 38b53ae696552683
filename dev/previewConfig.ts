import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { type InlineConfig, type Plugin, type ProxyOptions, transformWithOxc } from 'vite';
import { buildReader } from '../mobile/scripts/buildReader.mjs';
import { worklets } from './workletsPlugin';

const { resolve } = createRequire(import.meta.url);

// Libraries ship their browser builds as `.web.*`; our own source has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];

const jsxInPlainFiles = (): Plugin => ({
  name: 'jsx-in-plain-files',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-progress\/.*\.js$/ },
    handler: (source, filename) => transformWithOxc(source, filename, { lang: 'jsx' }),
  },
});

/** The preview reaches the API under its own origin, so the server needs no CORS. */
export function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return { '/api': { target: apiUrl, ws: true, rewrite: (path) => path.slice('/api'.length) } };
}

/** Renders the phone app in a browser. The renderer is the only module that it replaces. */
export function previewConfig(mode: 'development' | 'production'): InlineConfig {
  buildReader();
  return {
    configFile: false,
    mode,
    logLevel: 'warn',
    clearScreen: false,
    root: fileURLToPath(new URL('preview', import.meta.url)),
    plugins: [worklets(), jsxInPlainFiles(), react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: resolve('react-native-web/dist/index.js') }],
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets(), jsxInPlainFiles()] } },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { checks: { bundlerTimings: false } },
    },
  };
}
