import { commands, fieldRefusal, type Refusal, Refused } from '@pos/core';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { type CommandContext, parseInput } from '../../requests/handlers';
import { flagForReview } from '../../requests/offline';
import { contentHash, saveReceipt } from '../../requests/receipts';
import { issueInvoice } from '../documents';
import { findLanded, isParkedSale } from './landed';

const name = 'issueInvoice';

/** As its seller, whose sale, receipt and discount cap it is, but with the administrator's permissions. */
async function issueAsCharged(context: CommandContext, flag: Row<'review_flags'>, id: string): Promise<void> {
  const { tx } = context;
  const actAs = (userId: string): Promise<unknown> => sql`select set_config('app.user', ${userId}, true)`.execute(tx);
  const input = parseInput(commands[name], { ...flag.input, id });
  const actor = { ...context.actor, userId: flag.author_id, name: flag.author_name };
  const completedAt = flag.completed_at;
  const objections: Refusal[] = [];
  const object = (refusal: Refusal): void => void objections.push(refusal);

  await actAs(actor.userId);
  const seller = await tx
    .selectFrom('memberships')
    .select('role')
    .where('business_id', '=', actor.businessId)
    .where('user_id', '=', actor.userId)
    .executeTakeFirst();
  const document = await issueInvoice.handle(
    input,
    { ...context, actor, sellerRole: seller?.role, at: completedAt, offline: true, object },
    undefined,
  );
  await saveReceipt(tx, id, contentHash(name, input), document);
  if (objections.length > 0) {
    await flagForReview(tx, actor, { id, name, content: input, completedAt, objections, parked: false }, context.at);
  }
  await actAs(context.actor.userId);
}

/** Under its own id, so that the link on its slip works; or under the flag's, if another sale has that one. */
export async function recordParkedSale(
  context: CommandContext,
  flag: Row<'review_flags'>,
  { idIsTaken, secondSale }: { idIsTaken: boolean; secondSale: boolean | undefined },
): Promise<void> {
  if (!isParkedSale(flag)) throw new Refused(fieldRefusal('recordSale', 'invalid'));
  if (await findLanded(context, flag)) return;
  // The other sale may have landed after the administrator opened the flag.
  if (idIsTaken && !secondSale) throw new Refused({ code: 'id_reused' });
  await issueAsCharged(context, flag, idIsTaken ? flag.id : flag.command_id);
}
