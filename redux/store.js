import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { preferencesSlice } from '../settings/preferencesSlice';
import { accountSlice } from './accountSlice';
import { createDraftStorage } from './draftStorage';
import { draftsSlice } from './draftsSlice';
import { syncSlice, updateSyncState } from './syncSlice';

// timeout: 0 disables redux-persist's default of discarding stored state after a slow read.
const persistSlice = (slice, options) =>
  persistReducer({ key: slice.name, storage: AsyncStorage, timeout: 0, ...options }, slice.reducer);

export function createAppStore() {
  function handleDraftWrite({ hasUnstoredDraft }) {
    // Drafts are written on every keystroke, so only a change is dispatched.
    if (hasUnstoredDraft === store.getState().sync.hasUnstoredDraft) return;
    store.dispatch(updateSyncState({ hasUnstoredDraft }));
  }

  const store = configureStore({
    reducer: {
      account: persistSlice(accountSlice, { whitelist: ['current'] }),
      drafts: persistSlice(draftsSlice, {
        storage: createDraftStorage(handleDraftWrite),
        serialize: false,
        deserialize: false,
      }),
      preferences: persistSlice(preferencesSlice),
      sync: syncSlice.reducer,
    },
    devTools: false,
    middleware: () => [],
  });
  return { store, persistor: persistStore(store) };
}
