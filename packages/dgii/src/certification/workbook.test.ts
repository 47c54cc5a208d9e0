import { ECF_TYPES } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { lacks } from '../../../../testing/prerequisites';
import { ECF_RULES } from '../format/ecf';
import { keylessSigner } from '../testing/signers';
import { invoiceRow, sheetOf, TEST_RNC } from '../testing/workbooks';
import { textsOf, validate } from '../testing/xml';
import { encfOf, readTestWorkbook, signTestCase } from './index';

const read = (sheets, kind = 'data') =>
  readTestWorkbook(
    Object.entries(sheets).map(([name, rows]) => sheetOf(name, rows)),
    { kind, rnc: TEST_RNC },
  );
const problemsOf = (...rows) =>
  read({ ECF: rows }).problems.map(({ row, heading, code }) => `${row} ${heading} ${code}`);
const sign = (some) => signTestCase(some, keylessSigner, new Date('2027-01-06T19:00:00Z'));
const small = (changes = {}) => invoiceRow('E320000000011', { FechaVencimientoSecuencia: '#e', ...changes });
const summary = (changes = {}) => {
  const { Version, TipoeCF, ENCF, TipoIngresos, TipoPago, RNCEmisor, RazonSocialEmisor, FechaEmision, MontoTotal } =
    small();
  return {
    Version,
    TipoeCF,
    ENCF,
    TipoIngresos,
    TipoPago,
    RNCEmisor,
    RazonSocialEmisor,
    FechaEmision,
    MontoTotal,
    CodigoSeguridadeCF: '#e',
    ...changes,
  };
};

test('values are copied as given, and never recomputed', async () => {
  const row = invoiceRow('E310000000001', {
    'NombreItem[1]': 'Muñoz & Hijos ',
    'PrecioUnitarioItem[1]': '35.0000',
    MontoTotal: '7.5',
  });
  const { xml } = await sign(read({ ECF: [row] }).cases[0]);
  expect(['NombreItem', 'PrecioUnitarioItem', 'MontoTotal'].flatMap((name) => textsOf(xml, name))).toEqual([
    'Muñoz & Hijos ',
    '35.0000',
    '7.5',
  ]);
});

test('repeats follow their indexes, whatever the order of the columns and the gaps', async () => {
  const row = invoiceRow('E310000000001', {
    'telefonoemisor [3]': '809-555-0103',
    'TelefonoEmisor[2]': '#e',
    'TelefonoEmisor[1]': '809-555-0101',
  });
  expect(textsOf((await sign(read({ ECF: [row] }).cases[0])).xml, 'TelefonoEmisor')).toEqual([
    '809-555-0101',
    '809-555-0103',
  ]);
});

test.each([
  [{ Color: 'rojo', Sabor: '#e' }, 'Color unknown_column'],
  [{ 'MontoTotal[2]': '1' }, 'MontoTotal[2] unknown_column'],
  [{ eNCF: 'E310000000002' }, 'eNCF repeated_column'],
  [{ MontoTotal: '1,180.00' }, 'MontoTotal bad_value'],
  [{ Municipio: '999999' }, 'Municipio bad_value'],
  [{ TipoeCF: '35' }, 'TipoeCF bad_value'],
  [{ FechaEmision: { text: '2020-01-04', stored: 'date' } }, 'FechaEmision date_cell'],
  [{ 'NombreItem[1]': '#e' }, 'NombreItem[1] missing'],
  [{ 'TipoCodigo[1][4]': 'EAN' }, 'CodigoItem[1][4] missing'],
  [{ IndicadorNotaCredito: '0' }, 'IndicadorNotaCredito not_in_type'],
  [Object.fromEntries([1, 2, 3].map((n) => [`TipoImpuesto[1][${n}]`, '001'])), 'TipoImpuesto[1][3] too_many'],
  [{ RNCEmisor: '101000007' }, 'RNCEmisor other_rnc'],
  [{ ENCF: 'E320000000001' }, 'ENCF number_of_other_type'],
  [{ ENCF: 'E310000000009' }, 'ENCF repeated_number'],
])('%j is named by its row and column, and nothing is kept', (changes, problem) => {
  const rows = [invoiceRow('E310000000009'), invoiceRow('E310000000001', changes)];
  expect(problemsOf(...rows)).toEqual([`3 ${problem}`]);
  expect(read({ ECF: rows })).toMatchObject({ cases: [], problems: [{ sheet: 'ECF' }] });
});

test("notes follow their originals, even one that goes as a summary, which carries its invoice's security code", async () => {
  const note = (encf, NCFModificado) =>
    invoiceRow(encf, { NCFModificado, FechaNCFModificado: '06-01-2027', CodigoModificacion: '3' });
  const { cases } = read({
    ECF: [
      note('E330000000001', 'E320000000011'),
      small({ ENCF: 'E320000000012' }),
      small(),
      invoiceRow('E450000000001'),
    ],
    RFCE: [summary({ RazonSocialEmisor: 'Otro nombre', CodigoSeguridadeCF: 'XXXXXX' })],
  });
  expect(cases.map(encfOf)).toEqual(['E450000000001', 'E320000000011', 'E330000000001', 'E320000000012']);
  const [given, derived] = [await sign(cases[1]), await sign(cases[3])];
  expect(textsOf(given.summaryXml, 'RazonSocialEmisor')).toEqual(['Otro nombre']);
  expect(textsOf(given.summaryXml, 'CodigoSeguridadeCF')).toEqual([
    textsOf(given.xml, 'SignatureValue')[0].slice(0, 6),
  ]);
  expect(textsOf(derived.summaryXml, 'MontoTotal')).toEqual(['118.00']);
});

test('a summary needs its invoice, with the same total', () => {
  const codesOf = (row) => read({ ECF: [small()], RFCE: [row] }).problems.map(({ sheet, code }) => `${sheet} ${code}`);
  expect(codesOf(summary({ ENCF: 'E320000000099' }))).toEqual(['RFCE no_invoice']);
  expect(codesOf(summary({ MontoTotal: '119.00' }))).toEqual(['RFCE other_total']);
});

test.each([
  ['41450', '41450.00'],
  [{ text: '1180.5', stored: 'number' }, '1180.50'],
])("an approval's total of %j has the two decimals that its schema demands", (MontoTotal, written) => {
  const row = {
    Version: '1.0',
    RNCEmisor: '101000007',
    eNCF: 'E310000000001',
    FechaEmision: '06-01-2027',
    MontoTotal,
    RNCComprador: TEST_RNC,
    Estado: { text: '1.0', stored: 'number' },
    FechaHoraAprobacionComercial: '06-01-2027 09:00:00',
  };
  expect(read({ Hoja1: [row] }, 'approvals').cases[0].fields).toMatchObject({ MontoTotal: written, Estado: '1' });
});

test('the wrong workbook is refused whole', () => {
  expect(() => read({ ECF: [small()] }, 'approvals')).toThrow(/other test set/);
  expect(() => read({ Hoja1: [{ Nombre: 'Cemento', Precio: '450' }] })).toThrow(/no rows/);
});

describe.skipIf(lacks('dgii-reference'))('every column that a type admits, twice where it repeats', () => {
  const CANDIDATES = [
    '1',
    '2',
    '01',
    '001',
    '1.0',
    '$',
    'D',
    'CT',
    'USD',
    'FOB',
    '010100',
    '06-01-2027',
    '809-555-0100',
    'a@b.do',
    '101000007',
    'E310000000001',
  ];

  function cellsOf({ name, form, repeats, children }, indexes = '', parent = '') {
    if (name === 'FechaHoraFirma') return [];
    const heading = parent === 'DescuentoORecargo' && name === 'NumeroLinea' ? 'NumeroLineaDoR' : name;
    return (repeats > 1 ? [`${indexes}[1]`, `${indexes}[2]`] : [indexes]).flatMap((own) =>
      form ? [[heading + own, CANDIDATES.find(form.accepts)]] : children.flatMap((child) => cellsOf(child, own, name)),
    );
  }

  test.each(ECF_TYPES)('reaches the XML of an %s, which fits its schema', async (type) => {
    const row = {
      ...Object.fromEntries(cellsOf(ECF_RULES[type])),
      TipoeCF: type.slice(1),
      eNCF: `${type}0000000001`,
      RNCEmisor: TEST_RNC,
    };
    // These two schemas have a misprint that no real name gets past.
    if (type === 'E33' || type === 'E34') delete row.ResponsablePago;
    const { cases, problems } = read({ ECF: [row] });
    expect(problems).toEqual([]);
    const { xml, summaryXml } = await sign(cases[0]);
    validate(xml, `ecf-${type.slice(1)}`);
    if (type === 'E32') validate(summaryXml, 'rfce-32');
    const written = Array.from(xml.split('<FechaHoraFirma>')[0].matchAll(/>([^<]+)</g), ([, text]) => text);
    expect(written).toEqual(Object.values(row));
  });
});
