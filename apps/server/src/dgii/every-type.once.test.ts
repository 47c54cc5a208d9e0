import { randomUUID } from 'node:crypto';
import {
  creditNoteOf,
  debitNoteOf,
  EXPENSE_ECF_TYPES,
  FIXED_TAXES,
  formatEncf,
  fromCents,
  goesAsSummary,
  multiplyDivide,
  SALE_ECF_TYPES,
  SHOP_TAXES,
  toCents,
  toHundredths,
  UNIT_KEYS,
  unnumberedDocument,
} from '@pos/core';
import { signInvoice, signSummary } from '@pos/dgii';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUYER, ISSUER, saleOf } from '../../../../packages/dgii/src/testing/sales';
import { keylessSigner } from '../../../../packages/dgii/src/testing/signers';
import { validate } from '../../../../packages/dgii/src/testing/xml';
import { connect, NOW } from '../../../../packages/dgii-simulator/src/testing/client';
import { lacks } from '../../../../testing/prerequisites';

const RUNS_OF_EACH_TYPE = 8;
const DAY_MS = 86_400_000;
const FOREIGNER = { taxId: null, foreignId: 'PA-8841', name: 'Northern Supply Ltd' };
const business = { ...ISSUER, id: 'shop', authorizedAt: '2020-01-01T00:00:00Z', simulated: true };
const hasSchemas = !lacks('dgii-reference');
const percentOf = (amount, percent) => fromCents(multiplyDivide(toCents(amount), percent, 100));

const line = fc.record({
  qty: fc.oneof(fc.constantFrom(100, 300), fc.integer({ min: 1, max: 5000 })),
  price: fc.oneof(fc.integer({ min: 101, max: 50_000 }), fc.integer({ min: 101, max: 2_000_000 })),
  percentOff: fc.constantFrom(0, 0, 7, 50),
  tax: fc.constantFrom(...SHOP_TAXES),
  kind: fc.constantFrom('goods', 'service'),
  unit: fc.constantFrom(...UNIT_KEYS),
  percentReturned: fc.integer({ min: 1, max: 99 }),
  itbisWithheld: fc.constantFrom(0, 30, 100),
  isrWithheld: fc.constantFrom(2, 10, 27),
});
const choices = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 8 }),
  pricesIncludeTax: fc.boolean(),
  legalTip: fc.boolean(),
  isForeign: fc.boolean(),
  ticketDiscount: fc.constantFrom('0', '0', '0.33'),
  method: fc.constantFrom('cash', 'card', 'transfer', 'credit'),
  daysAgo: fc.constantFrom(0, 5, 45),
});

function termsOf({ qty, price, percentOff, tax, kind, unit }, index) {
  const discount = percentOf(fromCents(multiplyDivide(qty, price, 100)), percentOff);
  const description = `Artículo ${index} & "más"`;
  return { description, qty: fromCents(qty), unitPrice: fromCents(price), discount, tax, kind, unit };
}

function invoiceOf(ecfType, { lines, pricesIncludeTax, legalTip, isForeign, ticketDiscount, method, daysAgo }) {
  const input = {
    ...{ ecfType, pricesIncludeTax, lines: lines.map(termsOf), legalTip: legalTip && ecfType !== 'E46' },
    buyer: isForeign && ecfType !== 'E31' && ecfType !== 'E45' ? FOREIGNER : BUYER,
    discount: lines.length > 2 ? ticketDiscount : '0',
  };
  const when = { issuedAt: new Date(NOW.getTime() - daysAgo * DAY_MS) };
  const body = saleOf({ ...input, payments: [{ method, amount: saleOf(input).total }] }, when);
  return { ...unnumberedDocument(body, business, randomUUID), number: 1, customerId: 'customer' };
}

/** Priced as a sale is. A minor expense takes no discount, and a payment abroad is for services. */
function expenseOf(ecfType, chosen) {
  const lines = chosen.lines.map((given) => ({
    ...given,
    tax: FIXED_TAXES[ecfType] ?? given.tax,
    ...(ecfType !== 'E41' && { percentOff: 0 }),
    ...(ecfType === 'E47' && { kind: 'service' }),
  }));
  const body = invoiceOf('E31', { ...chosen, lines, legalTip: false, ticketDiscount: '0' });
  const withheldOf = ({ taxAmount, subtotal, kind }, { itbisWithheld, isrWithheld }) => ({
    itbis: percentOf(taxAmount, itbisWithheld),
    isr: percentOf(subtotal, kind === 'service' ? isrWithheld : 0),
  });
  return {
    ...body,
    ecfType,
    buyer: { E41: BUYER, E43: null, E47: FOREIGNER }[ecfType],
    lines: body.lines.map((priced, index) =>
      ecfType === 'E43' ? priced : { ...priced, withheld: withheldOf(priced, lines[index]) },
    ),
  };
}

/** A debit note, a credit note for a part, and another for the rest. */
function notesOn(invoice, { lines, method }) {
  const context = { business, sellerName: 'Ana', issuedAt: NOW };
  const note = { id: randomUUID(), reason: 'Ajuste', refund: 'keep', restock: true };
  const charges = lines.map(({ price, tax, kind }) => ({ description: 'Flete', amount: fromCents(price), tax, kind }));
  const parts = invoice.lines.map((sold, index) => {
    const whole = toHundredths(sold.qty);
    const part = Math.ceil((whole * lines[index].percentReturned) / 100);
    return { sold, first: fromCents(part), rest: fromCents(whole - part) };
  });
  const returning = (which) =>
    parts.flatMap((part) => (part[which] === '0.00' ? [] : { lineId: part.sold.id, qty: part[which] }));
  const afterFirst = { ...invoice, lines: parts.map(({ sold, first }) => ({ ...sold, taken: first })) };
  return [
    debitNoteOf(invoice, { ...note, method, lines: charges }, context, randomUUID),
    creditNoteOf(invoice, { ...note, lines: returning('first') }, context, randomUUID),
    creditNoteOf(afterFirst, { ...note, lines: returning('rest') }, context, randomUUID),
  ].filter((made) => made.lines.length > 0);
}

/** The simulator's own key signs in place of ours, since this is about what the documents say. */
async function startIssuing() {
  const dgii = await connect();
  let last = 0;
  return async (body) => {
    const encf = formatEncf(body.ecfType, ++last);
    const numbering = { encf, sequenceExpiresOn: '2028-12-31', signedAt: new Date(body.issuedAt) };
    const { xml, securityCode } = await signInvoice(body, numbering, keylessSigner);
    const isSummary = goesAsSummary(body.ecfType, toCents(body.total));
    const sent = isSummary ? await signSummary(body, { encf, securityCode }, keylessSigner) : xml;
    if (hasSchemas) validate(xml, `ecf-${body.ecfType.slice(1)}`);
    if (hasSchemas && isSummary) validate(sent, 'rfce-32');
    const { estado, mensajes } = await dgii.issue(sent.replace(/<Signature.*<\/Signature>/s, ''));
    const remarks = (mensajes ?? []).flatMap(({ valor }) => valor || []);
    expect({ estado, remarks }, sent).toEqual({ estado: 'Aceptado', remarks: [] });
    return { ...body, encf };
  };
}

const samplesFor = (ecfType) =>
  fc.sample(choices, { seed: Number(ecfType.slice(1)), numRuns: RUNS_OF_EACH_TYPE, unbiased: true });

test.each(SALE_ECF_TYPES)('a random %s, its E33 and its E34 are valid and accepted with no remark', async (ecfType) => {
  const issue = await startIssuing();
  for (const chosen of samplesFor(ecfType)) {
    const invoice = await issue(invoiceOf(ecfType, chosen));
    for (const note of notesOn(invoice, chosen)) await issue(note);
  }
});

test.each(EXPENSE_ECF_TYPES)('a random %s is valid and accepted with no remark', async (ecfType) => {
  const issue = await startIssuing();
  for (const chosen of samplesFor(ecfType)) await issue(expenseOf(ecfType, chosen));
});
