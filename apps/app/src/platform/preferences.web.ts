import type { Preferences } from './types';

export const preferences: Preferences = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
};

/** Outlives a reload, but is not shared between tabs. */
export const windowMemory: Preferences = {
  get: (key) => sessionStorage.getItem(key),
  set: (key, value) => sessionStorage.setItem(key, value),
};

/** Of a preference. Returns a function that stops it. */
export function onChangeInOtherTab(key: string, listener: () => void): () => void {
  const onStorage = (event: StorageEvent): void => void (event.key === key && listener());
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
