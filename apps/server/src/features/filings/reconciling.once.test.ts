import { randomUUID } from 'node:crypto';
import { addDays, commands, fromCents, queries, sumOf, toCents } from '@pos/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { textsOf } from '../../../../../packages/dgii/src/testing/xml';
import { freeTextSale, startTestServer } from '../../testing';
import { bookkeeperOf, item } from '../../testing/filings';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const MONTHS = ['2026-10', '2026-11', '2026-12'];
const line = fc.record({
  qty: fc.integer({ min: 100, max: 900 }).map(fromCents),
  unitPrice: fc.integer({ min: 100, max: 99_999 }).map(fromCents),
  tax: fc.constantFrom('18', '18', '16', 'exempt'),
});
const sale = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 3 }),
  pricesIncludeTax: fc.boolean(),
  legalTip: fc.boolean(),
  ecfType: fc.constantFrom('E31', 'E32', 'E32'),
  method: fc.constantFrom('card', 'transfer', 'credit'),
  fate: fc.constantFrom('stays', 'rejected', 'reissued', 'returned', 'returnedLate', 'debited', 'upgraded'),
  day: fc.integer({ min: 0, max: 45 }),
  wait: fc.integer({ min: 0, max: 30 }),
});
/** Whatever else a run draws, it has these, and its first sale is made before the authorisation on day 6. */
const ALWAYS = [
  { day: 0, fate: 'returnedLate' },
  { day: 12, fate: 'rejected' },
  { day: 8, fate: 'returnedLate' },
];
const trade = fc
  .array(sale, { minLength: 10, maxLength: 14 })
  .map((sales) => sales.map((drawn, index) => ({ ...drawn, ...ALWAYS[index] })));

async function liveThrough(sales) {
  const shop = await bookkeeperOf(server, '2026-10-01', { legalTip: true });
  const customer = await shop.addCustomer({ taxId: '101000007' });
  const ids = [];
  const events = [{ day: 6, run: () => shop.authorize(['E31', 'E32', 'E33', 'E34']) }];
  for (const { fate, day, wait, method, lines, ...terms } of sales) {
    let invoice = null;
    const input = freeTextSale({
      ...terms,
      customerId: customer.id,
      lines: lines.map((drawn) => ({ ...item(), ...drawn })),
    });
    async function issue() {
      // The refusal of a payment of one cent says what the total is.
      const { missing } = await shop.admin.refusal(commands.issueInvoice, {
        ...input,
        payments: [{ method, amount: '0.01' }],
      });
      invoice = await shop.sell({ ...input, payments: [{ method, amount: fromCents(toCents(missing) + 1) }] });
      ids.push(invoice.id);
    }
    const note = async (made) => ids.push((await made).id);
    const debit = () => ({
      id: randomUUID(),
      invoiceId: invoice.id,
      reason: 'Flete',
      lines: [{ description: 'Flete', amount: '33.33', tax: '16' }],
    });
    const sequel = {
      reissued: () =>
        invoice.encf && shop.accountant.call(commands.reissueDocument, { id: invoice.id, encf: invoice.encf }),
      returned: () => note(shop.takeBack(invoice, '0.5')),
      returnedLate: () => note(shop.takeBack(invoice)),
      debited: () => note(shop.accountant.call(commands.issueDebitNote, debit())),
      upgraded: () => invoice.encf?.startsWith('E32') && shop.upgrade(invoice),
    }[fate];
    events.push({ day, run: fate === 'rejected' || fate === 'reissued' ? () => shop.rejected(issue) : issue });
    if (sequel) events.push({ day: day + (fate === 'returnedLate' ? 31 + (wait % 10) : wait), run: sequel });
  }
  for (const [turn, { day, run }] of events.sort((a, b) => a.day - b.day).entries()) {
    await shop.on(addDays('2026-10-01', day), `10:${String(turn).padStart(2, '0')}`);
    await run();
  }
  await shop.deliver();
  return { shop, documents: await Promise.all(ids.map((id) => shop.accountant.call(queries.getDocument, { id }))) };
}

const NOTHING = [0, 0, 0];
const add = (rows) => NOTHING.map((_, column) => sumOf(rows, (row) => row[column]));
const centsOf = (isCredit, ...amounts) => amounts.map((amount) => (isCredit ? -1 : 1) * toCents(amount || '0'));
const ofReport = ({ subtotal, taxTotal, tip }) => centsOf(false, subtotal, taxTotal, tip);

function ofXml(xml) {
  const read = (name) => toCents(textsOf(xml, name)[0] ?? '0');
  const [tax, tip] = [read('TotalITBIS'), read('MontoImpuestoAdicional')];
  const base = read('MontoGravadoTotal') + read('MontoExento');
  expect(base + tax + tip).toBe(read('MontoTotal'));
  return [base, tax, tip].map((cents) => (textsOf(xml, 'TipoeCF')[0] === '34' ? -cents : cents));
}

test('the sales reports, the 607, the ITBIS summary and the signed XML agree to the cent', async () => {
  const property = fc.asyncProperty(trade, async (sales) => {
    const { shop, documents } = await liveThrough(sales);
    const ask = shop.accountant.call;
    const seen = { nonFiscal: 0, rejected: 0, lateCreditNotes: 0 };
    for (const month of MONTHS) {
      const signed = { valid: [], rejected: [], nonFiscal: [] };
      for (const document of documents.filter(({ issuedAt }) => issuedAt.startsWith(month))) {
        const { id, encf, type, subtotal, taxTotal, tip } = document;
        if (!encf) signed.nonFiscal.push(centsOf(type === 'credit_note', subtotal, taxTotal, tip));
        else {
          const xml = String(await ask(queries.getDocumentXml, { id }));
          signed[document.fiscalStatus === 'accepted' ? 'valid' : 'rejected'].push(ofXml(xml));
        }
      }
      const everything = add(Object.values(signed).flat());

      expect(add((await ask(queries.getSalesReport, { month })).days.map(ofReport))).toEqual(everything);
      for (const by of ['product', 'customer', 'seller']) {
        expect(add((await ask(queries.getSalesBreakdown, { month, by })).rows.map(ofReport))).toEqual(everything);
      }

      const linesOf = async (consumers) =>
        (await shop.lines(607, month, { consumers })).map((text) => {
          const fields = text.split('|');
          return centsOf(fields[2].startsWith('E34'), fields[7], fields[8], fields[15]);
        });
      const lines = await linesOf('lines');
      expect(lines).toHaveLength(signed.valid.length);
      expect(add(lines)).toEqual(add(signed.valid));

      const { figures, charged, form } = await shop.itbis(month);
      const ofFigure = (name) => centsOf(false, figures[name].amount, figures[name].tax);
      const summary = [...ofFigure('smallConsumer'), toCents(figures.smallConsumerTip.amount)];
      expect(add([...(await linesOf('summary')), summary])).toEqual(add(lines));
      const fiscal = ['invoiced18', 'invoiced16', 'invoicedExempt', 'debitNotes', 'creditNotes', 'lateCreditNotes'];
      expect(add(fiscal.map(ofFigure)).slice(0, 2)).toEqual(add(lines).slice(0, 2));
      expect(ofFigure('rejected')).toEqual(add(signed.rejected).slice(0, 2));
      expect(ofFigure('nonFiscal')).toEqual(add(signed.nonFiscal).slice(0, 2));
      expect(toCents(charged)).toBe(everything[1]);

      const boxesOf =
        (part) =>
        (...numbers) =>
          sumOf(
            numbers,
            (number) => Math.sign(number) * toCents(part.find(({ box }) => box === Math.abs(number)).amount),
          );
      const [annex, it1] = [boxesOf(form.annexA), boxesOf(form.it1)];
      expect(annex(1, 2, 3, -4, 5, 6, 7, 8, 9, -10)).toBe(it1(1));
      expect(annex(11, -43)).toBe(everything[0]);
      expect(annex(12, 13, 14, 15, 16, 17, 18)).toBe(annex(19));
      expect([it1(2, 3, 4, 5), it1(1, -9), it1(11, 12)]).toEqual([it1(9), it1(10), it1(10)]);
      for (const name of Object.keys(seen)) seen[name] += figures[name].count;
    }
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  });
  await fc.assert(property, { seed: 607, numRuns: Number(process.env.RECONCILING_RUNS ?? 2), endOnFailure: true });
}, 600_000);
