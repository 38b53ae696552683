import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, boolean> = {};

/** Which kept slices failed to reach the phone's storage, as when it is full. */
export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    sliceWritten(state, { payload }: PayloadAction<{ name: string; saved: boolean }>) {
      state[payload.name] = !payload.saved;
    },
  },
  selectors: { selectSaveFailed: (state): boolean => Object.values(state).includes(true) },
});

export const { sliceWritten } = unsavedSlice.actions;
export const { selectSaveFailed } = unsavedSlice.selectors;
