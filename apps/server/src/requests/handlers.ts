import {
  type CommandName,
  type commands,
  type Endpoint,
  fieldErrorsOf,
  type OutputOf,
  type ParsedInputOf,
  type QueryName,
  type queries,
  type Refusal,
  Refused,
  type Role,
} from '@pos/core';
import type { Tx } from '../db/database';
import type { Services } from '../services';
import type { Actor } from './actor';

export interface RequestContext {
  services: Services;
  actor: Actor;
}

export interface CommandContext extends RequestContext {
  /** Holds the business's lock, as the unprivileged role. */
  tx: Tx;
  /** When it happened: now, or when the till completed it offline. */
  at: Date;
  offline: boolean;
  /** Set when an administrator records another person's sale. */
  sellerRole?: Role | undefined;
  /** Refuses the command; or, if it is already a fact, flags it for review and lets it go on. */
  object(refusal: Refusal): void;
}

export interface CommandHandler<Name extends CommandName, Prepared = undefined> {
  /** Slow work and network calls: after the permission check, before the transaction. */
  prepare?(
    input: ParsedInputOf<(typeof commands)[Name]>,
    context: RequestContext & { offline: boolean; slice: Slice },
  ): Promise<Prepared>;
  /** When the input itself says that it was completed offline. That time is then the one to be judged. */
  claimedTime?(input: ParsedInputOf<(typeof commands)[Name]>): Date | undefined;
  handle(
    input: ParsedInputOf<(typeof commands)[Name]>,
    context: CommandContext,
    prepared: Prepared,
  ): Promise<OutputOf<(typeof commands)[Name]>>;
}

export interface QueryContext extends RequestContext {
  tx: Tx;
}

export interface File {
  name: string;
  /** An iterable is streamed as it is made. */
  content: Uint8Array | string | AsyncIterable<Uint8Array>;
}

type Answer<E extends Endpoint> = E['output'] extends string ? File : OutputOf<E>;

/** Runs one more short transaction as the same person, after any sales that are waiting. */
export type Slice = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/** A handler with long work returns a function, which is called once its transaction has ended. */
export type QueryHandler<Name extends QueryName> = (
  input: ParsedInputOf<(typeof queries)[Name]>,
  context: QueryContext,
) => Promise<Answer<(typeof queries)[Name]> | ((slice: Slice) => Promise<Answer<(typeof queries)[Name]>>)>;

export interface Handlers {
  commands: { [Name in CommandName]: CommandHandler<Name, unknown> };
  queries: { [Name in QueryName]: QueryHandler<Name> };
}

export function parseInput<E extends Endpoint>(endpoint: E, raw: unknown): ParsedInputOf<E> {
  const parsed = endpoint.input.safeParse(raw);
  if (!parsed.success) throw new Refused({ code: 'invalid_input', errors: fieldErrorsOf(parsed.error) });
  return parsed.data as ParsedInputOf<E>;
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refused({ code: 'not_found' });
  return value;
}
