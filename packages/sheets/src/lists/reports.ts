import {
  type Breakdown,
  type BreakdownRow,
  type FiguresWithMargin,
  hasMargin,
  type MethodRow,
  marginPercent,
  type SalesTrend,
  type StockValueRow,
} from '@pos/core';
import type { ListColumn, ListFormat, Words } from './list-format';
import * as word from './words';

const RETURNED: Words = ['Devoluciones (ya restadas)', 'Returns (already deducted)'];
const PREVIOUS: Words = ['Total del período anterior', 'Total in the earlier period'];
const PRODUCT: Words = ['Producto', 'Product'];
const SKU: Words = ['Código', 'SKU'];
const UNIT: Words = ['Unidad', 'Unit'];

const FIGURES: ListColumn<FiguresWithMargin>[] = [
  [['Ventas', 'Sales'], 'quantity', ({ count }) => String(count)],
  [['Subtotal', 'Subtotal'], 'money', ({ subtotal }) => subtotal],
  [word.ITBIS, 'money', ({ taxTotal }) => taxTotal],
  [word.TIP, 'money', ({ tip }) => tip],
  [word.TOTAL, 'money', ({ total }) => total],
  [RETURNED, 'money', ({ returned }) => returned],
  [['Costo', 'Cost'], 'money', (it) => (hasMargin(it) ? it.cost : null)],
  [['Ganancia', 'Margin'], 'money', (it) => (hasMargin(it) ? it.margin : null)],
  [['Ganancia %', 'Margin %'], 'quantity', (it) => marginPercent(it)?.toString()],
  [['Vendido sin costo', 'Sold with no cost'], 'money', ({ uncosted }) => uncosted],
];

export const salesList: ListFormat<SalesTrend['days'][number]> = {
  name: ['Ventas', 'Sales'],
  columns: [[word.DAY, 'day', ({ day }) => day], ...FIGURES],
};

const breakdownList = (name: Words, leading: ListColumn<BreakdownRow>[]): ListFormat<BreakdownRow> => ({
  name,
  columns: [...leading, ...FIGURES, [PREVIOUS, 'money', ({ previousTotal }) => previousTotal]],
});

export const breakdownLists: Record<Breakdown, ListFormat<BreakdownRow>> = {
  product: breakdownList(
    ['Ventas por producto', 'Sales by product'],
    [
      [PRODUCT, 'text', ({ name }) => name ?? word.TIP],
      [SKU, 'text', ({ code }) => code],
      [['Cantidad', 'Quantity'], 'quantity', ({ qty }) => qty],
      [UNIT, 'text', ({ unit }) => unit && word.unitWords(unit)],
    ],
  ),
  customer: breakdownList(
    ['Ventas por cliente', 'Sales by customer'],
    [
      [['Cliente', 'Customer'], 'text', ({ name }) => name ?? ['Consumidor final', 'Walk-in customers']],
      [word.TAX_ID, 'text', ({ code }) => word.taxIdText(code)],
    ],
  ),
  seller: breakdownList(
    ['Ventas por vendedor', 'Sales by seller'],
    [[['Vendedor', 'Seller'], 'text', ({ name }) => name]],
  ),
};

const METHODS: Record<MethodRow['method'], Words> = {
  ...word.METHODS,
  credit: ['Crédito', 'Credit'],
  storeCredit: ['Saldo a favor', 'Store credit'],
};

export const methodList: ListFormat<MethodRow> = {
  name: ['Ventas por forma de pago', 'Sales by payment method'],
  columns: [
    [['Forma de pago', 'Payment method'], 'text', ({ method }) => METHODS[method]],
    [['Facturado', 'Charged'], 'money', ({ charged }) => charged],
    [['Devoluciones', 'Returns'], 'money', ({ returned }) => returned],
    [word.TOTAL, 'money', ({ total }) => total],
    [PREVIOUS, 'money', ({ previousTotal }) => previousTotal],
  ],
};

export const stockValueList: ListFormat<StockValueRow> = {
  name: ['Valor del inventario', 'Stock value'],
  columns: [
    [PRODUCT, 'text', ({ name }) => name],
    [SKU, 'text', ({ sku }) => sku],
    [['Categoría', 'Category'], 'text', ({ category }) => category],
    [['Existencia', 'Stock'], 'quantity', ({ qty }) => qty],
    [UNIT, 'text', ({ unit }) => word.unitWords(unit)],
    [['Costo', 'Cost'], 'cost', ({ unitCost }) => unitCost],
    [['Valor', 'Value'], 'money', ({ value }) => value],
  ],
};
