import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // { serverUrl, user } while signed in.
  current: null,
  // { message, unsentCount }, shown on the sign-in screen.
  signOutNotice: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount: (state, { payload }) => ({ ...initialState, current: payload }),
    clearAccount: (state, { payload }) => ({ ...initialState, signOutNotice: payload }),
  },
});

export const { setAccount, clearAccount } = accountSlice.actions;
