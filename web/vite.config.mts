import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// The browser's twin of a file comes first.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
  root: here('.'),
  // Relative, so that the build works from any folder of any server.
  base: './',
  build: {
    outDir: here('../dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // The libraries' 'use client' means nothing without a server.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
  define: {global: 'globalThis', __DEV__: JSON.stringify(mode === 'development')},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    // It finds its wasm file relative to its own.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}},
  },
  worker: {format: 'es'},
}));
