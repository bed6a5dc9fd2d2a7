import path from 'node:path';

import { defineConfig, transformWithOxc } from 'vite';

import { createPdfPlugin } from '../adapters/pdfPlugin.mjs';
import settings from '../settings.js';

const { PORTS, PROJECT_DIRECTORY, getLocalUrl } = settings;

// `.web.js` selects the web files that third-party UI libraries ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const createProxyRule = (prefix, target) => ({
  [`^${prefix}/`]: {
    target,
    ws: true,
    rewrite: requestPath => requestPath.slice(prefix.length),
  },
});

const proxy = {
  ...createProxyRule('/api', process.env.API_URL ?? getLocalUrl(PORTS.api)),
  ...createProxyRule(
    '/fixture-api',
    process.env.FIXTURE_API_URL ?? getLocalUrl(PORTS.fixtureApi),
  ),
  ...createProxyRule(
    '/inbox',
    process.env.INBOX_URL ?? getLocalUrl(PORTS.inbox),
  ),
};

/** Compiles JSX in the project's `.js` files, as Metro does. */
const createJsxPlugin = () => ({
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (source, id) => transformWithOxc(source, id, { lang: 'jsx' }),
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir:
    process.env.PREVIEW_CACHE_DIRECTORY ??
    path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [createJsxPlugin(), createPdfPlugin()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The JSX plugin adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    chunkSizeWarningLimit: 4000,
    emptyOutDir: true,
    outDir: path.join(PROJECT_DIRECTORY, 'dist/preview'),
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { moduleLevelDirective: false, pluginTimings: false },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: {
    host: '127.0.0.1',
    port: PORTS.preview,
    strictPort: true,
    fs: { allow: [PROJECT_DIRECTORY] },
    proxy,
  },
}));
