import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Built from random bytes because browsers withhold `randomUUID` on plain http. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
