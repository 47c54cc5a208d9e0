import { type MonthCredits, type MonthFigures, monthBefore, toCents } from '@pos/core';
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
