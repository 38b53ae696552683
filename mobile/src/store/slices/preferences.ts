import { FIELD_IDS } from '@pargar/persian';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

export const preferencesState = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  digits: z.enum(['persian', 'latin']),
  /** Whether the first-launch question has been answered or skipped. */
  welcomed: z.boolean(),
  field: z.enum(FIELD_IDS).nullable(),
  standing: z.enum(['student', 'engineer']).nullable(),
  placeCode: z.int().nullable(),
  /** The three above were chosen on this phone, and the career profile has yet to hear of it. */
  ownFieldUnsent: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesState>;
export type OwnField = Pick<Preferences, 'field' | 'standing' | 'placeCode'>;

const initialState: Preferences = {
  theme: 'system',
  digits: 'persian',
  welcomed: false,
  field: null,
  standing: null,
  placeCode: null,
  ownFieldUnsent: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    ownFieldChosen: (state, { payload }: PayloadAction<OwnField>) => ({
      ...state,
      ...payload,
      welcomed: true,
      ownFieldUnsent: true,
    }),
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  // What one account chose must not replace the next one's answers.
  extraReducers: (builder) =>
    builder.addCase(accountCleared, (state) => ({ ...state, ownFieldUnsent: false })),
});

export const { ownFieldChosen, preferencesChanged } = preferencesSlice.actions;
