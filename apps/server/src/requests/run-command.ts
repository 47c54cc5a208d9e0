import {
  type Command,
  type CommandName,
  commands,
  fieldRefusal,
  type Refusal,
  Refused,
  withoutSecrets,
} from '@pos/core';
import { lockBusiness } from '../db/business-lock';
import { beforeCommit, type Tx } from '../db/database';
import type { SqlFault } from '../db/engine';
import type { Services } from '../services';
import { type Caller, enterBusiness } from './actor';
import { type CommandHandler, parseInput } from './handlers';
import { believedTime, clockObjections, flagForReview, isEnrolled, lastSyncOf } from './offline';
import { contentHash, findReceipt, type Outcome, saveReceipt } from './receipts';
import { slicesFor } from './run-query';

interface CommandRequest<Name extends CommandName> {
  name: Name;
  handler: CommandHandler<Name, unknown>;
  input: unknown;
  /** Makes the command safe to repeat. A command that creates a record once uses the record's id. */
  id?: string | undefined;
  completedOfflineAt?: Date | undefined;
}

/** A command that creates a record once may be given the id of one that another command made. */
export function refuseTakenId(error: SqlFault): never {
  const taken = error.code === '23505' && error.constraint?.endsWith('_pkey');
  throw taken ? new Refused({ code: 'id_reused' }) : error;
}

/** The one way to write: one transaction, which a refusal undoes whole, and a repeat gets the first result. */
export async function runCommand<Name extends CommandName>(
  services: Services,
  caller: Caller,
  request: CommandRequest<Name>,
): Promise<Outcome> {
  const { name, handler, completedOfflineAt } = request;
  const command: Command = commands[name];

  async function admit(tx: Tx) {
    const actor = await enterBusiness(tx, caller, command.permission, services.now());
    const input = parseInput(commands[name], request.input);
    const content = withoutSecrets(command, input);
    const id = command.createsOnce ? String(content.id) : request.id;
    if (request.id && request.id !== id) throw new Refused(fieldRefusal('id', 'invalid'));
    const offline = Boolean(completedOfflineAt && command.worksOffline && isEnrolled(actor));
    if (caller.authorId && !offline) throw new Refused(fieldRefusal('completedOfflineAt', 'required'));
    return { actor, input, content, id, hash: contentHash(name, content), offline };
  }

  let prepared: unknown;
  if (handler.prepare) {
    const { actor, input, offline, first } = await services.db.transaction(async (tx) => {
      const admitted = await admit(tx);
      return { ...admitted, first: admitted.id ? await findReceipt(tx, admitted.id, admitted.hash) : undefined };
    });
    if (first) return first;
    const slice = slicesFor(services, caller, command.permission);
    prepared = await handler.prepare(input, { services, actor, offline, slice });
  }

  async function write(tx: Tx): Promise<Outcome> {
    const { actor, input, content, id, hash, offline } = await admit(tx);
    const claimed = offline && (handler.claimedTime?.(input) ?? completedOfflineAt);
    // The reads follow the lock in statements of their own, so they see what its last holder committed.
    const [version, first, lastSync] = await Promise.all([
      lockBusiness(tx, actor.businessId, name),
      id ? findReceipt(tx, id, hash) : undefined,
      claimed && lastSyncOf(tx, actor),
    ]);
    if (first) return first;

    const now = services.now();
    const at = claimed && lastSync ? believedTime(claimed, lastSync, now) : now;
    const objections = claimed ? clockObjections(claimed, at) : [];
    const object = (refusal: Refusal): void => {
      if (!offline) throw new Refused(refusal);
      objections.push(refusal);
    };
    const result = await handler.handle(input, { services, actor, tx, at, offline, object }, prepared);
    if (id && objections.length > 0) {
      await flagForReview(tx, actor, { id, name, content, completedAt: at, objections, parked: false }, now);
    }
    if (id) beforeCommit(tx, saveReceipt(tx, id, hash, result));
    return { result, version };
  }

  return services.db.transaction(write).catch(refuseTakenId);
}
