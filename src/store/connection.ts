import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session';

interface ConnectionState {
  network: boolean;
  /** Whether listeners reach the server. Null until the first one says. */
  listening: boolean | null;
  /** False from a call that got no answer until the server answers again. */
  answering: boolean;
}

const initialState: ConnectionState = {
  network: true,
  listening: null,
  answering: true,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, state => ({ ...state, listening: null })),
  selectors: {
    selectConnection({ network, listening, answering }) {
      if (!network || !answering || listening === false) {
        return 'offline';
      }
      return listening ? 'online' : 'connecting';
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectConnection } = connectionSlice.selectors;
