import { portsFrom } from '../addresses';
import { devPort } from './prerequisites';
import { run, script, SetupError } from './script';

await script(async () => {
  const { functions, firestore, auth } = portsFrom(devPort());
  const args = ['run-android', '--appIdSuffix=dev', ...process.argv.slice(2)];
  if (!(await run('react-native', args))) {
    return false;
  }
  // The emulators listen on this computer's loopback only, so the phone's is joined to it.
  for (const port of [functions, firestore, auth]) {
    if (!(await run('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]))) {
      throw new SetupError(
        'adb could not forward the ports. It has to be on PATH, with one device attached or ANDROID_SERIAL set.',
      );
    }
  }
});
