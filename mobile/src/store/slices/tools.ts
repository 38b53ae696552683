import type { Entries } from '@pargar/calculators';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_RECENT = 6;

export const toolEntries: z.ZodType<Entries> = z.lazy(() =>
  z.record(z.string(), z.union([z.string(), z.boolean(), z.array(toolEntries)])),
);

export const toolsState = z.object({
  favourites: z.array(z.string()),
  /** Tool ids, the last opened first. */
  recent: z.array(z.string()),
  /** What was last typed into each tool. Not in `drafts`, where two dozen tools would push out a job ad. */
  typed: z.record(z.string(), toolEntries),
});

const initialState: z.infer<typeof toolsState> = {
  favourites: ['steel-tables', 'loan', 'converter'],
  recent: [],
  typed: {},
};

export const toolsSlice = createSlice({
  name: 'tools',
  initialState,
  reducers: {
    favouriteToggled(state, { payload: id }: PayloadAction<string>) {
      const others = state.favourites.filter((other) => other !== id);
      state.favourites = state.favourites.includes(id) ? others : [id, ...others];
    },
    toolOpened(state, { payload: id }: PayloadAction<string>) {
      state.recent = [id, ...state.recent.filter((other) => other !== id)].slice(0, MAX_RECENT);
    },
    toolTyped(state, { payload }: PayloadAction<{ id: string; entries: Entries }>) {
      state.typed[payload.id] = payload.entries;
    },
  },
});

export const { favouriteToggled, toolOpened, toolTyped } = toolsSlice.actions;
