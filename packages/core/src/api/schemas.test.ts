import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { businessInput } from './business';
import { customerInput, quickCustomerInput } from './customers';
import { fieldErrorsOf } from './field-errors';
import * as field from './fields';
import { sequenceInput } from './fiscal';
import { invoiceInput } from './invoices';
import { periodInput } from './period';
import { productInput } from './products';
import { openShiftInput } from './shifts';

const id = '7B0C6F4E-3A52-4C1D-9E8F-2D6A5B4C3E10';
const line = { description: ' Cemento\n42.5kg', qty: '2.50', unitPrice: '450', tax: '18' };
const price = { productId: id, price: '420' };
/** Each schema with an input as a person might type it. */
const FORMS = {
  business: [businessInput, { rnc: '1-01-00000-7', legalName: ' El  Progreso ', tradeName: '', address: 'Duarte 1' }],
  customer: [customerInput, { id, name: 'Ana', phone: '(829) 555-0123', email: ' Ana@Demo.test ', creditLimit: ' ' }],
  quickCustomer: [quickCustomerInput, { id, name: 'Ana', taxId: '001-9999999-6' }],
  product: [productInput, { id, name: 'Cemento', price: '450.5', cost: '380.1250', tax: '18' }],
  invoice: [invoiceInput, { id, lines: [line], payments: [{ method: 'cash', amount: '2000' }] }],
  sequence: [sequenceInput, { id, ecfType: 'E32', next: 5, end: 100 }],
  shift: [openShiftInput, { id, registerId: id, openingCash: '0', pin: '0042' }],
  period: [periodInput, { from: '2028-01-01', to: '2028-12-31' }],
};
const parse = (name, changes = {}) => FORMS[name][0].safeParse({ ...FORMS[name][1], ...changes });

test('what is typed is stored in one form', () => {
  expect(parse('business').data).toMatchObject({ rnc: '101000007', legalName: 'El Progreso', tradeName: null });
  expect(parse('customer').data).toMatchObject({ phone: '829-555-0123', email: 'ana@demo.test', creditLimit: null });
  expect(parse('product').data).toMatchObject({ id: id.toLowerCase(), price: '450.50', cost: '380.125' });
  expect(parse('invoice').data.lines).toEqual([
    { description: 'Cemento 42.5kg', qty: '2.5', unitPrice: '450.00', discount: '0.00', tax: '18' },
  ]);
  expect(periodInput.parse({ month: '2027-02' })).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

describe("the server's parse of what a device parsed changes nothing", () => {
  test.each(Object.keys(FORMS))('in a %s', (name) => {
    const [schema, typed] = FORMS[name];
    const once = schema.parse(typed);
    expect(schema.parse(JSON.parse(JSON.stringify(once)))).toEqual(once);
  });

  test.each([
    ['amount', field.amount, fc.stringMatching(/^\d{1,10}(\.\d{1,2}0?)?$/)],
    ['quantity', field.quantity, fc.stringMatching(/^\d{1,6}(\.\d{1,2})?$/)],
    ['cost', field.cost, fc.stringMatching(/^\d{1,8}(\.\d{1,4})?$/)],
    ['phone', field.phone, fc.stringMatching(/^1?8\d\d[ -]?\d{7}$/)],
    ['text', field.text(80), fc.string({ unit: 'binary' }).map((text) => `${text}a`)],
  ])('in any %s', (_, schema, typed) => {
    fc.assert(
      fc.property(typed, (value) => schema.parse(schema.parse(value)) === schema.parse(value)),
      { seed: 1 },
    );
  });
});

test.each([
  ['product', { name: undefined }, 'name', 'required'],
  ['product', { name: ' \n ' }, 'name', 'required'],
  ['product', { name: 'x'.repeat(81) }, 'name', 'too_long'],
  ['product', { price: '' }, 'price', 'required'],
  ['product', { price: 450 }, 'price', 'amount_format'],
  ['product', { price: '4.505' }, 'price', 'amount_format'],
  ['product', { price: '-1' }, 'price', 'too_small'],
  ['product', { price: '10000000000' }, 'price', 'too_large'],
  ['product', { cost: '1.00001' }, 'cost', 'cost_format'],
  ['product', { tax: '21' }, 'tax', 'invalid'],
  ['product', { id: '42' }, 'id', 'invalid'],
  ['product', { colour: 'gris' }, 'colour', 'unknown_field'],
  ['product', { kind: 'service', tracksStock: true }, 'tracksStock', 'service_has_no_stock'],
  ['business', { rnc: '101000001' }, 'rnc', 'tax_id_check_digit'],
  ['business', { rnc: '000000002', rncConfirmed: true }, 'rnc', 'tax_id_placeholder'],
  ['customer', { taxId: '101000001' }, 'taxId', 'tax_id_check_digit'],
  ['customer', { taxId: '1010', taxIdConfirmed: true }, 'taxId', 'tax_id_format'],
  ['customer', { phone: '555' }, 'phone', 'phone_format'],
  ['customer', { email: 'ana' }, 'email', 'email_format'],
  ['customer', { agreedPrices: [price, price] }, 'agreedPrices', 'duplicate'],
  ['quickCustomer', { creditLimit: '5000' }, 'creditLimit', 'unknown_field'],
  ['invoice', { lines: [] }, 'lines', 'required'],
  ['invoice', { lines: Array(1001).fill(line) }, 'lines', 'too_many'],
  ['invoice', { lines: [line, { ...line, qty: '0' }] }, 'lines.1.qty', 'not_positive'],
  ['invoice', { lines: [{ ...line, qty: '0.125' }] }, 'lines.0.qty', 'quantity_format'],
  ['invoice', { lines: [{ ...line, unitPrice: undefined }] }, 'lines.0.unitPrice', 'required'],
  ['invoice', { dueOn: '2027-02-30' }, 'dueOn', 'date_format'],
  ['invoice', { dueOn: '31/01/2027' }, 'dueOn', 'date_format'],
  ['sequence', { end: 4 }, 'end', 'range_reversed'],
  ['sequence', { next: 1.5 }, 'next', 'whole_number'],
  ['sequence', { next: 0 }, 'next', 'too_small'],
  ['sequence', { end: 10_000_000_000 }, 'end', 'too_large'],
  ['sequence', { ecfType: 'E31' }, 'expiresOn', 'required'],
  ['shift', { pin: '123' }, 'pin', 'pin_format'],
  ['period', { to: '2027-12-31' }, 'to', 'period_reversed'],
  ['period', { to: '2029-01-01' }, 'to', 'period_too_long'],
  ['period', { month: '2027-01' }, 'month', 'invalid'],
])('%s, case %#: the error names its field and its code', (name, changes, path, code) => {
  expect(fieldErrorsOf(parse(name, changes).error)).toEqual([{ field: path, code }]);
});

test('a real id that fails the check digit is taken once confirmed', () => {
  expect(parse('customer', { taxId: '101000001', taxIdConfirmed: true }).data.taxId).toBe('101000001');
});

test('any value in any field is taken or refused, and never crashes the parse', () => {
  for (const [name, [, typed]] of Object.entries(FORMS)) {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(typed)), fc.jsonValue(), (key, value) => {
        const { success, error } = parse(name, { [key]: value });
        return success || fieldErrorsOf(error).length > 0;
      }),
      { seed: 1, numRuns: 300 },
    );
  }
});
