import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const MAX_DRAFTS = 30;

const draft = z.object({ form: z.string(), values: z.record(z.string(), z.unknown()) });
type Draft = z.infer<typeof draft>;
export const draftsState = z.array(draft);

const initialState: Draft[] = [];
const without = (drafts: Draft[], form: string): Draft[] => drafts.filter((each) => each.form !== form);

/** What was typed into forms and not yet sent, newest first. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged: (state, { payload }: PayloadAction<Draft>) =>
      [payload, ...without(state, payload.form)].slice(0, MAX_DRAFTS),
    draftDropped: (state, { payload: form }: PayloadAction<string>) => without(state, form),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { draftChanged, draftDropped } = draftsSlice.actions;
