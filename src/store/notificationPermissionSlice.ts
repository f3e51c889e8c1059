import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** The system's last answer, shared so that a grant on one screen reaches the scheduler. */
export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState: { isGranted: null as boolean | null },
  reducers: {
    notificationPermissionRead(state, action: PayloadAction<boolean>) {
      state.isGranted = action.payload;
    },
  },
});

export const { notificationPermissionRead } =
  notificationPermissionSlice.actions;
