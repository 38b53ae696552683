import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const MAX_WRITES = 20;

const write = z.object({ resource: z.string(), request: z.string(), idempotencyKey: z.string() });
export type UnansweredWrite = z.infer<typeof write>;
export const unansweredWritesState = z.array(write);

const initialState: UnansweredWrite[] = [];

/** Writes whose outcome is unknown. Sending one again, even after a restart, reuses its key. */
export const unansweredWritesSlice = createSlice({
  name: 'unansweredWrites',
  initialState,
  reducers: {
    writeSent: (state, { payload }: PayloadAction<UnansweredWrite>) =>
      [payload, ...state].slice(0, MAX_WRITES),
    writeAnswered: (state, { payload: key }: PayloadAction<string>) =>
      state.filter(({ idempotencyKey }) => idempotencyKey !== key),
    // Follow, unfollow, follow: the second follow is a new action, and must not replay the first.
    somethingDeleted: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ resource }) => resource !== payload),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { writeSent, writeAnswered, somethingDeleted } = unansweredWritesSlice.actions;
