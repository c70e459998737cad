import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { emulatedProject, pointAtEmulators } from '../device/emulators';
import { appPort, device } from './page';

export async function openBrowserFirebase(customToken: string | null) {
  const app = initializeApp(emulatedProject, device);
  const firebase = pointAtEmulators(
    {
      auth: initializeAuth(app, { persistence: browserLocalPersistence }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    },
    appPort,
  );
  if (customToken) {
    await signInWithCustomToken(firebase.auth, customToken);
  }
  return firebase;
}
