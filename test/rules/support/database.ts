import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { COLLECTIONS } from './cases';
import { DEVICES, TOKENS } from './people';

export const RULES = readFileSync('firestore.rules', 'utf8');

// Each refusal would be logged as a warning.
setLogLevel('silent');

const ACTS = {
  get: one => getDoc(one),
  list: one => getDocs(one.parent),
  listForChild: one =>
    getDocs(query(one.parent, where('childId', '==', 'child'))),
  set: (one, data) => setDoc(one, data),
  delete: one => deleteDoc(one),
};

/** A project of its own on the emulator, with a client for each person. */
export function openDatabase(projectId) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  function connect(mockUserToken, name) {
    const db = getFirestore(initializeApp({ projectId }, name));
    connectFirestoreEmulator(db, host, Number(port), { mockUserToken });
    return db;
  }
  const clients = mapValues(TOKENS, connect);
  // The emulator lets this token past the rules, as the server's is.
  const server = connect('owner', 'server');

  return {
    async load(rules) {
      await (
        await initializeTestEnvironment({ projectId, firestore: { rules } })
      ).cleanup();
    },
    fill: () =>
      Promise.all(
        [
          ...Object.entries(DEVICES),
          ...COLLECTIONS.map(({ path, record }) => [
            `${path}/${record.id}`,
            record,
          ]),
        ].map(([path, data]) => setDoc(doc(server, path), data)),
      ),
    /** Takes back a write that was let through. */
    async undo({ path, data, id = data.id }) {
      const { record } = COLLECTIONS.find(one => one.path === path);
      const one = doc(server, path, id);
      await (id === record.id ? setDoc(one, record) : deleteDoc(one));
    },
    isAllowed: ({ who, act, path, data, id = data.id }) =>
      ACTS[act](doc(collection(clients[who], path), id), data).then(
        () => true,
        error =>
          error.code === 'permission-denied' ? false : Promise.reject(error),
      ),
  };
}
