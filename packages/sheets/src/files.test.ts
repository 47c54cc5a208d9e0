import { MAX_IMPORT_ROWS } from '@pos/core';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readSheets } from './files/read-file';
import { writeXlsx } from './files/write-xlsx';
import { plan, problemsOf, sample, valuesOf, withSheetXml, workbook } from './testing/files';

const faultOf = (file) => plan('customers', file).catch(({ problem }) => [problem.fault, problem.row]);

describe('the sample of products', async () => {
  const text = sample('productos.csv').toString();
  const expected = await valuesOf('products', text);

  test('is read whole', () => {
    expect(expected).toHaveLength(5);
    expect(expected[2]).toEqual({
      sku: 'TUB-12',
      name: 'Tubo PVC 1/2"',
      category: 'Plomería',
      price: '185.50',
      cost: '122.25',
      tax: '18',
      unit: 'unit',
      kind: 'goods',
      tracksStock: true,
      'stock:main': '1200',
      active: true,
    });
  });

  const semicolons = text.replace(/,(?! )/g, ';').replace(/(\d)\.(\d+)(?=;|\n)/g, '$1,$2');
  test.each([
    ['with a title and empty rows', `Ferretería Sol, SRL\nPrecios al 06/01/2027\n\n${text.replace(/\n/g, '\n,,\n')}`],
    ['with semicolons and decimal commas', `sep=;\r\n${semicolons.replace(/\n/g, '\r\n')}`],
    ['from Windows', Buffer.from(text, 'latin1')],
    ['as Unicode text', Buffer.from(`\ufeff${text.replace(/,(?! )/g, '\t')}`, 'utf16le')],
    ['in English', text.replace(/.*/, 'SKU,PRODUCT NAME,barcode,Category,Price (RD$),unit_cost,Tax %,UOM,QtyOnHand')],
    ['with a rule under it', `${text}------,------`],
    ['with its headings repeated', text.replace('CAF-01', `${text.split('\n')[0]}\nCAF-01`)],
    ['as a workbook with numbers for codes', sample('productos.xlsx')],
  ])('gives the same %s', async (_, file) => {
    expect(await valuesOf('products', file)).toEqual(expected);
  });
});

describe('a workbook', () => {
  const people = [['Nombre', 'Saldo'], [], ['Ana', 5]];

  test('is read from the sheet that holds the list', async () => {
    const file = await workbook({ Notas: [['Revisar']], Suplidores: people, Clientes: people });
    expect((await plan('customers', file)).report).toMatchObject({ sheet: 'Clientes', created: 1, blocked: false });
  });

  test('with two likely sheets needs a choice', async () => {
    const file = await workbook({ Enero: people, Febrero: people });
    expect(await problemsOf('customers', file)).toEqual(['1 sheet_ambiguous']);
    expect((await plan('customers', file, { sheet: 'Febrero' })).report).toMatchObject({
      sheet: 'Febrero',
      created: 1,
    });
  });

  test.each(['<c r="B3" t="e"><f>1/0</f><v>#DIV/0!</v></c>', '<c r="B3"><f>2+3</f><v></v></c>'])(
    'reports a formula without a result: %s',
    async (cell) => {
      const file = withSheetXml(await workbook({ Hoja1: people }), (xml) => xml.replace(/<c r="B3".*?<\/c>/, cell));
      expect(await problemsOf('customers', file)).toEqual(['B3 formula_error']);
    },
  );

  test.each([
    ['<row r="9999999"><c r="A9999999"><v>1</v></c></row>', 'too_many_rows'],
    ['<row r="9"><c r="XFD9"><v>1</v></c></row>', 'too_big'],
    ['<row r="900000"><c r="CZ900000"><v>1</v></c></row>', 'too_big'],
  ])('with a stray cell far away is refused: %s', async (row, fault) => {
    const file = withSheetXml(await workbook({ Hoja1: people }), (xml) => xml.replace('</sheetData>', `${row}$&`));
    expect(await faultOf(file)).toEqual([fault, null]);
  });

  test('that declares more than the limit once unzipped is refused', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }));
    file.writeUInt32LE(300 * 1024 * 1024, file.indexOf('PK\x01\x02') + 24);
    expect(await faultOf(file)).toEqual(['too_big', null]);
  });
});

test.each([
  ['nothing', '', ['empty', null]],
  ['only headings', 'Nombre,Saldo\n', ['empty', null]],
  ['no headings', 'Ana,100\nLuis,200', ['no_header', null]],
  ['an open quotation mark', 'Nombre,Saldo\nAna,1\n"Luis,2\nEva,3', ['bad_quotes', 3]],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), ['old_excel', null]],
  ['half a workbook', sample('productos.xlsx').subarray(0, 900), ['unreadable', null]],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), ['unreadable', null]],
  ['one row too many', `Nombre\n${'Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`, ['too_many_rows', null]],
])('a file with %s is refused', async (_, file, fault) => {
  expect(await faultOf(file)).toEqual(fault);
});

test('Spanish names keep their letters in every encoding', async () => {
  const word = fc.constantFrom(...'José Peña Núñez Güira MARÍA PÉREZ Ángel CAÑO ½ Nº 90° Ana Luis'.split(' '));
  const names = fc.uniqueArray(
    fc.tuple(word, word).map((words) => words.join(' ')),
    { minLength: 1, maxLength: 40 },
  );
  const keepsLetters = async (given, encoding) => {
    const file = Buffer.from(['Nombre', ...given].join('\r\n'), encoding);
    expect((await valuesOf('customers', file)).map(({ name }) => name)).toEqual(given);
  };
  await fc.assert(fc.asyncProperty(names, fc.constantFrom('utf8', 'latin1'), keepsLetters), { seed: 1, numRuns: 300 });
});

test('text stays text in an export', async () => {
  const tricky = ['=1+1', '+809', '@a', '007', '1E+12', '12/05', 'a_x0041_b', '<b> & "c"', 'ñ😀'];
  const texts = [...tricky, ...fc.sample(fc.string({ minLength: 1 }), { seed: 1, numRuns: 200 })]
    .map((text) => text.trim())
    .filter(Boolean);
  const columns = [{ heading: 'Texto', type: 'text' }];
  const [sheet] = await readSheets(await writeXlsx({ name: 'Hoja', columns, pages: [texts.map((text) => [text])] }));
  expect(sheet.rows.slice(1).map(({ cells }) => cells[0])).toEqual(texts);
});
