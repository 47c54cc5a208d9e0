import {
  type Command,
  type CommandEnvelope,
  type CommandName,
  commands,
  fieldRefusal,
  type PushResult,
  prerequisitesOf,
  push,
  Refused,
  withoutSecrets,
} from '@pos/core';
import { lockBusiness } from '../../db/business-lock';
import { isDatabaseLost, isDiskFull } from '../../db/faults';
import { type Caller, demand, enterBusiness, identify } from '../../requests/actor';
import { type Handlers, parseInput } from '../../requests/handlers';
import { believedTime, flagForReview, isEnrolled, lastSyncOf } from '../../requests/offline';
import { runCommand } from '../../requests/run-command';
import type { Services } from '../../services';
import { proofsOf, replayCommand } from '../backups';

const isCommand = (name: string): name is CommandName => Object.hasOwn(commands, name);

/** Keeps, for the administrator, a command that a till has shown as done but that cannot be applied. */
function park(services: Services, caller: Caller, envelope: CommandEnvelope, refused: Refused): Promise<boolean> {
  const { id, name, input, proof } = envelope;
  const completedOfflineAt = envelope.completedOfflineAt ?? (proof === undefined ? undefined : services.now());
  const command: Command | undefined = isCommand(name) ? commands[name] : undefined;
  if (!completedOfflineAt || !command?.worksOffline) return Promise.resolve(false);
  const now = services.now();
  return services.db.transaction(async (tx) => {
    const actor = await enterBusiness(tx, caller, 'member', now);
    if (!isEnrolled(actor)) return false;
    await lockBusiness(tx, actor.businessId);
    const completedAt = believedTime(new Date(completedOfflineAt), await lastSyncOf(tx, actor), now);
    const content = withoutSecrets(command, input);
    await flagForReview(
      tx,
      actor,
      { id, name, content, completedAt, objections: [refused.problem], parked: true },
      now,
    );
    return true;
  });
}

async function runEnvelope<Name extends CommandName>(
  services: Services,
  handlers: Handlers['commands'],
  caller: Caller,
  envelope: CommandEnvelope,
): Promise<PushResult> {
  const { id, input } = envelope;
  try {
    if (!isCommand(envelope.name)) throw new Refused(fieldRefusal('name', 'invalid'));
    const name = envelope.name as Name;
    if (envelope.proof !== undefined) {
      return { id, outcome: 'done', ...(await replayCommand(services, caller, { ...envelope, name }, handlers[name])) };
    }
    const completedOfflineAt = envelope.completedOfflineAt ? new Date(envelope.completedOfflineAt) : undefined;
    const outcome = await runCommand(services, caller, {
      name,
      handler: handlers[name],
      input,
      id,
      completedOfflineAt,
    });
    return { id, outcome: 'done', ...outcome };
  } catch (error) {
    if (!(error instanceof Refused) || error.problem.code === 'unauthenticated') throw error;
    const parked = await park(services, caller, envelope, error);
    return { id, outcome: parked ? 'parked' : 'refused', problem: error.problem };
  }
}

/** Runs a device's commands in order. One that fails holds up only those that would be stored wrong without it. */
export async function pushCommands(
  services: Services,
  handlers: Handlers['commands'],
  sender: Caller,
  raw: unknown,
): Promise<{ results: PushResult[] }> {
  const { actor } = await identify(services, sender);
  demand(actor, push.permission);
  const { commands: envelopes, authorId, restoreId } = parseInput(push, raw);
  if (services.restoreId && restoreId !== undefined && restoreId !== services.restoreId) {
    throw new Refused({ code: 'server_restored', restoreId: services.restoreId });
  }
  const caller = { ...sender, authorId };
  const author = authorId
    ? await services.db.transaction((tx) => enterBusiness(tx, caller, push.permission, services.now()))
    : actor;
  const results: PushResult[] = [];
  const hasFailed = (id: string): boolean => results.some((result) => result.id === id && result.outcome === 'failed');
  for (const envelope of envelopes) {
    if (prerequisitesOf(envelope).some(hasFailed)) {
      results.push({ id: envelope.id, outcome: 'failed' });
      continue;
    }
    try {
      results.push(await runEnvelope(services, handlers, caller, envelope));
    } catch (error) {
      if (error instanceof Refused || isDiskFull(error) || isDatabaseLost(error)) throw error;
      services.logError(error, `pushed command ${envelope.id}`);
      results.push({ id: envelope.id, outcome: 'failed' });
    }
  }
  const ids = envelopes.flatMap(({ id, proof }) => (proof === undefined ? id : []));
  if (!isEnrolled(author) || ids.length === 0) return { results };
  const proofs = await proofsOf(services, author, ids);
  return { results: results.map((result) => ({ ...result, proof: proofs[result.id] })) };
}
