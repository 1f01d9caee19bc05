import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState } from 'redux-persist';
import { accountSlice } from './accountSlice';

/** Reads the signed-in account without creating a store. Resolves to null if signed out. */
export async function loadStoredAccount() {
  const state = await getStoredState({ key: accountSlice.name, storage: AsyncStorage });
  return state?.current ?? null;
}
