import type { Cents, Day } from '@pos/core';
import type { Tx } from '../../db/database';
import { openEntries } from './entries';
import { type Settlement, settle } from './settlements';

/** Pays each charge its cents out of the party's unspent credits, the oldest first. Check first that they suffice. */
export async function spendCredit(
  tx: Tx,
  partyId: string,
  charges: readonly { id: string; cents: Cents }[],
  day: Day,
): Promise<void> {
  const credits = (await openEntries(tx, partyId)).filter(({ open_cents }) => open_cents < 0);
  const settlements: Settlement[] = [];
  for (const charge of charges) {
    let owed = charge.cents;
    for (const credit of credits) {
      const cents = Math.min(owed, -credit.open_cents);
      if (cents > 0) settlements.push({ chargeId: charge.id, creditId: credit.id, cents });
      credit.open_cents += cents;
      owed -= cents;
    }
    if (owed > 0) throw new Error(`The credit of ${partyId} is ${owed} cents short`);
  }
  await settle(tx, settlements, day);
}
