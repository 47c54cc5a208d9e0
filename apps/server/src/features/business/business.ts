import { randomUUID } from 'node:crypto';
import {
  type Business,
  type businessInput,
  checkTaxId,
  fieldRefusal,
  fromHundredths,
  Refused,
  type TaxIdConfirmation,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import type { z } from 'zod';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';

type BusinessInput = z.output<typeof businessInput>;
type Profile = Omit<
  Row<'businesses'>,
  | 'id'
  | `certificate_${string}`
  | `${string}_at`
  | 'dgii_unreachable'
  | 'numbering_held'
  | 'version'
  | 'rnc_confirmation'
  | 'logo_id'
>;

const toPercent = (stored: string | null): string | null => stored && fromHundredths(toHundredths(stored));

export function toBusiness(row: Row<'businesses'>, { simulated, publicUrl }: Services): Business {
  return {
    id: row.id,
    rnc: row.rnc,
    rncConfirmed: row.rnc_confirmed,
    rncConfirmation: row.rnc_confirmation,
    logoId: row.logo_id,
    legalName: row.legal_name,
    tradeName: row.trade_name,
    address: row.address,
    phone: row.phone,
    pricesIncludeTax: row.prices_include_tax,
    defaultTax: row.default_tax,
    allowNegativeStock: row.allow_negative_stock,
    receiptPaper: row.receipt_paper,
    roundChange: row.round_change,
    legalTip: row.legal_tip,
    cashierReturns: row.cashier_returns,
    cashierDiscountCap: toPercent(row.cashier_discount_cap),
    sellerDiscountCap: toPercent(row.seller_discount_cap),
    scaleDecimals: row.scale_decimals,
    certStatus: row.authorized_at ? 'authorized' : row.certificate_id ? 'pending' : 'none',
    certificateExpiresAt: row.certificate_expires_at?.toISOString() ?? null,
    authorizedAt: row.authorized_at?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
    ...(row.numbering_held && { numberingHeld: true }),
    simulated,
    publicUrl,
  };
}

const profileOf = (input: BusinessInput): Profile => ({
  rnc: input.rnc,
  rnc_confirmed: input.rncConfirmed,
  legal_name: input.legalName,
  trade_name: input.tradeName,
  address: input.address,
  phone: input.phone,
  prices_include_tax: input.pricesIncludeTax,
  default_tax: input.defaultTax,
  allow_negative_stock: input.allowNegativeStock,
  receipt_paper: input.receiptPaper,
  round_change: input.roundChange,
  legal_tip: input.legalTip,
  cashier_returns: input.cashierReturns,
  cashier_discount_cap: input.cashierDiscountCap,
  seller_discount_cap: input.sellerDiscountCap,
  scale_decimals: input.scaleDecimals,
});

const confirmationOf = ({ rnc }: BusinessInput, byName: string | undefined, at: Date): TaxIdConfirmation | null =>
  byName && checkTaxId(rnc).problem ? { byName, at: at.toISOString() } : null;

export async function loadBusiness(tx: Tx, id: string): Promise<Row<'businesses'>> {
  const { rows } = await sql<Row<'businesses'>>`select * from businesses where id = ${id}`.execute(tx);
  if (!rows[0]) throw new Error(`There is no business ${id}`);
  return rows[0];
}

/** With one warehouse and one register, so that it can sell at once. Returns its id. */
export async function createBusiness(tx: Tx, input: BusinessInput, now: Date, authorName?: string): Promise<string> {
  const id = randomUUID();
  const warehouseId = randomUUID();
  await tx.insertInto('business_counters').values({ business_id: id }).execute();
  await lockBusiness(tx, id);
  await tx
    .insertInto('businesses')
    .values({ id, ...profileOf(input), rnc_confirmation: confirmationOf(input, authorName, now), created_at: now })
    .execute();
  await tx.insertInto('warehouses').values({ id: warehouseId, name: 'Almacén principal', main: true }).execute();
  await tx.insertInto('registers').values({ id: randomUUID(), name: 'Caja 1', warehouse_id: warehouseId }).execute();
  return id;
}

export const saveBusiness: CommandHandler<'saveBusiness'> = {
  async handle(input, { tx, actor, services, at }) {
    const current = await loadBusiness(tx, actor.businessId);
    if (current.authorized_at && current.rnc !== input.rnc) throw new Refused(fieldRefusal('rnc', 'rnc_locked'));
    const earlier = current.rnc === input.rnc ? current.rnc_confirmation : null;
    const values = { ...profileOf(input), rnc_confirmation: earlier ?? confirmationOf(input, actor.name, at) };
    const row = await tx.updateTable('businesses').set(values).returningAll().executeTakeFirstOrThrow();
    return toBusiness(row, services);
  },
};

export const getBusiness: QueryHandler<'getBusiness'> = async (_input, { tx, actor, services }) =>
  toBusiness(await loadBusiness(tx, actor.businessId), services);
