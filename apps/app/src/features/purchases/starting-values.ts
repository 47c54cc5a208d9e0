import { dayOf, GOODS_FOR_RESALE, type Purchase, toCents } from '@pos/core';
import { blankIfZero } from '../accounts';
import { extrasOf, type Mode, type PurchaseValues, priceValues } from './purchase-values';

const NO_AMOUNTS = {
  goods: '',
  services: '',
  tax: '',
  excise: '',
  otherTaxes: '',
  tip: '',
  taxToCost: '',
  taxProrated: '',
};

export const newValues = (mode: Mode, supplierId: string, warehouseId: string): PurchaseValues => ({
  ...NO_AMOUNTS,
  supplierId,
  noNcf: false,
  ncf: '',
  modifiedNcf: '',
  ecf: { type: '', isrPercent: '', isrType: null, foreignId: '' },
  day: dayOf(Date.now()),
  expenseCode: mode === 'lines' ? GOODS_FOR_RESALE : '',
  description: '',
  mode,
  warehouseId,
  lines: [],
  costsIncludeTax: false,
  terms: mode === 'lines' ? 'credit' : 'paid',
  dueOn: '',
  redoesPayment: null,
  withheldOn: { services: 0, tax: 0 },
  payment: { method: '', reference: '', shiftId: null, itbisWithheld: '', isrWithheld: '', isrType: null },
});

export function valuesOf(old: Purchase, mainWarehouseId: string): PurchaseValues {
  const { payment } = old;
  const isByLines = old.lines.length > 0;
  const values: PurchaseValues = {
    ...newValues(isByLines ? 'lines' : 'amount', old.supplier.id, old.warehouseId ?? mainWarehouseId),
    noNcf: old.ncf === null,
    ncf: old.ncf ?? '',
    modifiedNcf: old.modifies?.ncf ?? '',
    day: old.day,
    expenseCode: old.expenseCode,
    description: old.description ?? '',
    lines: old.lines.map(({ id, discount, subtotal: _subtotal, taxAmount: _taxAmount, ...line }) => ({
      ...line,
      lineId: id,
      discount: blankIfZero(discount),
    })),
    costsIncludeTax: old.costsIncludeTax,
    goods: isByLines ? '' : blankIfZero(old.goods),
    services: isByLines ? '' : blankIfZero(old.services),
    terms: payment ? 'paid' : 'credit',
    dueOn: old.dueOn ?? '',
    withheldOn: { services: toCents(old.services), tax: toCents(old.tax) },
    payment: {
      method: payment?.method ?? '',
      reference: payment?.reference ?? '',
      shiftId: null,
      itbisWithheld: blankIfZero(payment?.itbisWithheld),
      isrWithheld: blankIfZero(payment?.isrWithheld),
      isrType: payment?.isrType ?? null,
    },
  };
  for (const name of extrasOf(values)) values[name] = blankIfZero(old[name]);
  // Left blank where it is the lines' own, so that it follows them.
  const followsLines = isByLines && priceValues(values).figures.tax === toCents(old.tax);
  return { ...values, tax: followsLines ? '' : old.tax };
}
