import { type Cents, can, fieldRefusal, Refused, ROLES, toCents } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { verifyPin } from '../accounts';

const APPROVING_ROLES = ROLES.filter((role) => can(role, 'discounts.approve'));

async function approvers(tx: Tx): Promise<{ id: string; name: string }[]> {
  return (
    await sql<{ id: string; name: string }>`select * from members_with_pin(${APPROVING_ROLES}::text[])`.execute(tx)
  ).rows;
}

export const listApprovers: QueryHandler<'listApprovers'> = async (_input, { tx }) => ({ items: await approvers(tx) });

export const approveDiscount: CommandHandler<'approveDiscount', void> = {
  async prepare({ approverId, pin }, context) {
    const allowed = await context.services.db.transaction(async (tx) => {
      await sql`select set_config('app.business', ${context.actor.businessId}, true)`.execute(tx);
      return approvers(tx);
    });
    if (!allowed.some(({ id }) => id === approverId)) throw new Refused(fieldRefusal('approverId', 'not_found'));
    await verifyPin(context, pin, approverId);
  },
  async handle({ id, approverId, discount }, { tx, at }) {
    await tx
      .insertInto('discount_approvals')
      .values({ sale_id: id, approver_id: approverId, discount_cents: toCents(discount), approved_at: at })
      .execute();
    return {};
  },
};

/** The most that was approved for this person's sale. */
export async function approvedDiscount(tx: Tx, saleId: string): Promise<Cents | undefined> {
  const { rows } = await sql<{ cents: Cents | null }>`
    select max(discount_cents) as cents from discount_approvals where sale_id = ${saleId}`.execute(tx);
  return rows[0]?.cents ?? undefined;
}
