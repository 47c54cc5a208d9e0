import {
  BILLED_PARTS,
  type BilledPart,
  type Costed,
  costedOf,
  dayOf,
  mapParts,
  normalizeTypedNumber,
  type Priced,
  type Purchase,
  priceSupplierNote,
  type SupplierNoteInput,
  supplierNoteTermsOf,
  toCents,
} from '@pos/core';
import { type Mode, typedAmount } from './purchase-values';

export interface NoteValues extends Record<BilledPart, string> {
  ncf: string;
  day: string;
  description: string;
  mode: Mode;
  /** Only those with a quantity, so that an error's position is the same here as in the request. */
  lines: { lineId: string; qty: string }[];
  returnsStock: boolean;
  warehouseId: string;
}

/** A purchase with its credit notes, but for the one being corrected. */
export interface Creditable {
  purchase: Costed;
  others: Costed[];
}

export const creditableOf = (purchase: Purchase, noteId: string): Creditable => ({
  purchase: costedOf(purchase),
  others: purchase.notes.filter(({ id, kind }) => kind === 'credit_note' && id !== noteId).map(costedOf),
});

const KINDS = { goods: 'goods', services: 'service' } as const;

/** By lines, an amount can be typed over only where a line of its kind is credited. */
export function asksAmount(part: BilledPart, { mode, lines }: NoteValues, purchase: Costed): boolean {
  if (mode === 'amount' || (part !== 'goods' && part !== 'services')) return purchase.figures[part] > 0;
  return purchase.lines.some(({ id, kind }) => kind === KINDS[part] && lines.some(({ lineId }) => lineId === id));
}

function billedOf(
  values: NoteValues,
  purchase: Costed,
): Pick<SupplierNoteInput, BilledPart | 'lines' | 'returnsStock'> {
  const typed = mapParts(values, (amount) => typedAmount(amount));
  for (const part of BILLED_PARTS) if (!asksAmount(part, values, purchase)) typed[part] = null;
  const lines = values.lines.map(({ lineId, qty }) => ({ lineId, qty: normalizeTypedNumber(qty) }));
  return { ...typed, lines: values.mode === 'lines' ? lines : [], returnsStock: values.returnsStock };
}

export const toNoteInput = (id: string, values: NoteValues, purchase: Purchase): SupplierNoteInput => ({
  ...billedOf(values, costedOf(purchase)),
  id,
  purchaseId: purchase.id,
  ncf: purchase.ncf === null ? null : values.ncf,
  day: values.day,
  description: values.description,
  warehouseId: values.warehouseId,
});

export const priceNote = (values: NoteValues, { purchase, others }: Creditable): Priced =>
  priceSupplierNote(supplierNoteTermsOf(billedOf(values, purchase)), purchase, others);

export function noteValuesOf(purchase: Purchase, old: Purchase | undefined): NoteValues {
  const isByLines = (old ?? purchase).lines.length > 0;
  const values: NoteValues = {
    ncf: old?.ncf ?? '',
    day: old?.day ?? dayOf(Date.now()),
    description: old?.description ?? '',
    mode: isByLines ? 'lines' : 'amount',
    lines: old?.lines.map(({ id, qty }) => ({ lineId: id, qty })) ?? [],
    returnsStock: !old || !isByLines || old.lines.some(({ stocked }) => stocked),
    warehouseId: old?.warehouseId ?? purchase.warehouseId ?? '',
    ...mapParts(old ?? purchase, () => ''),
  };
  if (!old) return values;
  // An amount is left blank where it is the lines' own, so that it follows them.
  const creditable = creditableOf(purchase, old.id);
  for (const part of BILLED_PARTS) {
    const follows = priceNote(values, creditable).figures[part] === toCents(old[part]);
    if (!follows || (part === 'tax' && !isByLines)) values[part] = old[part];
  }
  return values;
}
