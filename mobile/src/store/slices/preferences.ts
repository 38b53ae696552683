import { FIELD_IDS } from '@pargar/persian';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesState = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  digits: z.enum(['persian', 'latin']),
  /** Whether the first-launch question has been answered or skipped. */
  welcomed: z.boolean(),
  field: z.enum(FIELD_IDS).nullable(),
  standing: z.enum(['student', 'engineer']).nullable(),
  placeCode: z.int().nullable(),
});
export type Preferences = z.infer<typeof preferencesState>;

const initialState: Preferences = {
  theme: 'system',
  digits: 'persian',
  welcomed: false,
  field: null,
  standing: null,
  placeCode: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
