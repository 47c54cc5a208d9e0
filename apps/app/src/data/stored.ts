import { z } from 'zod';
import type { Preferences } from '@/platform/types';

/** Undefined for anything missing, damaged or of another shape. */
export function readStored<Value>(place: Preferences, key: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(place.get(key) ?? ''));
  } catch {
    return undefined;
  }
}

/** For conveniences that the app can do without: a full store must not stop it. False if nothing was kept. */
export function tryToStore(place: Preferences, key: string, value: unknown): boolean {
  try {
    place.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

/** Names whatever the device keeps for one person in one business. */
export const ownerKey = (businessId: string, userId: string): string => `${businessId}/${userId}`;

export const pinKey = (owner: string): string => `pin/${owner}`;

export const lockKey = (owner: string): string => `locked/${owner}`;

export const readLock = (place: Preferences, key: string): boolean => readStored(place, key, z.boolean()) ?? false;
