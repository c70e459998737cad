import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loopback, portsFrom, projectId } from '../addresses';

async function writeJson(file: string, value: unknown) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

/** The CLI takes ports only from a file, so each stack gets a copy of firebase.dev.json with its own. */
async function writeFirebaseJson(folder: string, appPort: number) {
  const config = JSON.parse(await readFile('firebase.dev.json', 'utf8'));
  const ports = portsFrom(appPort);
  for (const [name, port] of Object.entries(ports)) {
    if (name in config.emulators) {
      config.emulators[name].port = port;
    }
  }
  config.emulators.firestore.websocketPort = ports.websocket;
  config.firestore.rules = path.resolve(config.firestore.rules);
  config.functions.source = path.relative(folder, config.functions.source);
  await writeJson(path.join(folder, 'firebase.json'), config);
}

/** Makes the folder that one Firebase CLI runs in, apart from other stacks and from the internet. */
export async function prepareCliFolder(appPort: number) {
  const folder = path.resolve('out/stacks', String(appPort));
  await rm(folder, { recursive: true, force: true });
  await writeFirebaseJson(folder, appPort);
  await writeJson(path.join(folder, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  const env = {
    XDG_CONFIG_HOME: folder,
    // The hub's locator file goes here. It is named by project, which stacks share.
    TMPDIR: folder,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Otherwise functions are discovered through a server on a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // The emulator logs a long stack trace for each refusal, which costs more than the request.
    JAVA_TOOL_OPTIONS:
      process.env.JAVA_TOOL_OPTIONS ??
      '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1 -XX:-StackTraceInThrowable',
  };
  return { folder, env };
}

/** What points Firebase's Node libraries at a stack. */
export function clientEnv(appPort: number) {
  const ports = portsFrom(appPort);
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${loopback}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${loopback}:${ports.auth}`,
  };
}
