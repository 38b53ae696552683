import { type JobCriteria, jobCriteria, type JobSort, jobSorts, withoutFilter } from '@pargar/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const jobSearchState = z.object({ criteria: jobCriteria, sort: z.enum(jobSorts) });

const initialState: z.infer<typeof jobSearchState> = { criteria: {}, sort: 'relevance' };

/** The filters that Jobs opens with. The search text is the Library's, and is not kept. */
export const jobSearchSlice = createSlice({
  name: 'jobSearch',
  initialState,
  reducers: {
    jobCriteriaChosen: (state, { payload }: PayloadAction<JobCriteria>) => ({
      ...state,
      criteria: withoutFilter(payload, 'q'),
    }),
    jobSortChosen: (state, { payload: sort }: PayloadAction<JobSort>) => ({ ...state, sort }),
  },
});

export const { jobCriteriaChosen, jobSortChosen } = jobSearchSlice.actions;
