import {
  addDays,
  type Cents,
  CONSUMER_INVOICE_LIMIT,
  type Day,
  type DocumentLine,
  dayOf,
  type EcfBody,
  type EcfType,
  FIXED_TAXES,
  formatEncf,
  fromCents,
  goesAsSummary,
  type Issuer,
  type ItemKind,
  lineAmounts,
  multiplyDivide,
  sequenceExpires,
  sumOf,
  type Tax,
  toCents,
  type Unit,
} from '@pos/core';
import { ECF_RULES } from '../format/ecf';
import type { Rule } from '../format/rule';
import { invoiceFields } from '../invoice-fields';
import type { Fields } from '../xml';
import { encfOf, inSendingOrder, type TestCase } from './test-case';

interface SampleItem {
  description: string;
  price: Cents;
  tax: Tax;
  kind: ItemKind;
  unit: Unit;
}

interface SampleParty {
  taxId: string;
  name: string;
}

/** What a business lends to its test documents. No list may be empty. */
interface SimulationSetting {
  issuer: Issuer;
  pricesIncludeTax: boolean;
  items: SampleItem[];
  customers: SampleParty[];
  suppliers: SampleParty[];
  /** Each type is numbered from here. */
  firstNumber: number;
  sequenceExpiresOn: Day;
  now: Date;
}

/** Keeps the small invoices under the limit for summaries, whatever the shop sells. */
const MAX_UNIT_PRICE: Cents = 1_500_000;
const CREDIT_DAYS = 30;
const SERVICE_ISR_PERCENT = 10;
const FOREIGN_ISR_PERCENT = 27;
const FOREIGN_SUPPLIER = { taxId: null, foreignId: 'PRUEBA0001', name: 'Suplidor del exterior (prueba)' };

const service = (description: string, price: Cents, tax: Tax = '18'): SampleItem => ({
  description,
  price,
  tax,
  kind: 'service',
  unit: 'unit',
});

function inTurn<Item>(list: Item[], turn: number): Item {
  const item = list[turn % list.length];
  if (!item) throw new RangeError('A simulation needs items, customers and suppliers');
  return item;
}

function lineOf(type: EcfType, item: SampleItem, qty: number, pricesIncludeTax: boolean): DocumentLine {
  const tax = FIXED_TAXES[type] ?? item.tax;
  const amounts = lineAmounts({ qty: qty * 100, unitPrice: item.price, discount: 0, tax }, pricesIncludeTax);
  const isrPercent = type === 'E47' ? FOREIGN_ISR_PERCENT : SERVICE_ISR_PERCENT;
  const isr = item.kind === 'service' ? multiplyDivide(amounts.subtotal, isrPercent, 100) : 0;
  return {
    productId: null,
    description: item.description,
    kind: item.kind,
    unit: item.unit,
    qty: String(qty),
    unitPrice: fromCents(item.price),
    discount: '0.00',
    tax,
    subtotal: fromCents(amounts.subtotal),
    taxAmount: fromCents(amounts.taxAmount),
    total: fromCents(amounts.total),
    ...((type === 'E41' || type === 'E47') && {
      withheld: { itbis: fromCents(amounts.taxAmount), isr: fromCents(isr) },
    }),
  };
}

const namesOf = ({ name, children }: Rule): string[] => [name, ...children.flatMap(namesOf)];

/** So that the printed form, which is made from these values, says nothing that the XML does not. */
function admittedBy(rule: Rule, fields: Fields): Fields {
  const names = new Set(namesOf(rule));
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.has(name)));
}

type Goods = [item: SampleItem, qty: number][];

function bodyOf(setting: SimulationSetting, ecfType: EcfType, goods: Goods, terms: Partial<EcfBody>): EcfBody {
  const { issuer, pricesIncludeTax, now } = setting;
  const lines = goods.map(([item, qty]) => lineOf(ecfType, item, qty, pricesIncludeTax));
  const sum = (key: 'subtotal' | 'taxAmount' | 'total'): string =>
    fromCents(sumOf(lines, (line) => toCents(line[key])));
  const total = sum('total');
  const method = terms.dueOn ? 'credit' : 'transfer';
  return {
    ...{ id: '', customerId: null, shiftId: null, sellerName: '', buyer: null, dueOn: null },
    ...{ tip: '0.00', change: '0.00', rounding: '0.00', balance: '0.00' },
    ecfType,
    issuedAt: now.toISOString(),
    issuer,
    pricesIncludeTax,
    lines,
    payments: [{ method, amount: total, tendered: total, change: '0.00', reference: null }],
    subtotal: sum('subtotal'),
    taxTotal: sum('taxAmount'),
    total,
    ...terms,
  };
}

/**
 * 21 e-CF of all ten types and 4 summaries, as many as DGII's data set has, in sending order. They are written by
 * the code that writes real sales.
 */
export function simulationCases(setting: SimulationSetting): TestCase[] {
  const { items, customers, suppliers, firstNumber, now } = setting;
  const cases: TestCase[] = [];

  function add(format: EcfType, goods: Goods, terms: Partial<EcfBody> = {}): string {
    const body = bodyOf(setting, format, goods, terms);
    const encf = formatEncf(format, firstNumber + cases.filter((some) => some.format === format).length);
    const sequenceExpiresOn = sequenceExpires(format) ? setting.sequenceExpiresOn : null;
    const fields = admittedBy(ECF_RULES[format], invoiceFields(body, { encf, sequenceExpiresOn, signedAt: now }));
    const made = { format, fields, summary: goesAsSummary(format, toCents(body.total)) ? fields : null };
    cases.push(made);
    return encfOf(made);
  }
  const basket = (turn: number): Goods =>
    Array.from({ length: Math.min(items.length, 1 + (turn % 3)) }, (_, line) => {
      const item = inTurn(items, turn * 2 + line);
      return [{ ...item, price: Math.min(item.price, MAX_UNIT_PRICE) }, 2 + line];
    });
  const sold = (turn: number): Partial<EcfBody> => ({ buyer: inTurn(customers, turn) });
  const modifying = (turn: number, ncf: string, kind: 'annuls' | 'amounts', reason: string): Partial<EcfBody> => ({
    ...sold(turn),
    reference: { kind, ncf, issuedOn: dayOf(now), reason },
  });

  const charged = add('E31', basket(0), { ...sold(0), dueOn: addDays(dayOf(now), CREDIT_DAYS) });
  const annulled = add('E31', basket(1), sold(1));
  const returned = add('E31', basket(2), sold(2));
  add('E31', basket(3), sold(3));
  add(
    'E33',
    [[service('Cargo por transporte', 150_000), 1]],
    modifying(0, charged, 'amounts', 'Transporte no facturado'),
  );
  add('E34', basket(1), modifying(1, annulled, 'annuls', 'Venta anulada'));
  add(
    'E34',
    basket(2)
      .slice(0, 1)
      .map(([item]) => [item, 1]),
    modifying(2, returned, 'amounts', 'Devolución parcial'),
  );
  for (const turn of [0, 1]) {
    const item = inTurn(items, turn);
    add('E32', [[item, Math.ceil(CONSUMER_INVOICE_LIMIT / item.price) + turn]], sold(turn));
    add('E41', turn === 0 ? basket(1) : [[service('Mantenimiento del local', 500_000), 1]], {
      buyer: inTurn(suppliers, turn),
    });
    add('E43', [[service(turn === 0 ? 'Peajes' : 'Parqueo', 10_000), 3 - turn]]);
    for (const type of ['E44', 'E45', 'E46'] as const) add(type, basket(turn + 1), sold(turn));
    add('E47', [[service('Soporte técnico', 1_200_000), 1 + turn]], { buyer: FOREIGN_SUPPLIER });
  }
  for (const turn of [0, 1, 2, 3]) add('E32', basket(turn));
  return inSendingOrder(cases);
}
