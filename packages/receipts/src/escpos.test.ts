import { expect, test } from 'vitest';
import { encodeReceipt } from './escpos';
import { toPrintableHtml } from './html';
import { layOutDocument } from './layout';
import { invoice } from './testing/samples';

const NAME = 'Muñoz & Hijos "El Rey" <SRL>';
const [KICK, CUT] = ['\x1bp\x00', '\x1dV'];
const cash = {
  payments: [{ method: 'cash', amount: '1062.00', tendered: '1062.00', change: '0.00', reference: null }],
};
const encoded = (changes, paper = '80mm', options = { drawer: true }) =>
  Buffer.from(encodeReceipt(invoice(changes), paper, options)).toString('latin1');

test('a printer gets the name intact in its code page, the QR, the drawer kick and one cut', () => {
  const bytes = encoded({ ...cash, buyer: { taxId: '101000007', name: NAME } });
  expect(bytes).toContain(NAME.replace('ñ', '\xa4'));
  expect(bytes).toContain(invoice().qrUrl);
  expect([bytes.split(KICK).length, bytes.split(CUT).length]).toEqual([2, 2]);
});

test('a copy says so and leaves the drawer shut, as does a sale with no cash', () => {
  const copy = encoded(cash, '58mm', { copy: true });
  expect([copy.includes('COPIA'), copy.includes(KICK)]).toEqual([true, false]);
  expect(encoded({ payments: [{ ...cash.payments[0], method: 'card' }] })).not.toContain(KICK);
});

test('a provisional slip says where its e-CF will be, with a link or without', () => {
  const slip = { encf: null, fiscalStatus: 'queued' };
  expect(encoded(slip, '80mm', { link: 'https://tienda.example.com/r/1' })).toContain('https://tienda.example.com/r/1');
  expect(encoded(slip)).toContain('Pida su comprobante fiscal en el negocio');
});

test("people's text is never a printer command or markup", () => {
  const changes = { payments: [], buyer: { taxId: null, name: `${KICK}${CUT}<script>` } };
  const bytes = encoded(changes);
  expect([bytes.includes(KICK), bytes.split(CUT).length]).toEqual([false, 2]);
  expect(toPrintableHtml(layOutDocument(invoice(changes), '80mm'))).not.toContain('<script>');
});

test('the legal tip is printed and in the total; a provisional slip says where its e-CF will be', () => {
  const words = (document, options) =>
    layOutDocument(document, '80mm', options).flatMap(({ shapes }) => shapes.map(({ text = '' }) => text));
  const line = { ...invoice().lines[0], tax: '18', subtotal: '1000.00', taxAmount: '180.00', total: '1180.00' };
  const tipped = { ...invoice(), lines: [line], tip: '100.00', total: '1280.00' };
  expect(words(tipped)).toEqual(expect.arrayContaining(['Propina legal 10%', '100.00', 'RD$1,280.00']));
  const link = `https://tienda.example.com/r/${'a'.repeat(36)}/${'b'.repeat(36)}`;
  expect(words({ ...invoice(), fiscalStatus: 'queued', encf: null }, { link }).join('')).toContain(link);
});
