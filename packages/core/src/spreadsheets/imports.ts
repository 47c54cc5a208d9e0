import { z } from 'zod';
import * as field from '../api/fields';
import { SHOP_TAXES } from '../totals';

export const IMPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can hold. `stock` is that of the row's warehouse, or else of the main one. */
export const IMPORT_FIELDS = {
  products: [
    'name',
    'sku',
    'barcode',
    'category',
    'price',
    'cost',
    'tax',
    'unit',
    'kind',
    'stock',
    'warehouse',
    'tracksStock',
    'minStock',
    'active',
    'id',
  ],
  customers: ['name', 'surname', 'taxId', 'phone', 'email', 'creditLimit', 'openingBalance', 'active', 'id'],
  suppliers: ['name', 'surname', 'taxId', 'phone', 'email', 'openingBalance', 'active', 'id'],
} as const satisfies Record<ImportKind, readonly string[]>;

export type NamedField = (typeof IMPORT_FIELDS)[ImportKind][number];
export type StockField = `stock:${string}`;
export type ImportField = NamedField | StockField;

/** Several columns may hold one of these; a row uses the first that is filled. */
export const SHARED_FIELDS: readonly ImportField[] = ['taxId', 'phone'];

export const stockField = (warehouseId: string): StockField => `stock:${warehouseId}`;
export const isStockField = (name: string): name is StockField => name.startsWith('stock:');
export const warehouseOfField = (name: StockField): string => name.slice('stock:'.length);

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What can be wrong in a sheet, besides what is wrong in a form's field. */
export const sheetProblemMessages = {
  sheet_ambiguous: 'several sheets could hold this list; choose one with sheet=',
  column_ambiguous: 'another column could hold the same; choose with columns=',
  column_missing: 'no column holds it; add one, or choose it with columns=',
  extra_cells: 'lies beyond the last heading; a separator inside a value needs quotation marks',
  totals_row: 'looks like a row of totals',
  formula_error: 'is a formula that failed or was never calculated',
  became_date: 'was turned into a date by the spreadsheet',
  digits_lost: 'was shortened by the spreadsheet; format the column as text and type it again',
  not_a_number: 'is not a number of pesos or units',
  number_ambiguous: 'could have thousands or decimals; say which mark is decimal with decimal=point or decimal=comma',
  too_many_decimals: 'has too many decimals; correct it, or use round=true',
  tax_unknown: 'must be 18%, 16% or Exento',
  unit_unknown: 'is not a known unit',
  kind_unknown: 'must be Producto or Servicio',
  not_yes_or_no: 'must be Sí or No',
  warehouse_unknown: 'is not a warehouse of this business',
  stock_not_tracked: 'is stock of a service, or of a product whose stock is not kept',
  tax_id_ambiguous: 'could be an RNC, or a cédula that lost its zeros; write it with its dashes',
  balance_ambiguous: 'could include what was traded since the opening balance; to replace that, head it Saldo inicial',
  repeated: 'is also in another row',
  code_taken: 'belongs to another record than the rest of the row',
  name_ambiguous: 'is the name of several records; add a code to tell which',
} as const;
export type SheetProblemCode = keyof typeof sheetProblemMessages;

const flag = z.stringbool().default(false);

export const importOptions = z.strictObject({
  /** Report only. */
  preview: flag,
  /** Save the rows that are right, and leave out those with problems. */
  skip: flag,
  /** Round numbers that have too many decimals. */
  round: flag,
  decimal: field.optional(z.enum(DECIMAL_MARKS)),
  /** For new products whose row gives none. */
  tax: field.optional(z.enum(SHOP_TAXES)),
  sheet: field.optional(z.string().max(100)),
  /** The field of each column from A on, between commas; none for a column to leave out. */
  columns: field.optional(z.string().max(5000)),
});
export type ImportOptions = z.output<typeof importOptions>;
