import { describe, expect, test } from 'vitest';
import { codes, connect } from './testing/client';
import { creditNote, INVOICE, invoice, priced, SMALL_SALE, summary, taxed } from './testing/documents';
import { createSigner, sign } from './testing/signer';
import { MESSAGE_CODES as CODES } from './verdict';
import { ALGORITHMS } from './xml/signature';

const EXCLUSIVE_C14N = 'http://www.w3.org/2001/10/xml-exc-c14n#';
const named = (NombreItem) => invoice({ lines: [{ NombreItem }] });
const discount = (amount) => ({ SubDescuento: { TipoSubDescuento: '$', MontoSubDescuento: amount } });
const discounted = { PrecioUnitarioItem: '110.00', DescuentoMonto: '10.00' };
const withTip = (tip, total) =>
  invoice({
    lines: [{ TablaImpuestoAdicional: { ImpuestoAdicional: { TipoImpuesto: '001' } } }],
    totals: {
      ...taxed('100.00', '18.00', total),
      MontoImpuestoAdicional: tip,
      ImpuestosAdicionales: {
        ImpuestoAdicional: { TipoImpuesto: '001', TasaImpuestoAdicional: 10, OtrosImpuestosAdicionales: tip },
      },
    },
  });
const ticketDiscount = { TipoAjuste: 'D', MontoDescuentooRecargo: '10.00', IndicadorFacturacionDescuentooRecargo: 1 };

test.each([
  ['tax rounded line by line', invoice({ lines: Array(3).fill(priced('10.25')), totals: taxed(30.75, 5.55, 36.3) })],
  ['prices that include ITBIS', invoice({ idDoc: { IndicadorMontoGravado: 1 }, totals: taxed(84.75, 15.25, 100) })],
  ['a line one peso off', invoice({ lines: [{ PrecioUnitarioItem: '101.00' }] })],
  ['a discount with its table', invoice({ lines: [{ ...discounted, TablaSubDescuento: discount('10.00') }] })],
  [
    'a ticket discount',
    invoice({ totals: taxed(90, 16.2, 106.2), after: { DescuentosORecargos: { DescuentoORecargo: ticketDiscount } } }),
  ],
  ['the legal tip', withTip('10.00', '128.00')],
  ['credit with a due date', invoice({ idDoc: { TipoPago: 2, FechaLimitePago: '10-03-2027' } })],
  ['a summary a cent under the limit', summary({ totals: { MontoExento: 249999.99, MontoTotal: 249999.99 } })],
])('accepts %s', async (_, xml) => {
  expect(await (await connect()).issue(xml)).toMatchObject({ estado: 'Aceptado', mensajes: [] });
});

test('accepts an escaped trademark sign', async () => {
  const xml = sign(named('Stanley®')).replace('®', '&#174;');
  expect((await (await connect()).submit(xml)).estado).toBe('Aceptado');
});

test.each([
  ['a line more than a peso off', invoice({ lines: [{ PrecioUnitarioItem: '101.01' }] })],
  ['the wrong tax', invoice({ totals: taxed(100, 16, 116) })],
  ['tax added to prices that include it', invoice({ idDoc: { IndicadorMontoGravado: 1 } })],
  ['a tip charged on the tax', withTip('11.80', '129.80')],
  ['a summary without its tax', summary({ totals: taxed(100, 0, 100) })],
])('accepts with remarks %s', async (_, xml) => {
  const verdict = await (await connect()).issue(xml);
  expect(verdict).toMatchObject({ estado: 'Aceptado Condicional', codigo: 4 });
  expect(codes(verdict)).toContain(CODES.beyondTolerance);
});

test.each([
  ['a total one cent off', invoice({ totals: taxed(100, 18, 118.01) }), CODES.headerSum],
  ['a summary one cent off', summary({ totals: taxed(100, 18, 118.01) }), CODES.headerSum],
  ['a rate that no line uses', invoice({ totals: { ...taxed(100, 18, 118), ITBIS2: 16 } }), CODES.content],
  ['an E31 without its buyer', invoice({ buyer: { RNCComprador: undefined } }), CODES.content],
  ['two buyer ids', invoice({ buyer: { IdentificadorExtranjero: 'X1' } }), CODES.content],
  ['an E31 without expiry', invoice({ idDoc: { FechaVencimientoSecuencia: undefined } }), CODES.content],
  ['credit without a due date', invoice({ idDoc: { TipoPago: 2 } }), CODES.content],
  ['a due date already past', invoice({ idDoc: { TipoPago: 2, FechaLimitePago: '09-03-2027' } }), CODES.content],
  ['taxed lines of unstated mode', invoice({ idDoc: { IndicadorMontoGravado: undefined } }), CODES.content],
  ['deferred sending', invoice({ idDoc: { IndicadorEnvioDiferido: 1 } }), CODES.content],
  ['a signing time in the future', invoice({ after: { FechaHoraFirma: '10-03-2027 12:00:01' } }), CODES.content],
  ['a discount without its table', invoice({ lines: [discounted] }), 2020],
  ['a discount unlike its table', invoice({ lines: [{ ...discounted, TablaSubDescuento: discount('9.99') }] }), 2020],
  ['a surcharge without its table', invoice({ lines: [{ RecargoMonto: '0.50' }] }), 2030],
])('rejects %s and spends the number', async (_, xml, code) => {
  const dgii = await connect();
  const verdict = await dgii.issue(xml);
  expect([verdict.estado, verdict.secuenciaUtilizada, codes(verdict)]).toEqual(['Rechazado', true, [code]]);
  expect(codes(await dgii.issue(xml))).toEqual([1209]);
});

test.each([
  ['no signature', invoice(), CODES.signature],
  ['a changed amount', sign(invoice()).replace('118.00', '119.00'), CODES.signature],
  ['a changed signature', sign(invoice()).replace(/<SignatureValue>.{8}/, '<SignatureValue>AAAAAAAA'), CODES.signature],
  ['SHA-1', sign(invoice(), { DigestMethod: 'http://www.w3.org/2000/09/xmldsig#sha1' }), CODES.signature],
  ['exclusive canonicalisation', sign(invoice(), { CanonicalizationMethod: EXCLUSIVE_C14N }), CODES.signature],
  ['two transforms', sign(invoice(), { Transform: [ALGORITHMS.Transform, EXCLUSIVE_C14N] }), CODES.signature],
  ['signed indentation', sign(invoice().replaceAll('><', '>\n<')), CODES.signature],
  ['an expired certificate', createSigner({ notAfter: new Date('2027-03-09') })(invoice()), CODES.signature],
  ['a certificate not yet valid', createSigner({ notBefore: new Date('2027-03-11') })(invoice()), CODES.signature],
  ['an empty element', sign(named('')), CODES.structure],
  ['a DTD', `<!DOCTYPE ECF>${sign(invoice())}`, CODES.structure],
  ['a bare ampersand', sign(invoice()).replace('&amp;', '&'), CODES.structure],
  ['a bare trademark sign', sign(named('Stanley®')), CODES.structure],
  ['a name over 80 letters', sign(named('a'.repeat(81))), CODES.structure],
  ['a quantity with three decimals', sign(invoice({ lines: [{ CantidadItem: '0.125' }] })), CODES.structure],
  ['a thousands separator', sign(invoice({ lines: [priced('1,000.00')] })), CODES.structure],
  ['a day that does not exist', sign(invoice({ day: '30-02-2027' })), CODES.structure],
  ['an expired number', sign(invoice({ idDoc: { FechaVencimientoSecuencia: '09-03-2027' } })), CODES.numberExpired],
])('rejects %s and leaves the number free', async (_, xml, code) => {
  const dgii = await connect();
  const verdict = await dgii.submit(xml);
  expect([verdict.estado, verdict.secuenciaUtilizada, codes(verdict)]).toEqual(['Rechazado', false, [code]]);
  expect((await dgii.issue(invoice())).estado).toBe('Aceptado');
});

test.each([
  ['an amount with one decimal', summary({ totals: taxed(10, 1.8, 11.8) }), CODES.structure],
  ['a sale of 250,000', summary({ totals: { MontoExento: 250000, MontoTotal: 250000 } }), CODES.wrongService],
  ['an E31', summary({ encf: INVOICE }), CODES.wrongService],
])('a summary cannot carry %s', async (_, xml, code) => {
  expect(codes(await (await connect()).issue(xml))).toEqual([code]);
});

test('of two copies sent at once, one is accepted and the other is refused as used', async () => {
  const dgii = await connect();
  const verdicts = await Promise.all([dgii.issue(invoice()), dgii.issue(invoice())]);
  expect(verdicts.map(codes).sort()).toEqual([[], [1209]]);
});

test('the sandbox grants numbers up to ten million', async () => {
  const dgii = await connect({ environment: 'testecf' });
  expect(codes(await dgii.issue(invoice({ encf: 'E310010000000' })))).toEqual([]);
  expect(codes(await dgii.issue(invoice({ encf: 'E310010000001' })))).toEqual([CODES.numberNotAuthorised]);
});

describe('credit notes', () => {
  async function verdictsOn(...documents) {
    const dgii = await connect();
    const verdicts = [];
    for (const xml of documents) verdicts.push(codes(await dgii.issue(xml)));
    return verdicts;
  }

  test('may together reach the total of the invoice, and not a cent more', async () => {
    const cent = creditNote({ sequence: 3, lines: [priced('0.01')], totals: taxed(0.01, 0, 0.01) });
    expect(await verdictsOn(invoice(), creditNote(), creditNote({ sequence: 2 }), cent)).toEqual([[], [], [], [615]]);
  });

  test('need an original that was accepted', async () => {
    const wrong = invoice({ totals: taxed(100, 18, 119) });
    const verdicts = await verdictsOn(creditNote(), wrong, creditNote({ sequence: 2 }));
    expect(verdicts).toEqual([[614], [CODES.headerSum], [614]]);
  });

  test('name the buyer of the original', async () => {
    expect(await verdictsOn(invoice(), creditNote({ buyer: { RNCComprador: '130000002' } }))).toEqual([[], [615]]);
  });

  test('need no buyer against a small consumer sale, and no record of a paper receipt', async () => {
    const anonymous = creditNote({ reference: { NCFModificado: SMALL_SALE }, buyer: { RNCComprador: undefined } });
    const onPaper = creditNote({ sequence: 2, reference: { NCFModificado: 'B0100000001' } });
    expect(await verdictsOn(summary(), anonymous, onPaper)).toEqual([[], [], []]);
  });

  const exempt = { lines: [{ IndicadorFacturacion: 4 }], totals: { MontoExento: 100, MontoTotal: 100 } };
  test.each([
    ['08-02-2027', 0, {}, []],
    ['08-02-2027', 1, {}, [156]],
    ['07-02-2027', 0, exempt, [156]],
    ['07-02-2027', 1, exempt, []],
    ['07-02-2027', 1, {}, [CODES.content]],
  ])('give ITBIS back for 30 days only (sold %s, indicator %i)', async (day, indicator, content, expected) => {
    const idDoc = { IndicadorNotaCredito: indicator };
    const note = creditNote({ reference: { FechaNCFModificado: day }, idDoc, ...content });
    expect(await verdictsOn(invoice({ day }), note)).toEqual([[], expected]);
  });

  test('cannot replace an e-CF', async () => {
    expect(await verdictsOn(invoice(), creditNote({ reference: { CodigoModificacion: 4 } }))).toEqual([[], [613]]);
  });

  test('against an invoice from before a restart pass when the simulator is told to trust them', async () => {
    const dgii = await connect({ trustUnknownOriginals: true });
    expect((await dgii.issue(creditNote())).estado).toBe('Aceptado');
  });
});
