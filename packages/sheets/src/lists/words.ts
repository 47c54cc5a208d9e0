import { dayOf, formatTaxId, timeOf, UNITS, type Unit } from '@pos/core';
import type { ListColumn, Words } from './list-format';

export const NUMBER: Words = ['Número', 'Number'];
export const KIND: Words = ['Tipo', 'Kind'];
export const DAY: Words = ['Fecha', 'Date'];
export const DUE: Words = ['Vence', 'Due'];
export const STATUS: Words = ['Estado', 'Status'];
export const TAX_ID: Words = ['RNC o cédula', 'RNC or cédula'];
export const AUTHOR: Words = ['Registrado por', 'Recorded by'];
export const NOTE: Words = ['Nota', 'Note'];
export const OPEN: Words = ['Pendiente', 'Open'];
export const TOTAL: Words = ['Total', 'Total'];
export const ITBIS: Words = ['ITBIS', 'ITBIS'];
export const TIP: Words = ['Propina legal', 'Legal tip'];

export const CREDIT_NOTE: Words = ['Nota de crédito', 'Credit note'];
export const METHODS = {
  cash: ['Efectivo', 'Cash'],
  card: ['Tarjeta', 'Card'],
  transfer: ['Transferencia', 'Transfer'],
} as const;

export const RECORD_ID: Words = ['ID Mostrador', 'Mostrador ID'];
export const stockIn = (warehouse: string): Words => [`Existencia ${warehouse}`, `Stock ${warehouse}`];

export const yesOrNo = (value: unknown): Words => (value ? ['Sí', 'Yes'] : ['No', 'No']);

export const unitWords = (unit: Unit): Words => [UNITS[unit].name, unit.replace(/[A-Z]/, ' $&').toLowerCase()];

/** With its dashes it survives being saved as .csv and opened again. */
export const taxIdText = (taxId: string | null | undefined): string | null => (taxId ? formatTaxId(taxId) : null);

/** The day and the time in Santo Domingo. */
export const whenColumns = <Item>(instantOf: (item: Item) => string): ListColumn<Item>[] => [
  [DAY, 'day', (item) => dayOf(instantOf(item))],
  [['Hora', 'Time'], 'text', (item) => timeOf(instantOf(item)).slice(0, 5)],
];
