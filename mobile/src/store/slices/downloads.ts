import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const download = z.object({
  /** The file's id on the server. A changed file gets a new one, so two versions can never mix. */
  id: z.string(),
  itemId: z.string(),
  /** `submission` is a material that was not published when its owner or a moderator downloaded it. */
  itemType: z.enum(['material', 'magazine', 'submission', 'product', 'service', 'cv']),
  title: z.string(),
  url: z.string(),
  mime: z.string(),
  localPath: z.string(),
  bytes: z.int(),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  failure: z.enum(['network', 'storageFull', 'gone', 'signedOut', 'missing']).nullable(),
});
export type Download = z.infer<typeof download>;
export type DownloadFailure = NonNullable<Download['failure']>;
export const downloadsState = z.array(download);

export const isPrivate = ({ itemType }: Pick<Download, 'itemType'>): boolean =>
  itemType !== 'material' && itemType !== 'magazine';
export const isActive = ({ state }: Download): boolean => state === 'queued' || state === 'running';

const initialState: Download[] = [];

/** Newest first. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadQueued(downloads, { payload }: PayloadAction<Download>) {
      const replaced = ({ id, itemId, failure }: Download): boolean =>
        id === payload.id || (itemId === payload.itemId && failure === 'gone');
      return [payload, ...downloads.filter((each) => !replaced(each))];
    },
    downloadMoved(
      downloads,
      { payload }: PayloadAction<{ id: string; state: 'queued' | 'running' | 'done' }>,
    ) {
      return downloads.map((each) =>
        each.id === payload.id ? { ...each, ...payload, failure: null } : each,
      );
    },
    downloadFailed(downloads, { payload }: PayloadAction<{ id: string; failure: DownloadFailure }>) {
      return downloads.map((each) =>
        each.id === payload.id ? { ...each, ...payload, state: 'failed' } : each,
      );
    },
    downloadRemoved: (downloads, { payload: id }: PayloadAction<string>) =>
      downloads.filter((each) => each.id !== id),
  },
  extraReducers: (builder) =>
    builder.addCase(accountCleared, (downloads) =>
      downloads
        .filter((each) => !isPrivate(each))
        .map((each) => (isActive(each) ? { ...each, state: 'failed', failure: 'signedOut' } : each)),
    ),
  selectors: {
    selectDownload: (downloads, id: string | null): Download | undefined =>
      downloads.find((each) => each.id === id),
    /** The one that runs, or is next to. */
    selectCurrentDownload: (downloads): Download | undefined => downloads.filter(isActive).pop(),
  },
});

export const { downloadQueued, downloadMoved, downloadFailed, downloadRemoved } = downloadsSlice.actions;
export const { selectDownload, selectCurrentDownload } = downloadsSlice.selectors;
