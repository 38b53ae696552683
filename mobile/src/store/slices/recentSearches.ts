import { foldKey } from '@pargar/persian';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const MAX_RECENT = 8;

export const recentSearchesState = z.array(z.string());

const initialState: string[] = [];
const without = (queries: string[], query: string): string[] =>
  queries.filter((each) => foldKey(each) !== foldKey(query));

/** Queries that the user sent or opened a result of, newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searched: (state, { payload }: PayloadAction<string>) =>
      foldKey(payload) ? [payload.trim(), ...without(state, payload)].slice(0, MAX_RECENT) : state,
    searchForgotten: (state, { payload }: PayloadAction<string>) => without(state, payload),
    searchesCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { searched, searchForgotten, searchesCleared } = recentSearchesSlice.actions;
