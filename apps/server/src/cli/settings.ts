import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { field } from '@pos/core';
import ipaddr from 'ipaddr.js';
import type { ServerOptions } from '../server';
import { OperatorError } from '../store/operator-error';
import type { StoreOptions } from '../store/store';

export const DEFAULT_DATA_DIR = join(homedir(), '.invoicing-point-sale');

/** npm runs scripts in the project's folder, and says in INIT_CWD where the operator stood. */
export const operatorPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

/** The demo has a folder of its own, so that it never meets a shop's data. */
export function storeOptions({ data, demo }: { data?: string; demo?: boolean }): StoreOptions {
  const databaseUrl = process.env.DATABASE_URL || undefined;
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/database');
  }
  return {
    dataDir: operatorPath(data ?? (demo ? `${DEFAULT_DATA_DIR}-demo` : DEFAULT_DATA_DIR)),
    databaseUrl,
    secretKey: process.env.POS_SECRET_KEY || undefined,
  };
}

const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

/** Believing everyone would let any caller choose the address that the rate limits count. */
export function trustedProxies(): string | undefined {
  const text = process.env.POS_TRUSTED_PROXIES?.trim();
  const isNetwork = (entry: string): boolean =>
    NAMED_NETWORKS.includes(entry) ||
    isIP(entry) !== 0 ||
    (isIP(entry.split('/')[0] ?? '') !== 0 && ipaddr.isValidCIDR(entry) && ipaddr.parseCIDR(entry)[1] > 0);
  if (!text || text.split(',').every((entry) => isNetwork(entry.trim()))) return text || undefined;
  throw new OperatorError(
    'POS_TRUSTED_PROXIES must list the addresses or networks of your proxies, like "loopback" or "10.0.0.5, 172.18.0.0/16".',
  );
}

export function deliveryOptions(): Pick<ServerOptions, 'publicUrl' | 'smtp'> {
  const { POS_PUBLIC_URL: publicUrl, POS_SMTP_URL: url, POS_MAIL_FROM: from = '' } = process.env;
  if (publicUrl && !/^https?:\/\/[^\s/]+\/?$/.test(publicUrl)) {
    throw new OperatorError('POS_PUBLIC_URL must be an origin, like https://tienda.example.com');
  }
  if (url && !(/^smtps?:\/\//.test(url) && URL.canParse(url))) {
    throw new OperatorError(
      'POS_SMTP_URL must look like smtps://user:password@host, with any #, / or ? in the password as %23, %2F or %3F',
    );
  }
  if (url && !field.email.safeParse(from).success)
    throw new OperatorError('With POS_SMTP_URL, set POS_MAIL_FROM to an e-mail address.');
  return { publicUrl: publicUrl?.replace(/\/$/, '') || undefined, smtp: url ? { url, from } : undefined };
}
