import { fieldRefusal, Refused } from '@pos/core';

/** Twice the longest list of any operation, so that each operation's own limit is the one that people meet. */
const MAX_ENTRIES = 10_000;
const MAX_DEPTH = 20;

/**
 * A schema judges every entry of a list before its length, which for a million entries takes seconds; and what a push
 * keeps unread must not be too deep to write down.
 */
export function checkJsonSize(value: unknown, path: string[] = []): void {
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) throw new Refused(fieldRefusal(path[0] ?? 'body', 'invalid'));
  const count = Array.isArray(value) ? value.length : Object.keys(value).length;
  if (count > MAX_ENTRIES) throw new Refused(fieldRefusal(path.join('.') || 'body', 'too_many'));
  for (const [key, part] of Object.entries(value)) if (typeof part === 'object') checkJsonSize(part, [...path, key]);
}
