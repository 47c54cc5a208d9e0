import {
  type FieldErrorCode,
  formatMoney,
  formatTaxId,
  type ImportChange,
  type ImportField,
  type ImportProblem,
  isStockField,
  warehouseOfField,
} from '@pos/core';
import { useBusiness, useShopState } from '@/data';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { sheetProblemText } from '@/i18n/sheet-problems';
import { spreadsheetsText } from '@/i18n/spreadsheets';

type Value = ImportChange['fields'][number]['to'];

const MONEY: ImportField[] = ['price', 'cost', 'creditLimit', 'openingBalance'];
/** Nearly every new record has these, so they would bury what matters. */
const USUAL: Partial<Record<ImportField, Value>> = { kind: 'goods', unit: 'unit', active: true };

interface Wording {
  label(field: ImportField): string;
  problem(problem: ImportProblem): string;
  /** The problem's column, or the field that lacks one. */
  column(problem: ImportProblem): string;
  change(change: ImportChange): string;
}

export function useWording(): Wording {
  const [t, terms] = [useText(spreadsheetsText), useText(termsText)];
  const problems: Record<string, string> = useText(sheetProblemText);
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  const { pricesIncludeTax } = useBusiness();
  const words: Partial<Record<ImportField, Record<string, string>>> = {
    tax: terms.taxes,
    unit: terms.units,
    kind: t.itemKinds,
  };

  function label(field: ImportField): string {
    if (isStockField(field)) return t.stockIn(warehouses.get(warehouseOfField(field))?.name ?? '');
    if (field === 'price') return pricesIncludeTax ? t.priceWithTax : t.priceWithoutTax;
    return t.fields[field];
  }

  function shown(field: ImportField, value: Value): string {
    if (typeof value !== 'string') return value === null ? '—' : value ? t.yes : t.no;
    if (field === 'taxId') return formatTaxId(value);
    return MONEY.includes(field) ? formatMoney(value) : (words[field]?.[value] ?? value);
  }

  return {
    label,
    problem: ({ code, otherRow }) =>
      (problems[code] ?? fieldErrorText(code as FieldErrorCode)) + (otherRow ? ` ${t.seeRow(otherRow)}` : ''),
    column: ({ column, heading, field }) =>
      column ? `${column} ${heading && `(${heading})`}`.trim() : field ? label(field) : '',
    change: ({ action, fields }) =>
      fields
        .filter(
          ({ field, to }) =>
            action === 'update' || !(field === 'name' || field === 'tracksStock' || USUAL[field] === to),
        )
        .map(
          ({ field, from, to }) =>
            `${label(field)}: ${action === 'update' ? `${shown(field, from)} → ` : ''}${shown(field, to)}`,
        )
        .join(action === 'update' ? '\n' : ' · '),
  };
}
