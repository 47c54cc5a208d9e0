import { type ImportField, type PartyKind, stockField, type Unit } from '@pos/core';
import type { SheetRecord } from '../formats/format';
import type { Shop } from '../formats/products';
import type { ListColumn, ListFormat, Words } from './list-format';
import { RECORD_ID, stockIn, TAX_ID, taxIdText, unitWords, yesOrNo } from './words';

// These lists import again, so each heading and word here is one that the import knows.

export type PartyRecord = SheetRecord & { balance: string };

type Column = ListColumn<SheetRecord>;

const plain = (heading: Words, field: ImportField, type: Column[1] = 'text'): Column => [
  heading,
  type,
  (record) => record[field] as string | null,
];

const NAME = plain(['Nombre', 'Name'], 'name');
const LAST_COLUMNS: Column[] = [
  [['Activo', 'Active'], 'text', ({ active }) => yesOrNo(active)],
  plain(RECORD_ID, 'id'),
];

export function productList({ pricesIncludeTax, warehouses }: Shop, withCosts: boolean): ListFormat<SheetRecord> {
  const price: Words = pricesIncludeTax
    ? ['Precio con ITBIS', 'Price with tax']
    : ['Precio sin ITBIS', 'Price before tax'];
  const stock = warehouses.map(
    ({ id, name }): Column => [
      stockIn(name),
      'quantity',
      (product) => (product.tracksStock ? String(product[stockField(id)] ?? 0) : null),
    ],
  );
  return {
    name: ['Productos', 'Products'],
    columns: [
      NAME,
      plain(['Código', 'SKU'], 'sku'),
      plain(['Código de barras', 'Barcode'], 'barcode'),
      plain(['Categoría', 'Category'], 'category'),
      plain(price, 'price', 'money'),
      ...(withCosts ? [plain(['Costo', 'Cost'], 'cost', 'cost')] : []),
      [['ITBIS', 'ITBIS'], 'text', ({ tax }) => (tax === 'exempt' ? ['Exento', 'Exempt'] : `${tax}%`)],
      [['Unidad', 'Unit'], 'text', ({ unit }) => unitWords(unit as Unit)],
      ...stock,
      plain(['Mínimo', 'Minimum stock'], 'minStock', 'quantity'),
      [['Lleva inventario', 'Track stock'], 'text', ({ tracksStock }) => yesOrNo(tracksStock)],
      [
        ['Producto o servicio', 'Goods or service'],
        'text',
        ({ kind }) => (kind === 'service' ? ['Servicio', 'Service'] : ['Producto', 'Goods']),
      ],
      ...LAST_COLUMNS,
    ],
  };
}

export function partyList(kind: PartyKind): ListFormat<PartyRecord> {
  const isCustomer = kind === 'customer';
  return {
    name: isCustomer ? ['Clientes', 'Customers'] : ['Suplidores', 'Suppliers'],
    columns: [
      NAME,
      [TAX_ID, 'text', ({ taxId }) => taxIdText(taxId as string | null)],
      plain(['Teléfono', 'Phone'], 'phone'),
      plain(['Correo', 'E-mail'], 'email'),
      ...(isCustomer ? [plain(['Límite de crédito', 'Credit limit'], 'creditLimit', 'money')] : []),
      plain(['Saldo inicial', 'Opening balance'], 'openingBalance', 'money'),
      [['Saldo actual', 'Current balance'], 'money', ({ balance }) => balance],
      ...LAST_COLUMNS,
    ],
  };
}
