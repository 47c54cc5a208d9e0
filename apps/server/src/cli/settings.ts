import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import type { StoreOptions } from '../store/store';

export const DEFAULT_DATA_DIR = join(homedir(), '.invoicing-point-sale');

/** The demo has a folder of its own, so that it never meets a shop's data. */
export function storeOptions({ data, demo }: { data?: string; demo?: boolean }): StoreOptions {
  return {
    dataDir: resolve(data ?? (demo ? `${DEFAULT_DATA_DIR}-demo` : DEFAULT_DATA_DIR)),
    databaseUrl: process.env.DATABASE_URL || undefined,
    secretKey: process.env.POS_SECRET_KEY || undefined,
  };
}

/** Only the message and the stack: a driver's error also carries the values of the query. */
export function logError(error: unknown, during: string): void {
  const text = error instanceof Error ? `${error.message}\n${error.stack?.split('\n').slice(1).join('\n')}` : error;
  console.error(`${new Date().toISOString()} Error in ${during}: ${text}`);
}
