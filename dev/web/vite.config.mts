import { defineConfig } from 'vite';

// React Native libraries ship their browser code in `.web.*` files.
const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain, '.json'];

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../../out/cache/vite',
  envDir: false,
  logLevel: 'warn',
  clearScreen: false,
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../../out/web',
    emptyOutDir: true,
    sourcemap: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      checks: {
        // The libraries' 'use client' lines mean nothing without server rendering.
        moduleLevelDirective: false,
        // Child Home is a route like the others, and is in the first chunk on purpose.
        ineffectiveDynamicImport: false,
      },
    },
  },
}));
