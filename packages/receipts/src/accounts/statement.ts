import {
  type AccountEntry,
  type AccountMove,
  AGES,
  type Age,
  daysOverdue,
  foldText,
  formatMoney,
  type Statement,
  toCents,
} from '@pos/core';
import { describeIssuer, describeParty, type Heading } from '../content';
import { amount, figure, present, unlessZero } from '../figures';
import { letterTotals } from '../letter';
import type { Page } from '../page';
import type { PrintOptions } from '../standing';
import { layOutSheets, type Run, table } from './sheets';
import { entryName, IN_FAVOUR, PARTY_NAMES, printedDay } from './words';

const AGE_NAMES: Record<Age, string> = {
  current: 'Por vencer',
  to30: 'Vencido de 1 a 30 días',
  to60: 'Vencido de 31 a 60 días',
  to90: 'Vencido de 61 a 90 días',
  over90: 'Vencido a más de 90 días',
};
const DAY = { width: 50, anchor: 'start' } as const;
const FIGURE = { width: 70 };

export function statementFileName({ party, to }: Statement): string {
  const words = foldText(party.name).match(/[a-z0-9]+/g) ?? [];
  return `${['Estado', ...words.slice(0, 4), to].join('-')}.pdf`;
}

function openDocuments({ charges, to }: Statement): Run {
  return table<AccountEntry>(
    'Documentos pendientes',
    [
      { title: 'Fecha', ...DAY, cell: ({ day }) => printedDay(day) },
      { title: 'Documento', anchor: 'start', cell: entryName },
      { title: 'Vence', ...DAY, cell: ({ day, dueOn }) => printedDay(dueOn ?? day) },
      { title: 'Días de atraso', width: 58, cell: (charge) => String(daysOverdue(charge, to) || '') },
      { title: 'Monto', ...FIGURE, cell: (charge) => amount(charge.amount) },
      { title: 'Pendiente', ...FIGURE, cell: ({ open }) => amount(open) },
    ],
    charges,
  );
}

function moves({ from, balanceBefore, moves }: Statement): Run {
  type Line = Pick<AccountMove, 'day' | 'balanceAfter'> & { name: string; cents: number };
  const side = (sign: number) => (line: Line) => (line.cents * sign > 0 ? figure(line.cents * sign) : null);
  return table<Line>(
    `Movimientos desde el ${printedDay(from)}`,
    [
      { title: 'Fecha', ...DAY, cell: ({ day }) => printedDay(day) },
      { title: 'Concepto', anchor: 'start', cell: ({ name }) => name },
      { title: 'Cargo', ...FIGURE, cell: side(1) },
      { title: 'Abono', ...FIGURE, cell: side(-1) },
      { title: 'Saldo', ...FIGURE, cell: ({ balanceAfter }) => amount(balanceAfter) },
    ],
    [
      { day: from, name: 'Saldo anterior', cents: 0, balanceAfter: balanceBefore },
      ...moves.map((move) => ({ ...move, name: entryName(move), cents: toCents(move.amount) })),
    ],
  );
}

/** What is owed comes first, then the documents that make it up, then how it came about. */
export function layOutStatement(statement: Statement, { logo }: PrintOptions = {}): Page[] {
  const { party, ageing } = statement;
  const heading: Heading = {
    logo,
    issuer: describeIssuer(statement.issuer),
    title: 'Estado de cuenta',
    number: null,
    references: [],
    notices: [],
    issued: { label: 'Fecha de corte', value: printedDay(statement.to) },
    sale: [],
    buyer: describeParty(PARTY_NAMES[party.kind], party),
  };
  const [balance, credit] = [toCents(ageing.balance), toCents(ageing.credit)];
  const totals = {
    parts: present({
      ...Object.fromEntries(AGES.map((age) => [AGE_NAMES[age], unlessZero(ageing[age])])),
      'Abonos sin aplicar': credit > 0 ? figure(-credit) : null,
    }),
    total: { label: balance < 0 ? IN_FAVOUR[party.kind] : 'Saldo', value: formatMoney(Math.abs(balance)) },
  };
  const notes = ['Montos en pesos dominicanos. Si algo no coincide con sus registros, avísenos.'];
  return layOutSheets(heading, [{ blocks: [letterTotals(totals, notes)] }, openDocuments(statement), moves(statement)]);
}
