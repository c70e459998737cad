import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Firebase } from '../../src/api/firebase';
import { loopback, portsFrom, projectId, urlsFrom } from '../addresses';

export const emulatedProject = { projectId, apiKey: 'any' };

export function pointAtEmulators(firebase: Firebase, appPort: number) {
  const ports = portsFrom(appPort);
  connectAuthEmulator(firebase.auth, urlsFrom(appPort).auth, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, loopback, ports.firestore);
  connectFunctionsEmulator(firebase.functions, loopback, ports.functions);
  return firebase;
}
