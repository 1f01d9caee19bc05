import { createSlice } from '@reduxjs/toolkit';

/** Unsubmitted form values by key. Keys are prefixed with the account's scope id. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    storeDraft(state, { payload: { key, value } }) {
      if (value == null) delete state[key];
      else state[key] = value;
    },
  },
});

export const { storeDraft } = draftsSlice.actions;
