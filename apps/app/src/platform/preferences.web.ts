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
