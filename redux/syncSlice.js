import { createSlice } from '@reduxjs/toolkit';
import { clearAccount } from './accountSlice';

const initialState = {
  isOnline: true,
  isStorageFull: false,
  // Separate from isStorageFull, which any successful cache write clears.
  hasUnstoredDraft: false,
  lastSyncAt: null,
  actions: [],
  uploads: [],
  // { fileId, fraction } while an upload is in flight.
  uploadProgress: null,
};

/** A read-only mirror of the session's queues and connection state. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(clearAccount, () => initialState),
});

export const { updateSyncState } = syncSlice.actions;
