import * as z from 'zod';
import { FORMAT_VERSION } from '../../domain/collections';
import type { Platform } from '../services/platform';
import { liveSchema, READ_ONCE } from './live';
import { operationsSchema } from './operations';
import { ticksSchema } from './ticks';

/** The slices that the device keeps for each person. */
export const PERSONAL_SLICES = {
  live: liveSchema,
  operations: operationsSchema,
  ticks: ticksSchema,
};
export type PersonalSlice = keyof typeof PERSONAL_SLICES;

export const SESSION_KEY = 'session';
export const DEVICE_KEY = 'device';
export const personalKey = (userId: string, slice: string) =>
  `people/${userId}/${slice}`;

/** What cannot be read counts as missing, so damaged storage never stops the app from opening. */
export async function readSaved<T>(
  { storage }: Platform,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  try {
    const { version, data } = JSON.parse((await storage.getItem(key)) ?? '{}');
    return version === FORMAT_VERSION
      ? schema.parse(data, READ_ONCE)
      : undefined;
  } catch {
    return undefined;
  }
}

export const writeSaved = ({ storage }: Platform, key: string, data: unknown) =>
  storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));

export async function readPersonal(platform: Platform, userId: string) {
  const slices = await Promise.all(
    Object.entries<z.ZodType>(PERSONAL_SLICES).map(async ([slice, schema]) => [
      slice,
      await readSaved(platform, personalKey(userId, slice), schema),
    ]),
  );
  return Object.fromEntries(slices);
}
