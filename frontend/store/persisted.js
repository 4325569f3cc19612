import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'levelpitch.store.';
const stores = [];

/** Creates a store that is persisted across restarts and cleared on sign-out. */
export function createPersistedStore(name, initialState) {
  const store = create(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  stores.push(store);
  return store;
}

export async function clearPersistedStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  // Stores in modules that have not been loaded yet are missing from `stores`.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
