import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** Which of a family's profiles is shown. An id that the user does not have selects the first. */
export const selectedMemberSlice = createSlice({
  name: 'selectedMember',
  initialState: { id: null as string | null },
  reducers: {
    memberSelected(state, action: PayloadAction<string>) {
      state.id = action.payload;
    },
  },
});

export const { memberSelected } = selectedMemberSlice.actions;
