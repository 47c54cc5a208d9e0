import { describeImportProblem } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { plan, problemsOf, SHOP, valuesOf } from './testing/files';

const product = (id, name, rest = {}) => ({ id, name, price: '10.00', tax: '18', tracksStock: false, ...rest });
const records = [
  product('a', 'Martillo', { sku: '0071', barcode: '7461234500018', tracksStock: true, 'stock:main': '-2' }),
  product('b', 'Clavo', { sku: 'CL-1' }),
  product('c', 'Clavo', { sku: 'CL-2' }),
  product('d', 'Pala'),
];
const changesOf = async (file) => (await plan('products', file, { records })).changes;

describe('columns', () => {
  test('the closer heading wins, and equal ones need a choice', async () => {
    const file = 'Descripción,Nombre,Precio,Precio de venta,ITBIS\nDe acero,Pala,10,12,18';
    expect(await problemsOf('products', file)).toEqual(['C1 column_ambiguous', 'D1 column_ambiguous']);
    expect(await valuesOf('products', file, { columns: ',name,,price,tax' })).toMatchObject([
      { name: 'Pala', price: '12.00' },
    ]);
  });

  test('unknown headings can be matched by hand', async () => {
    const file = 'Quién,Cuánto\nAna,5';
    expect((await plan('customers', file)).report).toMatchObject({ blocked: true, problemCodes: ['column_missing'] });
    expect(await valuesOf('customers', file, { columns: 'name,openingBalance' })).toMatchObject([{ name: 'Ana' }]);
    await expect(plan('customers', file, { columns: 'name,name' })).rejects.toThrow('columns');
    await expect(plan('customers', file, { columns: 'name,price' })).rejects.toThrow('columns');
  });

  test('a price with ITBIS is not taken for one without', async () => {
    const file = 'Nombre,Precio con ITBIS,ITBIS\nPala,118,18\nPico,236,18';
    expect(await problemsOf('products', file)).toEqual(['2 column_missing']);
    expect(await problemsOf('products', file, { shop: { ...SHOP, pricesIncludeTax: true } })).toEqual([]);
  });

  test('a new product gets a tax only from its row or from the person', async () => {
    expect(await problemsOf('products', 'Nombre,Precio,ITBIS\nPala,10,')).toEqual(['C2 required']);
    expect(await valuesOf('products', 'Nombre,Precio\nPala,10', { tax: '16' })).toMatchObject([{ tax: '16' }]);
  });

  test('stock goes to the warehouse that its heading or its row names', async () => {
    expect(await changesOf('Nombre,Existencia,Existencia en Santiago\nPala,3,4')).toEqual([
      { id: 'd', values: { 'stock:main': '3', 'stock:north': '4', tracksStock: true } },
    ]);
    expect(await changesOf('Nombre,Existencia,Almacén\nMartillo,3,santiago')).toEqual([
      { id: 'a', values: { 'stock:north': '3' } },
    ]);
  });

  test('a name and a tax id may each be spread over two', async () => {
    expect(await valuesOf('customers', 'Nombre,Apellido,RNC,Cédula\nAna,Reyes,,001-1234567-3')).toEqual([
      { name: 'Ana Reyes', taxId: '00112345673', active: true },
    ]);
  });
});

describe('a row', () => {
  test('changes only what it says of the record with its code or its name', async () => {
    expect(await changesOf('Código,Nombre,Precio\ncl-2,,11\n,PALA,10\nCL-1,Clavo,10')).toEqual([
      { id: 'c', values: { sku: 'cl-2', price: '11.00' } },
      { id: 'd', values: { name: 'PALA' } },
    ]);
  });

  test('with another code is a new record, unless the code only lost its zeros', async () => {
    expect(await changesOf('Código,Nombre,Precio,ITBIS\n71,Martillo,10,18\nCL-3,Clavo,10,18')).toMatchObject([
      { id: null, values: { sku: 'CL-3' } },
    ]);
  });

  test.each([
    ['Nombre,Precio\nClavo,5', 'A2 name_ambiguous'],
    ['Código,Barras\nCL-1,7461234500018', 'B2 code_taken'],
    ['Código,Barras\n0071,\n,7461234500018', 'B3 repeated'],
    ['Nombre,Precio,ITBIS\nPico,5,18\npico,6,18', 'A3 repeated'],
    ['Nombre,Precio\nPala,1,250.00', 'C2 extra_cells'],
    ['Nombre,Precio\nPala,5\nTOTAL:,5', 'A3 totals_row'],
    ['Nombre,Existencia\nMartillo,-2\nPala,-1', 'B3 too_small'],
    ['Nombre,Existencia,Bien o servicio\nPala,4,Servicio', 'B2 stock_not_tracked'],
    [`Código,Nombre\nCL-1,${'x'.repeat(81)}`, 'B2 too_long'],
  ])('is named with its column: %j', async (file, problem) => {
    expect(await problemsOf('products', file, { records })).toEqual([problem]);
  });
});

test('the report counts the rows, and numbers them as the spreadsheet does', async () => {
  const file = 'Lista\n\nNombre,Precio,ITBIS\nPala,12,\n\nPico,caro,18\nMartillo,10,\nCubo,5,18';
  const { report } = await plan('products', file, { records });
  expect(report).toMatchObject({ headerRow: 3, created: 1, updated: 1, unchanged: 1, skipped: 1, blocked: false });
  expect(report.changes[0]).toEqual({
    row: 4,
    action: 'update',
    name: 'Pala',
    fields: [{ field: 'price', from: '10.00', to: '12.00' }],
  });
  expect(report.problems.map(describeImportProblem)).toEqual([
    'Row 6, column B (Precio): "caro" is not a number of pesos or units',
  ]);
});
