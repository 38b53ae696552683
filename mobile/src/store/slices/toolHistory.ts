import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { toolEntries } from './tools';

export const MAX_CALCULATIONS = 200;

const calculation = z.object({
  id: z.string(),
  toolId: z.string(),
  savedAt: z.number(),
  /** Empty until the user names it. */
  name: z.string(),
  inputs: z.string(),
  answer: z.string(),
  entries: toolEntries,
});
export type Calculation = z.infer<typeof calculation>;
export const toolHistoryState = z.array(calculation);

const initialState: Calculation[] = [];

/** Saved calculations, newest first. They belong to the phone, so signing out keeps them. */
export const toolHistorySlice = createSlice({
  name: 'toolHistory',
  initialState,
  reducers: {
    calculationSaved: (state, { payload }: PayloadAction<Calculation>) =>
      [payload, ...state.filter(({ id }) => id !== payload.id)].sort((a, b) => b.savedAt - a.savedAt),
    calculationRemoved: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
    historyCleared: () => initialState,
  },
});

export const { calculationSaved, calculationRemoved, historyCleared } = toolHistorySlice.actions;
