import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './createStore';
import { useAppSelector } from './hooks';

/** Mirrors the `ConnectionMonitor` for components. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    connectionChanged: (
      _state,
      action: PayloadAction<{ isOffline: boolean }>,
    ) => action.payload,
  },
});

export const { connectionChanged } = connectionSlice.actions;

export function selectIsOffline(state: RootState): boolean {
  return state.connection.isOffline;
}

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
