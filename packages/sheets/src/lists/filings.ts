import { type FileFormat, ITBIS_WORDS, type ItbisReport, summaryOf } from '@pos/core';
import type { TableColumn } from '../files/write-xlsx';
import type { ListColumn, ListFormat, Words } from './list-format';

type Field = [heading: string, type?: TableColumn['type']];

/** Under DGII's own headings in either language, so that the columns can be pasted into its tool. */
const FIELDS: Record<FileFormat, Field[]> = {
  606: [
    ['RNC o Cédula', 'text'],
    ['Tipo Id', 'text'],
    ['Tipo de bienes y servicios', 'text'],
    ['NCF', 'text'],
    ['NCF modificado', 'text'],
    ['Fecha comprobante', 'day'],
    ['Fecha pago', 'day'],
    ['Monto en servicios'],
    ['Monto en bienes'],
    ['Total monto facturado'],
    ['ITBIS facturado'],
    ['ITBIS retenido'],
    ['ITBIS sujeto a proporcionalidad'],
    ['ITBIS llevado al costo'],
    ['ITBIS por adelantar'],
    ['ITBIS percibido'],
    ['Tipo de retención en ISR', 'text'],
    ['Monto retención renta'],
    ['ISR percibido'],
    ['Impuesto selectivo al consumo'],
    ['Otros impuestos/tasas'],
    ['Monto propina legal'],
    ['Forma de pago', 'text'],
  ],
  607: [
    ['RNC, cédula o pasaporte', 'text'],
    ['Tipo Id', 'text'],
    ['NCF', 'text'],
    ['NCF modificado', 'text'],
    ['Tipo de ingreso', 'text'],
    ['Fecha comprobante', 'day'],
    ['Fecha de retención', 'day'],
    ['Monto facturado'],
    ['ITBIS facturado'],
    ['ITBIS retenido por terceros'],
    ['ITBIS percibido'],
    ['Retención renta por terceros'],
    ['ISR percibido'],
    ['Impuesto selectivo al consumo'],
    ['Otros impuestos/tasas'],
    ['Monto propina legal'],
    ['Efectivo'],
    ['Cheque/transferencia/depósito'],
    ['Tarjeta'],
    ['Venta a crédito'],
    ['Bonos o certificados de regalo'],
    ['Permuta'],
    ['Otras formas de venta'],
  ],
  608: [
    ['NCF', 'text'],
    ['Fecha comprobante', 'day'],
    ['Tipo de anulación', 'text'],
  ],
};

/** Its items are the fields of the text file's lines. */
export const returnList = (format: FileFormat): ListFormat<string[]> => ({
  name: [format, format],
  columns: FIELDS[format].map(([heading, type = 'money'], index): ListColumn<string[]> => {
    const read = (text = ''): string => (type === 'day' ? text.replace(/^(\d{4})(\d\d)/, '$1-$2-') : text);
    return [[heading, heading], type, (fields) => read(fields[index]) || null];
  }),
});

interface ItbisRow {
  part: string | Words;
  box?: string;
  label: string | Words;
  count: number | null;
  base?: string | null;
  amount: string;
}

export function itbisRowsOf(report: ItbisReport): ItbisRow[] {
  const summary = Object.values(summaryOf(report))
    .flat()
    .map(({ name, count, base, tax }): ItbisRow => {
      return { part: ['Resumen', 'Summary'], label: ITBIS_WORDS[name], count, base, amount: tax };
    });
  const boxes = Object.entries({ 'Anexo A': report.form?.annexA, 'IT-1': report.form?.it1 }).flatMap(([part, boxes]) =>
    (boxes ?? []).map(({ box, label, count, amount }): ItbisRow => ({ part, box: String(box), label, count, amount })),
  );
  return [...summary, ...boxes];
}

export const itbisList: ListFormat<ItbisRow> = {
  name: ['ITBIS', 'ITBIS'],
  columns: [
    [['Parte', 'Part'], 'text', ({ part }) => part],
    [['Casilla', 'Box'], 'quantity', ({ box }) => box],
    [['Concepto', 'Item'], 'text', ({ label }) => label],
    [['Documentos', 'Documents'], 'quantity', ({ count }) => count?.toString()],
    [['Base', 'Base'], 'money', ({ base }) => base],
    [['Monto', 'Amount'], 'money', ({ amount }) => amount],
  ],
};
