import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, number> = {};

/** Bytes received, by download. It is not kept: after a restart, the partial file's size tells it. */
export const downloadProgressSlice = createSlice({
  name: 'downloadProgress',
  initialState,
  reducers: {
    bytesReceived(progress, { payload }: PayloadAction<{ id: string; bytes: number }>) {
      progress[payload.id] = payload.bytes;
    },
  },
  selectors: { selectReceivedBytes: (progress, id: string): number => progress[id] ?? 0 },
});

export const { bytesReceived } = downloadProgressSlice.actions;
export const { selectReceivedBytes } = downloadProgressSlice.selectors;
