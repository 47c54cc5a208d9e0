import { getRandomValues } from 'expo-crypto';

/** A UUID v4. Built from random bytes because browsers withhold `randomUUID` on plain http. */
export function newId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    if (index === 8) return (byte & 0x3f) | 0x80;
    return byte;
  })
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
