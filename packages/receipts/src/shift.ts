import {
  COUNTED_METHODS,
  type CountedMethod,
  expectedInShift,
  formatDateTime,
  formatMoney,
  type Issuer,
  type Paper,
  type Shift,
  type ShiftEventKind,
  toCents,
} from '@pos/core';
import { layOutSheets, signature, table } from './accounts/sheets';
import { type Block, gap, oneLine, pair, paragraph, rule, stack } from './blocks';
import { PAYMENT_NAMES } from './closing';
import { describeIssuer, type Heading, type Totals } from './content';
import { amount, type Entry, figure, present, unlessZero } from './figures';
import { letterTotals } from './letter';
import type { Page } from './page';
import { centred, divider, MARGIN, type Roll, rollHeader, rollOf, totalsBlock } from './roll';
import type { PrintOptions } from './standing';

interface ShiftPaper {
  shift: Shift;
  issuer: Issuer;
  registerName: string | null;
}

interface ShiftContent extends Heading {
  sections: { title: string; entries: Entry[] }[];
  totals: Totals;
  notes: string[];
}

const taken = (value: string): string | null => (toCents(value) === 0 ? null : figure(-toCents(value)));

/** From what came in and went out to what should be there, and what was. */
function reconciliationOf(shift: Shift, method: CountedMethod): Entry[] {
  const { totals, counted } = shift;
  const expected = expectedInShift(shift)[method];
  const sales =
    method === 'cash'
      ? {
          'Fondo de caja': amount(shift.openingCash),
          'Efectivo recibido': amount(totals.cash),
          Devueltas: taken(totals.change),
          'Entradas de efectivo': unlessZero(totals.events.cashIn.amount),
          'Salidas de efectivo': taken(totals.events.cashOut.amount),
        }
      : { Ventas: unlessZero(totals[method]) };
  const moves = present({
    ...sales,
    'Cobros de deudas': unlessZero(totals.moves.collection[method]),
    Reembolsos: taken(totals.moves.refund[method]),
    'Pagos a suplidores': taken(totals.moves.payout[method]),
  });
  if (moves.length === 0 && !(counted && toCents(counted[method]))) return [];
  const outcome = present({
    Esperado: figure(expected),
    Contado: counted && amount(counted[method]),
    Diferencia: counted && figure(toCents(counted[method]) - expected),
  });
  return [...moves, ...outcome];
}

function activityOf({ totals }: Shift): Entry[] {
  const counted = (label: string, kind: ShiftEventKind): Record<string, string | null> => {
    const event = totals.events[kind];
    return { [`${label} (${event.count})`]: event.count > 0 ? amount(event.amount) : null };
  };
  return present({
    [`Ventas (${totals.salesCount})`]: amount(totals.sales),
    'Ventas a crédito': unlessZero(totals.credit),
    [PAYMENT_NAMES.storeCredit]: unlessZero(totals.storeCredit),
    'Propina legal': unlessZero(totals.tips),
    Descuentos: unlessZero(totals.discounts),
    'Redondeo de devueltas': unlessZero(totals.rounding),
    ...counted('Líneas quitadas', 'removedLine'),
    ...counted('Ventas abandonadas', 'abandonedTicket'),
  });
}

function verdictOf(shift: Shift): Entry {
  if (shift.difference === null) return { label: 'Efectivo esperado', value: formatMoney(expectedInShift(shift).cash) };
  const cents = toCents(shift.difference);
  return {
    label: cents === 0 ? 'Diferencia' : cents > 0 ? 'Sobrante' : 'Faltante',
    value: formatMoney(Math.abs(cents)),
  };
}

function describeShift({ shift, issuer, registerName }: ShiftPaper, { logo }: PrintOptions): ShiftContent {
  const { closedAt, note } = shift;
  const methods = COUNTED_METHODS.map((method) => ({
    title: PAYMENT_NAMES[method],
    entries: reconciliationOf(shift, method),
  }));
  return {
    logo,
    issuer: describeIssuer(issuer),
    title: 'Cuadre de caja',
    number: null,
    references: [],
    notices: closedAt ? [] : [{ kind: 'warning', text: 'TURNO ABIERTO' }],
    issued: { label: 'Apertura', value: formatDateTime(shift.openedAt) },
    sale: present({
      Cierre: closedAt && formatDateTime(closedAt),
      Caja: registerName,
      'Cerrado por': shift.closedByName,
    }),
    buyer: { name: { label: 'Cajero', value: shift.cashierName }, taxId: null },
    sections: [
      ...methods.filter(({ entries }) => entries.length > 0),
      { title: 'Actividad', entries: activityOf(shift) },
    ],
    totals: { parts: [], total: verdictOf(shift) },
    notes: [...(note ? [`Nota: ${note}`] : []), 'Este cuadre no es un comprobante fiscal.'],
  };
}

function onLetter(content: ShiftContent): Page[] {
  const tables = content.sections.map(({ title, entries }) =>
    table<Entry>(
      null,
      [
        { title, anchor: 'start', cell: ({ label }) => label },
        { title: 'RD$', width: 90, cell: ({ value }) => value },
      ],
      entries,
    ),
  );
  const closing = stack([letterTotals(content.totals, content.notes), signature('Firma del cajero')]);
  return layOutSheets(content, [...tables.flatMap((run) => [run, { blocks: [gap(8)] }]), { blocks: [closing] }]);
}

function onRoll(content: ShiftContent, roll: Roll): Page[] {
  const { width, column, text, strong } = roll;
  const section = ({ title, entries }: ShiftContent['sections'][number]): Block =>
    stack([divider(roll), paragraph(title, column, strong), ...entries.map((entry) => pair(entry, column, text))]);
  const { height, shapes } = stack([
    gap(MARGIN),
    rollHeader(content, roll),
    ...content.sections.map(section),
    totalsBlock(content.totals, roll, 2),
    divider(roll),
    ...content.notes.map((note) => paragraph(note, column, centred(text))),
    gap(30),
    rule(column, 0.5),
    oneLine('Firma del cajero', column, centred(text)),
    gap(MARGIN),
  ]);
  return [{ width, height: Math.ceil(height), shapes }];
}

/** A shift's closing report with its reconciliation; of an open shift, what the drawer should hold so far. */
export function layOutShift(source: ShiftPaper, paper: Paper, options: PrintOptions = {}): Page[] {
  const content = describeShift(source, options);
  return paper === 'letter' ? onLetter(content) : onRoll(content, rollOf(paper));
}
