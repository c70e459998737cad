import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { pairingSchema } from '../../domain/session';

/** What the device remembers, whoever is signed in. */
export const deviceSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  pairing: pairingSchema.nullable(),
  /** Who last put each of Parent Home's hints away. */
  dismissedBy: z.record(z.string(), z.string()).optional(),
});
type DeviceState = z.infer<typeof deviceSchema>;

const initialState: DeviceState = { appearance: 'system', pairing: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
