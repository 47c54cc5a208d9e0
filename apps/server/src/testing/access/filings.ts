import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { ADMIN, NOBODY, OFFICE } from './roles';

export const routes = {
  'PUT month-closings/:id': OFFICE,
  'POST month-closings/:id/reopen': ADMIN,
  'PUT filings/credits': OFFICE,
  'PUT voided-papers/:id': OFFICE,
  'POST voided-papers/:id/withdraw': OFFICE,
  'GET filings/month': OFFICE,
  'GET filings/flagged': OFFICE,
  'GET filings/entries': OFFICE,
  'GET voided-papers': OFFICE,
  'GET reports/itbis': OFFICE,
  'GET reports/606': OFFICE,
  'GET reports/607': OFFICE,
  'GET reports/608': OFFICE,
  'GET exports/itbis': OFFICE,
  'GET exports/606': OFFICE,
  'GET exports/607': OFFICE,
  'GET exports/608': OFFICE,
};

export const tables = {
  month_closings: [OFFICE, OFFICE, ADMIN],
  month_files: [OFFICE, OFFICE, NOBODY],
  month_credits: [OFFICE, OFFICE, OFFICE],
  voided_papers: [OFFICE, OFFICE, OFFICE],
};

export async function fill({ admin }) {
  const month = '2020-01';
  await admin.call(commands.saveMonthCredits, { month, cardWithheld: '10' });
  await admin.call(commands.voidPaperNumbers, {
    id: randomUUID(),
    ncf: 'B0100000006',
    day: '2020-01-07',
    reason: '04',
  });
  await admin.call(commands.closeMonth, { id: randomUUID(), month });
}
