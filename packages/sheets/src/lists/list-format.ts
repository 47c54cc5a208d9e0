import { fromCents, toCents } from '@pos/core';
import type { TableColumn, TableRow } from '../files/write-xlsx';

export type Language = 'es' | 'en';
export type Words = readonly [es: string, en: string];

/** `value` may give words, to be put in the export's language. */
export type ListColumn<Item> = [
  heading: Words,
  type: TableColumn['type'],
  value: (item: Item) => string | Words | null | undefined,
];

export interface ListFormat<Item> {
  name: Words;
  columns: ListColumn<Item>[];
}

export const inLanguage = ([es, en]: Words, language: Language): string => (language === 'es' ? es : en);

/** A credit note counts against the rest, so that a column adds up. */
export const negatedIf = (isCredit: boolean, amount: string): string =>
  isCredit ? fromCents(-toCents(amount)) : amount;

export const toTableColumns = <Item>({ columns }: ListFormat<Item>, language: Language): TableColumn[] =>
  columns.map(([heading, type]) => ({ heading: inLanguage(heading, language), type }));

export const toTableRow = <Item>({ columns }: ListFormat<Item>, item: Item, language: Language): TableRow =>
  columns.map(([, , read]) => {
    const value = read(item) ?? null;
    return value === null || typeof value === 'string' ? value : inLanguage(value, language);
  });
