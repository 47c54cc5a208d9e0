import {
  type Cents,
  fromCents,
  type MonthCredits,
  type MonthFigures,
  monthBefore,
  monthRange,
  type Period,
  sumOf,
  toCents,
} from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandHandler } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';
import { closingInForce } from './closings';

export async function creditsOf(
  tx: Tx,
  month: string,
): Promise<MonthCredits & Pick<MonthFigures, 'previousCreditFrom'>> {
  const typed = await tx.selectFrom('month_credits').selectAll().where('month', '=', month).executeTakeFirst();
  const { card_withheld_cents: cardWithheld = 0, previous_credit_cents: previousCredit = null } = typed ?? {};
  if (previousCredit !== null) return { cardWithheld, previousCredit, previousCreditFrom: 'typed' };
  const carried = (await closingInForce(tx, monthBefore(month)))?.figures.itbis.form?.carriedForward;
  return { cardWithheld, previousCredit: toCents(carried ?? '0'), previousCreditFrom: carried ? 'closing' : 'nowhere' };
}

/** What the month before now carries forward, if a closed month took another figure. */
export async function changedCreditOf(tx: Tx, month: string, kept: MonthFigures): Promise<string | null> {
  const { previousCredit, previousCreditFrom } = await creditsOf(tx, month);
  const hasChanged = previousCreditFrom === 'closing' && previousCredit !== toCents(kept.itbis.previousCredit);
  return hasChanged ? fromCents(previousCredit) : null;
}

/** It is typed by the month, so a period takes that of its whole months. */
export async function cardWithheldIn(tx: Tx, { from, to }: Period): Promise<Cents> {
  const typed = await tx.selectFrom('month_credits').select(['month', 'card_withheld_cents']).execute();
  const whole = typed.filter(({ month }) => monthRange(month).from >= from && monthRange(month).to <= to);
  return sumOf(whole, (row) => row.card_withheld_cents);
}

export const saveMonthCredits: CommandHandler<'saveMonthCredits'> = {
  async handle({ month, cardWithheld, previousCredit }, context) {
    await refuseClosedMonths(context, [`${month}-01`]);
    const credits = {
      card_withheld_cents: toCents(cardWithheld ?? '0'),
      previous_credit_cents: previousCredit === null ? null : toCents(previousCredit),
    };
    await context.tx
      .insertInto('month_credits')
      .values({ month, ...credits })
      .onConflict((conflict) => conflict.columns(['business_id', 'month']).doUpdateSet(credits))
      .execute();
    return {};
  },
};
