import { defineConfig, mergeConfig } from 'vite';
import app from '../vite.config.mjs';

// Built apart from the app, so that they share no chunk with it.
export default defineConfig(env =>
  mergeConfig(app(env), {
    root: import.meta.dirname,
    base: '/baselines/',
    build: {
      outDir: '../../../out/web/baselines',
      rolldownOptions: {
        input: ['shell', 'refetch'].map(
          page => `${import.meta.dirname}/${page}.html`,
        ),
      },
    },
  }),
);
