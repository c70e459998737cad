import { sortBy, uniqBy } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { collectionsWith } from '../../domain/allCollections';
import { Instances } from '../../domain/records/chores';
import { compositeIndex } from './compositeIndex';
import { everyQuery, unqueriedFields } from './everyQuery';

/** Rising times at the root, whose index would cap the write rate, and large values that no query uses. */
const UNINDEXED = {
  schedules: ['dueAt'],
  outbox: ['dueAt', 'createdAt', 'payload'],
  jobs: ['ids'],
  charts: ['cells'],
  operations: ['result'],
  transactions: ['legs'],
  paydayLines: ['chores', 'waiting'],
  formerInstances: ['versions'],
  providerAnswers: ['json'],
  // One transaction makes or removes a week of them, and index entries count toward its 10 MiB.
  [Instances.name]: unqueriedFields(Instances),
};

const needed = everyQuery().flatMap(({ query }) => compositeIndex(query) ?? []);
const asText = (index: object) => JSON.stringify(index);

const switchedOff = Object.entries(UNINDEXED).flatMap(
  ([collectionGroup, fields]) =>
    fields.map(fieldPath => ({ collectionGroup, fieldPath, indexes: [] })),
);

/** Expiry looks across all families at once, which Firestore's default indexes do not allow. */
const acrossFamilies = collectionsWith('purgeAt').map(({ name }) => ({
  collectionGroup: name,
  fieldPath: 'purgeAt',
  indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
}));

const file = {
  indexes: sortBy(uniqBy(needed, asText), [asText]),
  fieldOverrides: [...switchedOff, ...acrossFamilies],
};

writeFileSync('firestore.indexes.json', `${JSON.stringify(file, null, 2)}\n`);
