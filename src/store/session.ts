import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../domain/session';

interface SessionState {
  /** False until the device's storage has been read. */
  known: boolean;
  current: Session | null;
  /** The server ended the last session; the person did not sign out. */
  revoked: boolean;
}

const initialState: SessionState = {
  known: false,
  current: null,
  revoked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `saved` is what the device kept for this person, by slice. */
    signedIn: (
      _,
      { payload }: PayloadAction<{ session: Session; saved: object }>,
    ) => ({ known: true, current: payload.session, revoked: false }),
    signedOut: (_, { payload }: PayloadAction<{ revoked: boolean }>) => ({
      known: true,
      current: null,
      revoked: payload.revoked,
    }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
