import { barcodeKey, foldText, isStockField, type ShopTax, stockField } from '@pos/core';
import { readKind, readTax, readUnit, readYesOrNo } from '../cells/choices';
import { readBarcode, readCode } from '../cells/codes';
import { readAmount, readCost, readLevel, readQuantity } from '../cells/numbers';
import { readChoice, readText, wordKey } from '../cells/reading';
import type { Complain, FieldFormat, Format, SheetRecord, Values } from './format';
import { activeField, idField } from './shared-fields';

export interface Shop {
  pricesIncludeTax: boolean;
  /** The main one first. */
  warehouses: { id: string; name: string }[];
}

const STOCK_WORDS = ['existencia', 'existencias', 'stock', 'inventario', 'cantidad', 'cant', 'quantity', 'qty'];

const PLAIN_FIELDS: FieldFormat[] = [
  {
    field: 'name',
    headings: [
      'nombre, nombre producto, nombre articulo, name, product name, item name',
      'producto, articulo, product',
      'descripcion, descripcion producto, descripcion articulo, detalle, description, title',
      'item',
    ],
    read: readText(80),
  },
  {
    field: 'sku',
    headings: [
      'sku, codigo interno, codigo sku',
      'codigo, cod, codigo producto, codigo articulo, cod producto, code, item code, product code, item number',
      'referencia, ref, reference, clave',
    ],
    read: readCode,
  },
  {
    field: 'barcode',
    headings: ['codigo barras, codigo barra, cod barras, cod barra, barras, barcode, ean, ean13, upc, gtin, upc ean'],
    read: readBarcode,
  },
  {
    field: 'category',
    headings: ['categoria, category', 'familia, departamento, grupo, rubro, linea, department, group'],
    read: readText(60),
  },
  {
    field: 'cost',
    headings: [
      'costo, coste, costo unitario, precio costo, precio compra, cost, unit cost, cost price, purchase price',
      'costo promedio, ultimo costo, average cost',
    ],
    read: readCost,
    numeric: true,
  },
  {
    field: 'tax',
    headings: ['tasa itbis, tasa impuesto, tax rate', 'itbis, itebis, impuesto, impuestos, iva, tax, vat'],
    read: readTax,
  },
  {
    field: 'unit',
    headings: ['unidad, unidad medida, um, und, unit, unit measure, uom', 'medida'],
    read: readUnit,
  },
  { field: 'kind', headings: ['producto o servicio, bien o servicio, goods or service'], read: readKind },
  {
    field: 'stock',
    headings: [
      'existencia, existencias, existencia actual, existencia inicial, stock, stock actual, stock inicial, in stock',
      'inventario, inventario inicial, cantidad, cant, disponible, quantity, qty, on hand, quantity on hand, qty on hand',
    ],
    read: readLevel,
    numeric: true,
  },
  { field: 'tracksStock', headings: ['lleva inventario, inventariable, track stock, tracks stock'], read: readYesOrNo },
  {
    field: 'minStock',
    headings: [
      'minimo, existencia minima, stock minimo, punto reorden, minimum, minimum stock, min stock, reorder point',
    ],
    read: readQuantity,
    numeric: true,
  },
  activeField,
  idField,
];

/** A heading that says that prices are kept the other way is left for the person to decide. */
const priceField = ({ pricesIncludeTax }: Shop): FieldFormat => ({
  field: 'price',
  headings: [
    pricesIncludeTax
      ? 'precio con itbis, precio itbis incluido, price with tax, price including tax'
      : 'precio sin itbis, price without tax, price before tax',
    'precio, precio venta, precio unitario, p venta, pvp, price, sale price, sales price, selling price, unit price',
    'precio detalle, precio 1, venta, retail price',
  ],
  read: readAmount,
  numeric: true,
});

const shortName = (name: string): string => foldText(name).replace(/^(almacen|sucursal|tienda|deposito)( de)? /, '');

/** "Sucursal Santiago" is also "Santiago", unless another warehouse is too. */
function namesOf(name: string, { warehouses }: Shop): string[] {
  const isAlone = warehouses.filter((other) => shortName(other.name) === shortName(name)).length === 1;
  return [name, ...(isAlone ? [shortName(name)] : [])].map((spelling) => spelling.replace(/,/g, ' '));
}

function warehouseFields(shop: Shop): FieldFormat[] {
  const warehouses = shop.warehouses.map(({ id, name }) => ({ id, names: namesOf(name, shop) }));
  const byRow: FieldFormat = {
    field: 'warehouse',
    headings: ['almacen, sucursal, warehouse, branch'],
    read: readChoice(
      warehouses.map(({ id, names }) => [id, names.map(wordKey).join(' ')]),
      'warehouse_unknown',
    ),
  };
  const byColumn = warehouses.map(({ id, names }): FieldFormat => {
    const worded = names.flatMap((name) => STOCK_WORDS.map((word) => `${word} ${name}, ${name} ${word}`));
    return { field: stockField(id), headings: [worded.join(), names.join()], read: readLevel, numeric: true };
  });
  return [byRow, ...byColumn];
}

function completeProduct(values: Values, old: SheetRecord | undefined, complain: Complain): Values {
  const product: Values = { ...old, ...values };
  if (!product.price) complain('price', 'required');
  if (!product.tax) complain('tax', 'required');
  const counted = Object.keys(values).filter(isStockField);
  const stocked = counted.filter((name) => values[name] !== '0');
  const isGoods = product.kind !== 'service';
  if (!isGoods && values.tracksStock) complain('tracksStock', 'service_has_no_stock');
  const impliesTracking = old ? old.tracksStock === true || stocked.length > 0 : counted.length > 0;
  const tracksStock = isGoods && Boolean(values.tracksStock ?? impliesTracking);
  for (const name of stocked) {
    if (!tracksStock) complain(name, 'stock_not_tracked');
    // Sales made offline can leave a level below zero, and its export must import again.
    else if (String(values[name]).startsWith('-') && values[name] !== old?.[name]) complain(name, 'too_small');
  }
  const kept = Object.entries(values).filter(([name]) => tracksStock || !isStockField(name));
  return { ...Object.fromEntries(kept), tracksStock };
}

export function productFormat(shop: Shop, defaultTax: ShopTax | null): Format {
  const defaults: Values = { kind: 'goods', unit: 'unit', active: true, tax: defaultTax };
  return {
    sheetNames: 'productos articulos inventario catalogo products items inventory',
    fields: [...PLAIN_FIELDS, priceField(shop), ...warehouseFields(shop)],
    codes: [
      ['sku', foldText],
      ['barcode', barcodeKey],
    ],
    gather: ({ stock, warehouse = shop.warehouses[0]?.id, ...rest }) =>
      stock === undefined ? rest : { [stockField(String(warehouse))]: stock, ...rest },
    complete: (values, old, complain) => completeProduct(old ? values : { ...defaults, ...values }, old, complain),
  };
}
