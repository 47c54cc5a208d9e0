import { type Costed, formatPaymentNumber, type PurchaseFigures } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';

/** A purchase, an expense or a supplier's note, as it is stored. */
export type Stored = Omit<Row<'purchases'>, 'business_id' | 'version'>;

type FigureColumns = Pick<Stored, Exclude<Extract<keyof Stored, `${string}_cents`>, `${string}_withheld_cents`>>;

export const figuresOf = (row: FigureColumns): PurchaseFigures => ({
  goods: row.goods_cents,
  services: row.services_cents,
  tax: row.tax_cents,
  taxToCost: row.tax_to_cost_cents,
  taxProrated: row.tax_prorated_cents,
  excise: row.excise_cents,
  otherTaxes: row.other_taxes_cents,
  tip: row.tip_cents,
  total: row.total_cents,
});

export const figureColumns = (figures: PurchaseFigures): FigureColumns => ({
  goods_cents: figures.goods,
  services_cents: figures.services,
  tax_cents: figures.tax,
  tax_to_cost_cents: figures.taxToCost,
  tax_prorated_cents: figures.taxProrated,
  excise_cents: figures.excise,
  other_taxes_cents: figures.otherTaxes,
  tip_cents: figures.tip,
  total_cents: figures.total,
});

export const toCosted = (row: Stored): Costed => ({ figures: figuresOf(row), lines: row.lines });

/** SC stands for "sin comprobante". */
export const labelOf = ({ ncf, number }: Pick<Stored, 'ncf' | 'number'>): string =>
  ncf ?? formatPaymentNumber('SC', number);

const withoutStamps = ({ business_id: _business, version: _version, ...row }: Row<'purchases'>): Stored => row;

export async function findStored(tx: Tx, id: string): Promise<Stored | undefined> {
  const row = await tx.selectFrom('purchases').selectAll().where('id', '=', id).executeTakeFirst();
  return row && withoutStamps(row);
}

/** The credit and debit notes that modify it, but for void ones. */
export async function notesOf(tx: Tx, id: string): Promise<Stored[]> {
  const query = tx.selectFrom('purchases').selectAll().where('modifies_id', '=', id).where('voided', '=', false);
  return (await query.orderBy('number').execute()).map(withoutStamps);
}

export const isCreditNote = ({ kind }: Stored): boolean => kind === 'credit_note';
