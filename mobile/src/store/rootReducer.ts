import { combineSlices } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { api } from '../services/api';
import { cartSlice, cartState } from './slices/cart';
import { connectionSlice } from './slices/connection';
import { downloadProgressSlice } from './slices/downloadProgress';
import { downloadsSlice, downloadsState } from './slices/downloads';
import { draftsSlice, draftsState } from './slices/drafts';
import { jobSearchSlice, jobSearchState } from './slices/jobSearch';
import { outboxSlice, outboxState } from './slices/outbox';
import { preferencesSlice, preferencesState } from './slices/preferences';
import { readingSlice, readingState } from './slices/reading';
import { recentSearchesSlice, recentSearchesState } from './slices/recentSearches';
import { savedJobsSlice, savedJobsState } from './slices/savedJobs';
import { sessionSlice, sessionState } from './slices/session';
import { toolHistorySlice, toolHistoryState } from './slices/toolHistory';
import { toolsSlice, toolsState } from './slices/tools';
import { unansweredWritesSlice, unansweredWritesState } from './slices/unansweredWrites';
import { unsavedSlice } from './slices/unsaved';

export const rootReducer = combineSlices(
  api,
  cartSlice,
  connectionSlice,
  downloadProgressSlice,
  downloadsSlice,
  draftsSlice,
  jobSearchSlice,
  outboxSlice,
  preferencesSlice,
  readingSlice,
  recentSearchesSlice,
  savedJobsSlice,
  sessionSlice,
  toolHistorySlice,
  toolsSlice,
  unansweredWritesSlice,
  unsavedSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that survive a restart, each with the schema that its stored form must satisfy. */
export const keptSlices: { [Name in keyof RootState]?: z.ZodType<RootState[Name]> } = {
  cart: cartState,
  downloads: downloadsState,
  drafts: draftsState,
  jobSearch: jobSearchState,
  outbox: outboxState,
  preferences: preferencesState,
  reading: readingState,
  recentSearches: recentSearchesState,
  savedJobs: savedJobsState,
  session: sessionState,
  toolHistory: toolHistoryState,
  tools: toolsState,
  unansweredWrites: unansweredWritesState,
};
