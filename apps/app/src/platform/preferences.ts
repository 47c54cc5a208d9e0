import Storage from 'expo-sqlite/kv-store';
import type { Preferences } from './types';

export const preferences: Preferences = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
};

/** A phone has one window. */
export const windowMemory: Preferences = preferences;

export function onChangeInOtherTab(_key: string, _listener: () => void): () => void {
  return () => {};
}
