import {
  type Document,
  dayOf,
  fieldRefusal,
  type InvoiceInput,
  PAPER_TYPES,
  type Refusal,
  Refused,
  standsAgainstPaper,
  startOfDay,
} from '@pos/core';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandContext } from '../../requests/handlers';

const NOON_MS = 12 * 3_600_000;

/** A sale written on paper is recorded on the paper's day, as the type that replaces it. */
export function onPaperDay(
  input: InvoiceInput,
  { authorized_at: authorizedAt }: Row<'businesses'>,
  context: CommandContext,
): [InvoiceInput, CommandContext] {
  if (!input.paper) return [input, context];
  const { ncf, issuedOn } = input.paper;
  const ecfType = PAPER_TYPES[ncf.slice(0, 3)];
  if (input.ecfType && input.ecfType !== ecfType) throw new Refused(fieldRefusal('ecfType', 'paper_type'));
  if (!authorizedAt || issuedOn < dayOf(authorizedAt) || issuedOn > dayOf(context.at)) {
    throw new Refused(fieldRefusal('paper.issuedOn', 'paper_date'));
  }
  const noon = startOfDay(issuedOn).getTime() + NOON_MS;
  const at = new Date(Math.min(Math.max(noon, authorizedAt.getTime()), context.at.getTime()));
  const object = (refusal: Refusal): void => void (standsAgainstPaper(refusal) && context.object(refusal));
  return [
    { ...input, ecfType },
    { ...context, at, object },
  ];
}

export const replacingPaper = (document: Document, { paper }: InvoiceInput, now: Date): Document =>
  paper ? { ...document, reference: { kind: 'paper', ...paper, reason: null }, ecfIssuedOn: dayOf(now) } : document;

export const refuseSamePaper = refuseViolations({ documents_paper: fieldRefusal('paper.ncf', 'duplicate') });
