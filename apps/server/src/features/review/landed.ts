import { commands, type Document, type InvoiceInput, sumOf, toCents, toHundredths } from '@pos/core';
import type { Row } from '../../db/tables';
import type { QueryContext } from '../../requests/handlers';
import { loadDocuments } from '../documents';

export const isParkedSale = (flag: Row<'review_flags'>): boolean => flag.parked && flag.command_name === 'issueInvoice';

const discountOf = (lines: { discount: string }[]): number => sumOf(lines, ({ discount }) => toCents(discount));

/** The same goods for the same money. Who sent it, its shift and its buyer do not make it another sale. */
function isSameSale(input: InvoiceInput, { lines, payments, tip }: Document): boolean {
  const sameLine = (given: InvoiceInput['lines'][number], index: number): boolean => {
    const line = lines[index];
    return (
      line !== undefined &&
      (line.productId ? line.productId === given.productId : line.description === given.description) &&
      toHundredths(line.qty) === toHundredths(given.qty) &&
      toCents(line.unitPrice) === toCents(given.unitPrice ?? line.unitPrice)
    );
  };
  return (
    input.lines.length === lines.length &&
    input.lines.every(sameLine) &&
    discountOf(input.lines) + toCents(input.discount ?? '0') === discountOf(lines) &&
    (Boolean(input.legalTip) || toCents(tip) === 0) &&
    input.payments.map(({ method, amount }) => method + toCents(amount)).join() ===
      payments.map(({ method, tendered }) => method + toCents(tendered)).join()
  );
}

/** A parked sale as it was recorded since: under its own id, or under that of a flag raised for that id. */
export async function findLanded(
  { tx, services, actor }: QueryContext,
  flag: Row<'review_flags'>,
): Promise<Document | undefined> {
  const input = isParkedSale(flag) && commands.issueInvoice.input.safeParse(flag.input).data;
  if (!input) return undefined;
  const flags = await tx.selectFrom('review_flags').select('id').where('command_id', '=', flag.command_id).execute();
  const ids = [flag.command_id, ...flags.map(({ id }) => id)];
  return (await loadDocuments(tx, services, actor.businessId, ids)).find((document) => isSameSale(input, document));
}
