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
  // A phone has its code on board, so a launch should not wait for the network to fetch it.
  preview: { headers: { 'cache-control': 'max-age=3600' } },
  build: {
    outDir: '../../out/web',
    emptyOutDir: true,
    sourcemap: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    // The libraries' 'use client' lines mean nothing without server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
