import {
  assessSale,
  type Business,
  type Cents,
  can,
  commands,
  EMPTY_SHIFT_TOTALS,
  eventObjections,
  type Hundredths,
  type InvoiceInput,
  type ParsedInputOf,
  type Permission,
  Refused,
  type Role,
  type SaleContext,
  toHundredths,
  unnumberedDocument,
} from '@pos/core';
import { stockKey } from './cache';
import type { Draft } from './counter';
import type { ShopSnapshot } from './snapshot';

/** Who acts, when, and on what view of the shop. */
export interface Scene {
  shop: ShopSnapshot;
  user: { id: string; name: string };
  at: Date;
  /** By sale: the discounts that an administrator has approved since the app started. */
  approvals: ReadonlyMap<string, Cents>;
}

/** That of the shift's register; without a shift, the main one. */
function sellingWarehouseId(shop: ShopSnapshot, shiftId?: string | null): string | undefined {
  const shift = shiftId ? shop.shifts.get(shiftId) : shop.openShift;
  const register = shift && shop.registers.get(shift.registerId);
  return register?.warehouseId ?? shop.warehouses.values().find(({ main }) => main)?.id;
}

/** What is left after the sales made here, by default in the warehouse that the till sells from. */
export function stockOf(shop: ShopSnapshot, productId: string, warehouseId = sellingWarehouseId(shop)): Hundredths {
  const level = warehouseId && shop.stock.get(stockKey({ productId, warehouseId }));
  return level ? toHundredths(level.qty) : 0;
}

function membership({ business, role }: ShopSnapshot): { business: Business; role: Role } {
  if (!business || !role) throw new Error('The shop is not ready: nothing has been pulled yet');
  return { business, role };
}

function demand(shop: ShopSnapshot, permission: Permission): void {
  if (!can(membership(shop).role, permission)) throw new Refused({ code: 'forbidden', permission });
}

export function saleContextOf(
  { shop, user, at, approvals }: Scene,
  { id: saleId = '', customerId, shiftId }: { id?: string; customerId?: string | null; shiftId?: string | null },
): SaleContext {
  const warehouseId = sellingWarehouseId(shop, shiftId);
  return {
    ...membership(shop),
    sellerName: user.name,
    issuedAt: at,
    approvedDiscount: approvals.get(saleId),
    customer: customerId ? shop.customers.get(customerId) : undefined,
    product: (id) => shop.products.get(id),
    stock: (productId) => stockOf(shop, productId, warehouseId),
  };
}

function shiftIdFor(shop: ShopSnapshot, { shiftId, payments }: InvoiceInput): string | null {
  const takesCash = payments.some(({ method }) => method === 'cash');
  if (!shiftId && !takesCash && can(membership(shop).role, 'invoices.compose')) return null;
  const shift = shiftId ? shop.shifts.get(shiftId) : shop.openShift;
  if (!shift) throw new Refused({ code: 'shift_required' });
  if (shift.status === 'closed') throw new Refused({ code: 'shift_closed' });
  return shift.id;
}

/** The command spells out what was charged, so that it means the same whenever it reaches the server. */
export function draftSale(scene: Scene, given: InvoiceInput, newId: () => string): Draft {
  const { shop, at } = scene;
  demand(shop, commands.issueInvoice.permission);
  const sale = { ...given, shiftId: shiftIdFor(shop, given) };
  const { body, objections } = assessSale(sale, saleContextOf(scene, sale));
  if (objections[0]) throw new Refused(objections[0]);

  const lines = body.lines.map(({ productId, description, qty, unitPrice, discount, tax, kind, unit }) => ({
    ...(productId && { productId }),
    ...{ description, qty, unitPrice, discount, tax, kind, unit },
  }));
  const warehouseId = sellingWarehouseId(shop, sale.shiftId);
  const taken = body.lines.flatMap(({ productId, qty }) =>
    productId && warehouseId && shop.products.get(productId)?.tracksStock ? [{ productId, warehouseId, qty }] : [],
  );
  return {
    at,
    // The lines already hold the ticket's discount.
    input: { ...sale, discount: undefined, buyer: body.buyer, pricesIncludeTax: body.pricesIncludeTax, lines },
    effect: { type: 'sale', document: unnumberedDocument(body, membership(shop).business, newId), taken },
  };
}

export function draftOpenShift({ shop, user, at }: Scene, input: ParsedInputOf<typeof commands.openShift>): Draft {
  demand(shop, commands.openShift.permission);
  if (shop.openShift && shop.openShift.id !== input.id) throw new Refused({ code: 'shift_already_open' });
  if (!shop.registers.get(input.registerId)) throw new Refused({ code: 'not_found' });
  const { id, registerId, openingCash } = input;
  const opening = { id, registerId, openingCash, cashierId: user.id, cashierName: user.name };
  const unclosed = {
    status: 'open' as const,
    closedAt: null,
    closedByName: null,
    counted: null,
    difference: null,
    note: null,
  };
  const shift = { ...opening, ...unclosed, openedAt: at.toISOString(), totals: EMPTY_SHIFT_TOTALS };
  return { at, input, effect: { type: 'shiftOpened', shift } };
}

export function draftCloseShift({ shop, at }: Scene, input: ParsedInputOf<typeof commands.closeShift>): Draft {
  demand(shop, commands.closeShift.permission);
  const { id: shiftId, counted, note } = input;
  const shift = shop.shifts.get(shiftId);
  if (shift?.status !== 'open') throw new Refused({ code: shift ? 'shift_closed' : 'not_found' });
  return { at, input, effect: { type: 'shiftClosed', shiftId, counted, note, closedAt: at.toISOString() } };
}

export function draftShiftEvent({ shop, at }: Scene, input: ParsedInputOf<typeof commands.recordShiftEvent>): Draft {
  demand(shop, commands.recordShiftEvent.permission);
  const shift = shop.shifts.get(input.shiftId);
  if (shift?.status !== 'open') throw new Refused({ code: shift ? 'shift_closed' : 'shift_required' });
  const [objection] = eventObjections(shift, input);
  if (objection) throw new Refused(objection);
  return { at, input, effect: { type: 'shiftEvent', event: { ...input, at: at.toISOString() } } };
}

export function draftCustomer({ shop, at }: Scene, input: ParsedInputOf<typeof commands.addCustomer>): Draft {
  demand(shop, commands.addCustomer.permission);
  const terms = {
    taxIdConfirmed: false,
    foreignId: null,
    ecfType: null,
    taxIdConfirmation: null,
    emailInvalid: false,
    creditLimit: '0.00',
    balance: '0.00',
    agreedPrices: [],
    active: true,
  };
  return { at, input, effect: { type: 'customerAdded', customer: { ...input, ...terms } } };
}
