import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { SHARED_FUNCTION, STANDALONE_CALLS } from '../../domain/calls/path';
import { projectId } from '../addresses';
import { unreviewedUses } from './hermesGaps';
import { bundleOf, libraryOf, PHONES } from './release';

const MAX_BUNDLE_BYTES = 6_500_000;

const hermesBuilds: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const hermesBuild = hermesBuilds[`${process.platform}-${process.arch}`];
const hermesc = `node_modules/hermes-compiler/hermesc/${hermesBuild}/hermesc`;

const readJson = async (file: string) =>
  JSON.parse(await readFile(file, 'utf8'));

/** The files that went into a bundle, from the project's root. */
async function sourcesOf(bundle: string) {
  const { sources }: { sources: string[] } = await readJson(`${bundle}.map`);
  return sources.map(source =>
    path.relative('.', path.resolve(path.dirname(bundle), source)),
  );
}

function assertOnlyShipped(sources: string[], entry: string) {
  assert.ok(sources.includes(entry), `${entry} is not in the bundle`);
  assert.deepEqual(
    sources.filter(file => /^(dev|test)\//.test(file)),
    [],
  );
}

const filesOf = (name: string, sources: string[]) =>
  sources.filter(file => libraryOf(file) === name);

for (const phone of PHONES) {
  const bundle = bundleOf(phone);

  test(`${phone}: holds nothing from dev/ or test/`, async () => {
    assertOnlyShipped(await sourcesOf(bundle), 'index.js');
  });

  test(`${phone}: holds one @firebase/app, and no @date-fns/tz`, async () => {
    const sources = await sourcesOf(bundle);
    assert.equal(filesOf('@firebase/app', sources).length, 1);
    assert.deepEqual(filesOf('@date-fns/tz', sources), []);
  });

  test(`${phone}: is under ${MAX_BUNDLE_BYTES / 1e6} MB`, async context => {
    const { size } = await stat(bundle);
    context.diagnostic(`${size} bytes`);
    assert.ok(size < MAX_BUNDLE_BYTES, `${bundle} has ${size} bytes`);
  });

  test(`${phone}: no library leans on what Hermes may lack`, async () => {
    assert.deepEqual(unreviewedUses(await readJson(`${bundle}.map`)), []);
  });

  const skip = !hermesBuild && 'Hermes has no compiler for this computer';
  test(`${phone}: compiles with Hermes`, { skip }, async () => {
    await execa`${hermesc} -w -O -emit-binary -out ${bundle}.hbc ${bundle}`;
  });
}

test('backend: holds nothing from dev/ or test/', async () => {
  assertOnlyShipped(
    await sourcesOf('functions/lib/index.js'),
    'functions/src/index.ts',
  );
});

test('backend: asks for the library versions that the tests ran on', async () => {
  const { devDependencies: tested } = await readJson('package.json');
  const { dependencies } = await readJson('functions/package.json');
  assert.deepEqual({ ...tested, ...dependencies }, tested);
});

test('backend: installs and loads away from the checkout', async context => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'tidypenny-'));
  context.after(() => rm(cwd, { recursive: true }));
  await cp('functions', cwd, { recursive: true });
  const env = { GCLOUD_PROJECT: projectId, METADATA_SERVER_DETECTION: 'none' };
  const inCopy = execa({ cwd, env });

  await inCopy`npm ci --no-audit --no-fund`;
  const { stdout } =
    await inCopy`node -p ${"Object.keys(require('./')).join()"}`;

  const exported = stdout.split(',');
  for (const name of [SHARED_FUNCTION, ...STANDALONE_CALLS]) {
    assert.ok(exported.includes(name), `${name} is not exported`);
  }
});
