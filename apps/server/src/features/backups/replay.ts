import {
  type Command,
  type CommandEnvelope,
  type CommandName,
  commands,
  permissionsOf,
  type Refusal,
  Refused,
  type Shift,
  type ShiftEvent,
  withoutSecrets,
} from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import { type Actor, asOwner, type Caller, enterBusiness } from '../../requests/actor';
import { type CommandContext, type CommandHandler, parseInput } from '../../requests/handlers';
import { flagForReview } from '../../requests/offline';
import { contentHash, type Outcome, saveReceipt } from '../../requests/receipts';
import { refuseTakenId } from '../../requests/run-command';
import type { Services } from '../../services';
import { type Deed, openProof } from './proofs';
import { refileSale, returnEcf, saleOf } from './replay-sale';

/**
 * The command was allowed when it ran, whatever role the backup gives its author. One whom the backup does not know
 * leaves it to the sender.
 */
async function becomeAuthor(tx: Tx, sender: Actor, authorId: string): Promise<Actor> {
  const author = await asOwner(tx, () =>
    tx
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['user_id as userId', 'name'])
      .where('business_id', '=', sender.businessId)
      .where('user_id', '=', authorId)
      .executeTakeFirst(),
  );
  const actor = { ...sender, ...author, role: 'admin' as const };
  await sql`
    select set_config('app.user', ${actor.userId}, true), set_config('app.name', ${actor.name}, true),
      set_config('app.permissions', ${`,${permissionsOf(actor.role).join(',')},`}, true)`.execute(tx);
  return actor;
}

function timeOf(name: string, deed: Deed): string | null {
  if (name === 'issueInvoice') return saleOf(deed).issuedAt;
  if (name === 'openShift') return (deed.result as Shift).openedAt;
  if (name === 'closeShift') return (deed.result as Shift).closedAt;
  return name === 'recordShiftEvent' ? (deed.result as ShiftEvent).at : null;
}

/** Any command but a sale runs again, provided that its input is the one that the proof is of. */
function rerun<Name extends CommandName>(
  { name, input: raw }: { name: Name; input: unknown },
  handler: CommandHandler<Name, unknown>,
  deed: Deed,
  context: CommandContext,
): Promise<unknown> {
  const command: Command = commands[name];
  const input = parseInput(commands[name], raw);
  const isProven = command.worksOffline && contentHash(name, withoutSecrets(command, input)) === deed.contentHash;
  if (!isProven) throw new Refused({ code: 'replay_unproven' });
  // It was judged when it first ran, and tills replay in no order among themselves.
  return handler.handle(input, { ...context, object: () => {} }, undefined);
}

/** Puts back a command that the server ran before it was restored, at its own time and in its author's name. */
export function replayCommand<Name extends CommandName>(
  services: Services,
  caller: Caller,
  envelope: CommandEnvelope & { name: Name },
  handler: CommandHandler<Name, unknown>,
): Promise<Outcome> {
  const { id, name, input } = envelope;
  const now = services.now();
  async function replay(tx: Tx): Promise<Outcome> {
    const sender = await enterBusiness(tx, caller, 'member', now);
    const deed = openProof(services, sender.businessId, envelope.proof ?? '');
    if (deed?.id !== id) throw new Refused({ code: 'replay_unproven' });
    const version = await lockBusiness(tx, sender.businessId);
    const actor = await becomeAuthor(tx, sender, deed.authorId);
    const at = new Date(timeOf(name, deed) ?? now);
    const objections: Refusal[] = [...(deed.problems ?? [])];
    const context = { services, actor, tx, at, offline: true, object: (found: Refusal) => void objections.push(found) };
    const isSale = name === 'issueInvoice';

    const { rows } = await sql<{ ran: boolean }>`select command_ran(${id}) as ran`.execute(tx);
    if (!rows[0]?.ran) {
      const result = await (isSale ? refileSale(saleOf(deed), deed, context) : rerun(envelope, handler, deed, context));
      await saveReceipt(tx, id, deed.contentHash, result);
      const flag = { id, name, content: input, completedAt: at, objections, parked: false };
      if (objections.length > 0) await flagForReview(tx, actor, flag, now);
    }
    const { ecf } = deed;
    if (isSale && ecf) await asOwner(tx, () => returnEcf(saleOf(deed), ecf, context));
    return { result: deed.result, version };
  }
  return services.db.transaction(replay).catch(refuseTakenId);
}
