import { signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { sessionSchema } from '../../domain/session';
import type { Api } from './api';
import { call } from './calls';
import type { Firebase } from './firebase';
import { openRecords } from './records';

export function openApi(firebase: Firebase): Api {
  const { auth, firestore } = firebase;

  async function currentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    ...openRecords(firestore),
    call: (name, input) => call(firebase, name, input),
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    async signIn(token) {
      await signInWithCustomToken(auth, token);
    },
    signOut: () => signOut(auth),
    currentUserId: async () => (await currentUser())?.uid,
    async currentSession() {
      const user = await currentUser();
      const token = await user?.getIdTokenResult();
      return sessionSchema.safeParse({ ...token?.claims, userId: user?.uid })
        .data;
    },
  };
}
