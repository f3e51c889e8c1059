import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { EndpointResult } from '../api';

export type CurrentUser = EndpointResult<'getMe'>;

export interface StoredProfile {
  user: CurrentUser | null;
  selectedBranchId: string | null;
}

export interface AuthState extends StoredProfile {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** True when the API, not the user, ended the last session. */
  hasExpired: boolean;
}

export const EMPTY_PROFILE: StoredProfile = {
  user: null,
  selectedBranchId: null,
};

const initialState: AuthState = {
  ...EMPTY_PROFILE,
  status: 'restoring',
  hasExpired: false,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<StoredProfile>) => ({
      ...action.payload,
      status: 'signedIn' as const,
      hasExpired: false,
    }),
    sessionEnded: (_state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      ...EMPTY_PROFILE,
      ...action.payload,
      status: 'signedOut' as const,
    }),
    branchSelected(state, action: PayloadAction<string>) {
      state.selectedBranchId = action.payload;
    },
    userLoaded(state, action: PayloadAction<CurrentUser>) {
      state.user = action.payload;
    },
  },
});

export const { branchSelected, sessionEnded, sessionStarted, userLoaded } =
  authSlice.actions;
