import { retry } from 'es-toolkit';
import { loopback, urlsFrom } from '../addresses';
import { atEnd, run, SetupError } from './script';

const vite = (folder: string, ...args: string[]) =>
  run('vite', [...args, `--config=${folder}/vite.config.mts`], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });

export async function buildWeb(folder = 'dev/web') {
  if (!(await vite(folder, 'build'))) {
    throw new SetupError('The app does not build for the browser.');
  }
}

/** Serves the app until the script ends: `dev` from source with reload, `preview` as last built. */
export async function serveWeb(command: 'dev' | 'preview', port: number) {
  const server = vite(
    'dev/web',
    command,
    `--host=${loopback}`,
    `--port=${port}`,
    '--strictPort',
  );
  atEnd(() => server);
  await Promise.race([
    retry(() => fetch(urlsFrom(port).app), { delay: 50 }),
    server.then(() =>
      Promise.reject(new SetupError('The web server stopped.')),
    ),
  ]);
}
