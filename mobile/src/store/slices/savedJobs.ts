import { type Job, job, savedJob } from '@pargar/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

/** An ad that is no longer public has no copy. */
const keptJob = savedJob.extend({ copy: job.nullable(), checkedAt: z.number() });
export type KeptJob = z.infer<typeof keptJob>;
export const savedJobsState = z.array(keptJob);

const initialState: KeptJob[] = [];
const without = (kept: KeptJob[], id: string): KeptJob[] => kept.filter((each) => each.id !== id);

/** The member's saved ads, whole, so that they can be read offline. The last saved is first. */
export const savedJobsSlice = createSlice({
  name: 'savedJobs',
  initialState,
  reducers: {
    jobSaved: {
      prepare(copy: Job) {
        const { id, title, employer, version } = copy;
        return { payload: { id, title, employer, version, paused: false, copy, checkedAt: Date.now() } };
      },
      reducer: (state, { payload }: PayloadAction<KeptJob>) => [payload, ...without(state, payload.id)],
    },
    jobUnsaved: (state, { payload: id }: PayloadAction<string>) => without(state, id),
    savedJobsFetched: (_, { payload }: PayloadAction<KeptJob[]>) => payload,
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { jobSaved, jobUnsaved, savedJobsFetched } = savedJobsSlice.actions;
