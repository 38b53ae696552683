import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { KeyValueStorage } from '../device';
import { api, type ApiExtra } from '../services/api';
import { createEntryWriter, readEntry } from './persistence';
import { keptSlices, rootReducer, type RootState } from './rootReducer';
import { sliceWritten } from './slices/unsaved';

export type AppDispatch = ThunkDispatch<RootState, ApiExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const kept = Object.entries(keptSlices) as [keyof RootState, z.ZodType][];

async function readKeptSlices(storage: KeyValueStorage): Promise<Partial<RootState>> {
  const results = await Promise.allSettled(
    kept.map(async ([name, schema]) => [name, await readEntry(storage, name, schema)] as const),
  );
  return Object.fromEntries(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}

function saveOnChange(store: AppStore, storage: KeyValueStorage, name: keyof RootState): void {
  const save = createEntryWriter(storage, name, (saved) => store.dispatch(sliceWritten({ name, saved })));
  let last = store.getState()[name];
  store.subscribe(() => {
    const current = store.getState()[name];
    if (current === last) return;
    last = current;
    save(current);
  });
}

/** The store, with its kept slices read from the phone and saved at every change. */
export async function openStore(storage: KeyValueStorage, extraArgument: ApiExtra): Promise<AppStore> {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readKeptSlices(storage),
    middleware: (defaults) => defaults({ thunk: { extraArgument } }).concat(api.middleware),
  });
  for (const [name] of kept) saveOnChange(store, storage, name);
  return store;
}
