import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const MAX_PLACES = 200;

const readingPlace = z.object({
  /** The file's id, so that reading online and reading the download share one place. */
  id: z.string(),
  url: z.string(),
  title: z.string(),
  bytes: z.int(),
  private: z.boolean(),
  page: z.int(),
  pages: z.int(),
});
export type ReadingPlace = z.infer<typeof readingPlace>;
export const readingState = z.array(readingPlace);

const initialState: ReadingPlace[] = [];
const without = (places: ReadingPlace[], id: string): ReadingPlace[] =>
  places.filter((each) => each.id !== id);

/** Where the user is in each PDF, the last one read first. */
export const readingSlice = createSlice({
  name: 'reading',
  initialState,
  reducers: {
    pageReached: (places, { payload }: PayloadAction<ReadingPlace>) =>
      [payload, ...without(places, payload.id)].slice(0, MAX_PLACES),
    placeForgotten: (places, { payload: id }: PayloadAction<string>) => without(places, id),
  },
  extraReducers: (builder) =>
    builder.addCase(accountCleared, (places) => places.filter((each) => !each.private)),
  selectors: {
    selectPlace: (places, id: string): ReadingPlace | undefined => places.find((each) => each.id === id),
    selectUnfinishedReading: (places): ReadingPlace | undefined =>
      places.find(({ page, pages }) => page > 1 && page < pages),
  },
});

export const { pageReached, placeForgotten } = readingSlice.actions;
export const { selectPlace, selectUnfinishedReading } = readingSlice.selectors;
