import { randomUUID } from 'node:crypto';
import {
  annulmentOf,
  commands,
  type Document,
  dayOf,
  type ExpenseContext,
  type ExpenseEcf,
  type ExpenseEcfInput,
  expenseDocumentOf,
  expenseErrors,
  expenseLinesOf,
  type FieldError,
  fromCents,
  isFiscalAt,
  isVoidedByDgii,
  Refused,
  refuseFields,
  type Unit,
  withheldByEcf,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { type CommandContext, found, parseInput } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { fileDocument, findDocument, signOrRefuse, toSummary } from '../documents';
import { findSupplierRow, saveSupplier } from '../suppliers';
import { figuresOf, type Stored } from './rows';
import type { Content } from './store';

/** The same in every business. */
const MINOR_SUPPLIER_ID = '00000000-0000-4000-8000-000000000e43';

/** An E43 names nobody, but its payment needs an account. */
export async function minorSupplier(context: CommandContext): Promise<Row<'parties'> | undefined> {
  const existing = await findSupplierRow(context.tx, MINOR_SUPPLIER_ID);
  if (existing) return existing;
  const input = parseInput(commands.saveSupplier, { id: MINOR_SUPPLIER_ID, name: 'Gastos menores' });
  await saveSupplier.handle(input, context, undefined);
  return findSupplierRow(context.tx, MINOR_SUPPLIER_ID);
}

async function signAndFile(make: (context: ExpenseContext) => Document, context: CommandContext): Promise<Document> {
  const { tx, actor, services, at } = context;
  const row = await loadBusiness(tx, actor.businessId);
  const business = toBusiness(row, services);
  if (!isFiscalAt(business, at.toISOString())) throw new Refused({ code: 'expense_not_authorized' });
  const made = make({ business, sellerName: actor.name, issuedAt: at, newId: randomUUID });
  const { document, writes } = await signOrRefuse(made, row, context);
  return fileDocument(document, { warehouseId: await mainWarehouseId(tx), writes }, context);
}

async function unitsOf(tx: Tx, { lines }: Content): Promise<Map<string, Unit>> {
  const ids = lines.flatMap(({ productId }) => productId ?? []);
  const { rows } = await sql<{ id: string; unit: Unit }>`
    select id, unit from products where id = any(${ids}::uuid[])`.execute(tx);
  return new Map(rows.map(({ id, unit }) => [id, unit]));
}

/** One typed in before its range was loaded here has already been used, somewhere else. */
export async function refuseTakenNumber(tx: Tx, id: string, encf: string): Promise<void> {
  const { rows } = await sql`
    select from purchases where ncf = ${encf} and self_issued and not voided and id <> ${id}`.execute(tx);
  if (rows.length > 0) throw new Refused({ code: 'expense_number_taken', encf });
}

/** Issues a new purchase's e-CF, and returns the purchase with that eNCF and its withholdings. */
export async function withIssuedEcf(content: Content, ecf: ExpenseEcfInput, context: CommandContext): Promise<Content> {
  const { tx, at } = context;
  const { lines, description, supplier_name: name } = content;
  const figures = figuresOf(content);
  const foreignId = ecf.foreignId ?? (await findSupplierRow(tx, content.supplier_id))?.foreign_id ?? undefined;
  const errors: FieldError[] = expenseErrors(ecf, { figures, lines });
  if (content.day !== dayOf(at)) errors.push({ field: 'day', code: 'ecf_dated_today' });
  if (ecf.type === 'E47' && !foreignId) errors.push({ field: 'ecf.foreignId', code: 'required' });
  refuseFields(errors);

  const costsIncludeTax = content.costs_include_tax && lines.length > 0;
  const units = await unitsOf(tx, content);
  const stated = {
    ecfType: ecf.type,
    buyer: { E41: { taxId: content.supplier_tax_id, name }, E43: null, E47: { taxId: null, foreignId, name } }[
      ecf.type
    ],
    lines: expenseLinesOf(ecf, { figures, lines, description, costsIncludeTax, units }),
    pricesIncludeTax: costsIncludeTax,
    dueOn: content.due_on,
  };
  const { id, encf } = await signAndFile((setting) => expenseDocumentOf(stated, setting), context);
  await refuseTakenNumber(tx, content.id, encf ?? '');
  const { itbis, isr } = withheldByEcf(ecf, figures);
  return {
    ...content,
    ncf: encf,
    document_id: id,
    itbis_withheld_cents: itbis,
    isr_withheld_cents: isr,
    isr_type: isr > 0 ? ecf.isrType : null,
  };
}

/** The id of the E34 that annuls its e-CF. One that DGII rejected never existed, and needs none. */
export async function annulEcf(purchase: Stored, reason: string, context: CommandContext): Promise<string | null> {
  if (!purchase.document_id) return null;
  const original = found(await findDocument(purchase.document_id, context));
  if (isVoidedByDgii(original)) return null;
  return (await signAndFile((setting) => annulmentOf(original, reason, setting), context)).id;
}

export async function ecfOf(tx: Tx, purchase: Stored): Promise<ExpenseEcf | null> {
  const { document_id, annulment_id } = purchase;
  if (!document_id) return null;
  const ids = [document_id, annulment_id ?? document_id];
  const documents = (await tx.selectFrom('documents').selectAll().where('id', 'in', ids).execute()).map(toSummary);
  return {
    document: found(documents.find(({ id }) => id === document_id)),
    annulment: documents.find(({ id }) => id === annulment_id) ?? null,
    itbisWithheld: fromCents(purchase.itbis_withheld_cents),
    isrWithheld: fromCents(purchase.isr_withheld_cents),
    isrType: purchase.isr_type,
  };
}
