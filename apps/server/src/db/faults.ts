import fs from 'node:fs';
import type { SqlFault } from './engine';

/** PostgreSQL's code, and the system's. */
const DISK_FULL = ['53100', 'ENOSPC', 'EDQUOT'];

export const isDiskFull = (error: unknown): boolean => DISK_FULL.includes((error as SqlFault | null)?.code ?? '');

/** Throws as a full disk does. A file system that does not tell its size is given the benefit of the doubt. */
export function demandRoom(folder: string, bytes: number): void {
  const { blocks, bavail, bsize } = fs.statfsSync(folder);
  if (blocks === 0 || bavail * bsize >= bytes) return;
  throw Object.assign(new Error(`The disk of ${folder} is full`), { code: 'ENOSPC' });
}

const losses = new WeakSet<object>();

/** Marks an error as the loss of the database, rather than a fault in a statement. */
export function lost(error: Error): Error {
  losses.add(error);
  return error;
}

export const markLost = (error: Error): Promise<never> => Promise.reject(lost(error));

export const isDatabaseLost = (error: unknown): boolean => losses.has(error as object);
