import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { TlsIdentity } from '../http/app';
import { OperatorError } from '../store/operator-error';
import { operatorPath } from './settings';

export interface TlsFlags {
  tlsCert?: string;
  tlsKey?: string;
}

/** Reads the two files and checks that they belong together. Undefined means plain HTTP. */
export function readTlsIdentity({ tlsCert, tlsKey }: TlsFlags): TlsIdentity | undefined {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new OperatorError('HTTPS needs both --tls-cert and --tls-key.');
  try {
    const identity = { cert: readFileSync(operatorPath(tlsCert)), key: readFileSync(operatorPath(tlsKey)) };
    createSecureContext(identity);
    return identity;
  } catch (error) {
    throw new OperatorError(
      `--tls-cert and --tls-key must be a certificate and its unencrypted key, as PEM files (${(error as Error).message}).`,
    );
  }
}
