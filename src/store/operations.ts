import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

const operationSchema = z.object({
  name: z.string(),
  input: z.looseObject({ operationId: z.string() }),
  /** Such as "Move $4.00 to Save". */
  summary: z.string(),
});

/** `orphaned` marks one from an earlier launch, which nothing is retrying. */
export type Operation = z.infer<typeof operationSchema> & { orphaned?: true };

export const operationsSchema = operationSchema
  .transform((saved): Operation => ({ ...saved, orphaned: true }))
  .array();

const without = (operations: Operation[], id: string) =>
  operations.filter(({ input }) => input.operationId !== id);

/** Money calls whose outcome is not known yet. */
export const operationsSlice = createSlice({
  name: 'operations',
  initialState: [] as Operation[],
  reducers: {
    operationBegan: (state, { payload }: PayloadAction<Operation>) => [
      ...without(state, payload.input.operationId),
      payload,
    ],
    operationEnded: (state, { payload: id }: PayloadAction<string>) =>
      without(state, id),
  },
});

export const { operationBegan, operationEnded } = operationsSlice.actions;
