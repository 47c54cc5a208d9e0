import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceCreditNote } from './credit-note';
import { fromCents, fromHundredths, sumOf, toCents, toHundredths } from './money';
import { legalTipOn, lineAmounts, lineGross } from './totals';

const sale = fc.record({
  parts: fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1, maxLength: 6 }),
  unitPrice: fc.integer({ min: 1, max: 99_999 }),
  discountPercent: fc.integer({ min: 0, max: 100 }),
  tax: fc.constantFrom('18', '16', 'exempt'),
  pricesIncludeTax: fc.boolean(),
  tipped: fc.boolean(),
  late: fc.boolean(),
});

test('notes for the parts of a line add up to its invoice, to the cent, and each line multiplies out', () => {
  const property = fc.property(sale, ({ parts, unitPrice, discountPercent, tax, pricesIncludeTax, tipped, late }) => {
    const qty = sumOf(parts, (part) => part);
    const discount = Math.floor((lineGross({ qty, unitPrice }) * discountPercent) / 100);
    const { subtotal, taxAmount, total } = lineAmounts({ qty, unitPrice, discount, tax }, pricesIncludeTax);
    const tip = tipped ? legalTipOn(subtotal) : 0;
    const cents = Object.entries({ unitPrice, discount, subtotal, taxAmount, total });
    const line = {
      id: 'a',
      qty: fromHundredths(qty),
      taken: '0',
      tax,
      ...Object.fromEntries(cents.map(([name, value]) => [name, fromCents(value)])),
    };
    const invoice = {
      issuedAt: '2027-01-01T16:00:00Z',
      pricesIncludeTax,
      lines: [line],
      tip: fromCents(tip),
      total: fromCents(total + tip),
      balance: '0',
    };
    const notes = parts.map((part) => {
      const note = priceCreditNote(
        invoice,
        [{ lineId: 'a', qty: fromHundredths(part) }],
        late ? '2027-02-01' : '2027-01-31',
      );
      line.taken = fromHundredths(toHundredths(line.taken) + part);
      const [printed] = note.lines;
      const value = lineGross({ qty: part, unitPrice: toCents(printed.unitPrice) }) - toCents(printed.discount);
      expect(Math.abs(value - (pricesIncludeTax ? note.total - note.tip : note.subtotal))).toBeLessThanOrEqual(1);
      expect(Math.min(note.subtotal, note.taxAmount, note.tip)).toBeGreaterThanOrEqual(0);
      return note;
    });
    expect(['subtotal', 'taxAmount', 'tip'].map((name) => sumOf(notes, (note) => note[name]))).toEqual([
      subtotal,
      late ? 0 : taxAmount,
      tip,
    ]);
  });
  fc.assert(property, { seed: 20_270_106, numRuns: 1000 });
});
