import type { BuildOptions } from 'esbuild';

/** One file with `domain/` inside it, because Firebase takes only the functions' own folder. */
export const backendBuild = (entry: string, folder: string) =>
  ({
    entryPoints: [entry],
    outfile: `${folder}/lib/index.js`,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions', 'express'],
  } satisfies BuildOptions);
