import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { defineList, defineSecret } from 'firebase-functions/params';
import { once } from 'es-toolkit';
import { createBackend } from './backend';
import type { World } from './core/world';

const hashKey = defineSecret('HASH_KEY');
const giftCodeKey = defineSecret('GIFT_CODE_KEY');
const phoneCountries = defineList('PHONE_COUNTRIES', { default: ['US'] });

const app = initializeApp();

const world = once(
  (): World => ({
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    secrets: { hashKey: hashKey.value(), giftCodeKey: giftCodeKey.value() },
    // The operator's vendor adapters go here: see docs/gateways.md.
    gateways: {},
    phoneCountries: phoneCountries.value(),
    jobConcurrency: 10,
    report: (event, details) => logError(event, { event, ...details }),
  }),
);

module.exports = createBackend(world, { secrets: [hashKey, giftCodeKey] });
