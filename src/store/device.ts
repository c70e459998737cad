import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** What the device remembers, whoever is signed in. */
export const deviceSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  pairing: z
    .object({
      familyCode: z.string(),
      deviceId: z.string(),
      secret: z.string(),
    })
    .nullable(),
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
