import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { field } from '@pos/core';
import type { ServerOptions } from '../server';
import { OperatorError } from '../store/operator-error';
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

export function deliveryOptions(): Pick<ServerOptions, 'publicUrl' | 'smtp'> {
  const { POS_PUBLIC_URL: publicUrl, POS_SMTP_URL: url, POS_MAIL_FROM: from = '' } = process.env;
  if (publicUrl && !/^https?:\/\/[^\s/]+\/?$/.test(publicUrl)) {
    throw new OperatorError('POS_PUBLIC_URL must be an origin, like https://tienda.example.com');
  }
  if (url && !/^smtps?:\/\//.test(url)) throw new OperatorError('POS_SMTP_URL must start with smtp:// or smtps://');
  if (url && !field.email.safeParse(from).success)
    throw new OperatorError('With POS_SMTP_URL, set POS_MAIL_FROM to an e-mail address.');
  return { publicUrl: publicUrl?.replace(/\/$/, '') || undefined, smtp: url ? { url, from } : undefined };
}

/** Only the message and the stack: a driver's error also carries the values of the query. */
export function logError(error: unknown, during: string): void {
  const text = error instanceof Error ? `${error.message}\n${error.stack?.split('\n').slice(1).join('\n')}` : error;
  console.error(`${new Date().toISOString()} Error in ${during}: ${text}`);
}
