import { createSlice } from '@reduxjs/toolkit';

/** Device preferences. They are not cleared on sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', serverUrl: null, hasSeenIntroduction: false },
  reducers: {
    updatePreferences: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
