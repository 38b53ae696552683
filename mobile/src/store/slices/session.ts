import { type Me, me } from '@pargar/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

export const sessionState = z.object({
  /** Whose private data the phone holds. It outlives an expired token, since a 401 erases nothing. */
  account: me.nullable(),
  signedIn: z.boolean(),
});

const initialState: z.infer<typeof sessionState> = { account: null, signedIn: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userLoaded: (_, { payload }: PayloadAction<Me>) => ({ account: payload, signedIn: true }),
    tokenLost: (state) => ({ ...state, signedIn: false }),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
  selectors: { selectUser: (state): Me | null => (state.signedIn ? state.account : null) },
});

export const { userLoaded, tokenLost } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
