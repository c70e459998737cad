import { ZodObject } from 'zod';
import type { Collection } from './collections';
import * as records from './records';

export const ALL_COLLECTIONS = Object.values<unknown>(records).filter(
  (value): value is Collection => value instanceof Object && 'readers' in value,
);

export const collectionsWith = (field: 'childId' | 'purgeAt') =>
  ALL_COLLECTIONS.filter(
    ({ schema }) => schema instanceof ZodObject && field in schema.shape,
  );
