import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredDocument } from './documentStorage';

/**
 * Returns a store that writes each change to document, and keeps the change in memory when that
 * write fails. Use it for state that the app can rebuild, never for what the user set up.
 */
export function createPersistedStore<State>(document: StoredDocument<State>): StoreApi<State> {
  const store = createStore<State>(() => document.initialValue);
  store.subscribe((state) => document.writeValue(state));
  return store;
}
