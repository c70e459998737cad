import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { liveSlice } from './live';
import { operationsSlice } from './operations';
import { sessionSlice, signedIn, signedOut } from './session';
import { ticksSlice } from './ticks';

const combined = combineSlices(
  sessionSlice,
  deviceSlice,
  connectionSlice,
  liveSlice,
  operationsSlice,
  ticksSlice,
);

type State = ReturnType<typeof combined>;

/** When the person changes, nothing of the last one stays in memory. */
export function rootReducer(state: State | undefined, action: UnknownAction) {
  if (!signedIn.match(action) && !signedOut.match(action)) {
    return combined(state, action);
  }
  const saved = signedIn.match(action) ? action.payload.saved : {};
  return combined(
    { ...saved, device: state?.device, connection: state?.connection },
    action,
  );
}
