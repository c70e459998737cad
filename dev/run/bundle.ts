import { mkdir } from 'node:fs/promises';
import { build } from 'esbuild';
import { backendBuild } from './backendBuild';
import { BUNDLE_FOLDER, bundleOf, PHONES, type Phone } from './release';
import { run, script } from './script';

const bundlePhone = (phone: Phone) =>
  run('react-native', [
    'bundle',
    `--platform=${phone}`,
    '--entry-file=index.js',
    '--dev=false',
    // Metro's cache does not notice a changed .env.
    '--reset-cache',
    `--bundle-output=${bundleOf(phone)}`,
    `--sourcemap-output=${bundleOf(phone)}.map`,
    `--assets-dest=${BUNDLE_FOLDER}/${phone}`,
  ]);

await script(async () => {
  await build(backendBuild('functions/src/index.ts', 'functions'));
  if (process.argv.includes('--backend-only')) {
    return;
  }
  await mkdir(BUNDLE_FOLDER, { recursive: true });
  for (const phone of PHONES) {
    if (!(await bundlePhone(phone))) {
      return false;
    }
  }
});
