import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { DAY } from '../../domain/days';
import { Instances } from '../../domain/records/chores';
import type { Cause } from '../../domain/refusal';

const entrySchema = z.object({
  id: z.string(),
  call: z.enum(['tickChore', 'noteChore', 'undoTick']),
  /** As the child saw it, which keeps its row even if the chore is deleted meanwhile. */
  instance: Instances.schema,
  note: z.string(),
  madeAt: z.number(),
  answeredAt: z.number().nullable(),
  refusal: z
    .object({
      code: z.string(),
      params: z.record(z.string(), z.string().or(z.number())).optional(),
    })
    .nullable(),
});
export type TickEntry = z.infer<typeof entrySchema>;

/** A damaged entry is dropped and the others are kept. */
export const ticksSchema = z
  .array(z.unknown())
  .transform(saved =>
    saved.flatMap(entry => entrySchema.safeParse(entry).data ?? []),
  );

export const isUnsent = ({ answeredAt }: TickEntry) => answeredAt === null;

/** An accepted entry stays for a day, because its snapshot may come long after its answer. */
export const withEntry = (entries: TickEntry[], entry: TickEntry) => [
  ...entries.filter(({ instance, answeredAt, refusal }) =>
    refusal
      ? instance.id !== entry.instance.id
      : answeredAt === null || answeredAt > entry.madeAt - DAY,
  ),
  entry,
];

/** A child's ticks, notes and undos, oldest first. */
export const ticksSlice = createSlice({
  name: 'ticks',
  initialState: [] as TickEntry[],
  reducers: {
    tickQueued: (entries, { payload }: PayloadAction<TickEntry>) =>
      withEntry(entries, payload),
    tickAnswered(
      entries,
      { payload }: PayloadAction<{ id: string; at: number; cause?: Cause }>,
    ) {
      const { id, at, cause } = payload;
      const entry = entries.find(one => one.id === id);
      if (entry) {
        entry.answeredAt = at;
        entry.refusal = cause
          ? { code: cause.code, params: cause.params ?? {} }
          : null;
      }
    },
    refusalSeen: (entries, { payload: instanceId }: PayloadAction<string>) =>
      entries.filter(
        ({ instance, refusal }) => !refusal || instance.id !== instanceId,
      ),
  },
});

export const { tickQueued, tickAnswered, refusalSeen } = ticksSlice.actions;
