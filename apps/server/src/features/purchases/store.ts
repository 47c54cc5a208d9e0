import { type Day, dayOf, fieldRefusal, formatTaxId, Refused, searchKey } from '@pos/core';
import type { Tx } from '../../db/database';
import { nextNumber } from '../../db/series';
import { refuseViolations } from '../../db/statements';
import { type CommandContext, found } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';
import { followBalance, spendOwnCredits } from './balance';
import { followCosts } from './costs';
import { findStored, isCreditNote, labelOf, type Stored } from './rows';
import { followStock } from './stock';

/** What a command decides. The rest is the store's. */
export type Content = Omit<Stored, 'number' | 'revision' | 'search_key' | 'payment_id'>;

export function refuseFutureDay(day: Day, { at }: CommandContext): void {
  if (day > dayOf(at)) throw new Refused(fieldRefusal('day', 'after_today'));
}

/** The record that a correction or a voiding starts from, if it is still as the person read it. */
export async function unchangedSince(tx: Tx, { id, revision }: { id: string; revision: number }): Promise<Stored> {
  const record = found(await findStored(tx, id));
  if (record.voided) throw new Refused({ code: 'purchase_voided' });
  if (record.revision === revision) return record;
  const last = await tx
    .selectFrom('purchase_revisions')
    .select('author_name')
    .where('purchase_id', '=', id)
    .where('revision', '=', record.revision)
    .executeTakeFirstOrThrow();
  throw new Refused({ code: 'purchase_changed', authorName: last.author_name });
}

export async function nextState(tx: Tx, old: Stored | undefined, content: Content): Promise<Stored> {
  const number = old?.number ?? (await nextNumber(tx, 'purchase'));
  const { supplier_name, supplier_tax_id: taxId, ncf, description } = content;
  return {
    ...content,
    number,
    revision: (old?.revision ?? 0) + 1,
    payment_id: old?.payment_id ?? null,
    search_key: searchKey(supplier_name, taxId, taxId && formatTaxId(taxId), labelOf({ ncf, number }), description),
  };
}

const ncfRecorded = fieldRefusal('ncf', 'ncf_recorded');

async function writeRow({ tx, actor, at }: CommandContext, isNew: boolean, next: Stored, reason: string | null) {
  const { id, number, ...changeable } = { ...next, lines: JSON.stringify(next.lines) };
  const write = isNew
    ? tx.insertInto('purchases').values({ id, number, ...changeable })
    : tx.updateTable('purchases').set(changeable).where('id', '=', id);
  await write.execute().catch(refuseViolations({ purchases_ncf: ncfRecorded, purchases_own_ncf: ncfRecorded }));
  await tx
    .insertInto('purchase_revisions')
    .values({
      purchase_id: id,
      revision: next.revision,
      action: next.voided ? 'voided' : isNew ? 'recorded' : 'corrected',
      reason,
      total_cents: next.total_cents,
      content: JSON.stringify(next),
      author_name: actor.name,
      made_at: at,
    })
    .execute();
}

/** An e-CF of our own is reissued or annulled by a further one, which is no edit of its month. */
function daysChangedBy(old: Stored | undefined, next: Stored): Day[] {
  if (!old) return [next.day];
  const isEdited = (['expense_code', 'tax_to_cost_cents', 'tax_prorated_cents'] as const).some(
    (column) => old[column] !== next[column],
  );
  return old.document_id && !isEdited ? [] : [old.day, next.day];
}

/** Recording, correcting and voiding are one step: the record takes a new state, and costs, stock and balance follow. */
export async function store(
  context: CommandContext,
  old: Stored | undefined,
  next: Stored,
  reason: string | null = null,
): Promise<void> {
  const { tx, at } = context;
  const today = dayOf(at);
  await refuseClosedMonths(context, daysChangedBy(old, next));
  await writeRow(context, !old, next, reason);
  const purchase = isCreditNote(next) && next.modifies_id ? found(await findStored(tx, next.modifies_id)) : next;
  await followCosts(tx, purchase);
  await followStock(context, old, next);
  await followBalance(tx, !old, next, today);
  if (isCreditNote(next)) await spendOwnCredits(tx, purchase, old ? today : next.day);
}
