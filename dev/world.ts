import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { World } from '../functions/src/core/world';
import { createStandIns } from './standIns';
import type { Outside } from './standIns/outside';

/** The backend's world on the emulators, with every stand-in handed in. */
export function createDevWorld(app: App, outside: Omit<Outside, 'db'>) {
  const db = getFirestore(app);
  const standIns = createStandIns({ db, ...outside });
  const world: World = {
    db,
    auth: getAuth(app),
    now: outside.now,
    secrets: { hashKey: 'dev-hash-key', giftCodeKey: 'dev-gift-code-key' },
    gateways: { ...standIns.gateways },
    phoneCountries: ['US'],
    // On the emulator a transaction's query locks its collection in every family, not just its own.
    jobConcurrency: 1,
    report: (event, details) => console.error(event, JSON.stringify(details)),
  };
  return { world, standIns };
}
