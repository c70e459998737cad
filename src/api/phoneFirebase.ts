import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Storage } from '../services/platform';
import type { Firebase } from './firebase';

// The package's types describe its browser build, which lacks this export.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: Storage): Persistence;
}

/** The sign-in is kept in `storage`, so that it survives a restart. */
export function openPhoneFirebase(
  project: FirebaseOptions,
  storage: Storage,
): Firebase {
  const app = initializeApp(project);
  const persistence = getReactNativePersistence(storage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
