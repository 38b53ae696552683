import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    online: true,
    /** Grows whenever the server's data may have changed. Screens refetch when they see a new value. */
    revision: 0,
  },
  reducers: {
    reachabilityChanged(state, { payload: online }: PayloadAction<boolean>) {
      if (online && !state.online) state.revision += 1;
      state.online = online;
    },
    serverDataChanged(state) {
      state.revision += 1;
    },
  },
});

export const { reachabilityChanged, serverDataChanged } = connectionSlice.actions;
