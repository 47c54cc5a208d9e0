import { randomUUID } from 'node:crypto';
import { type Document, publicPathOf, Refused, type StoredLine } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import { beforeCommit, type Tx } from '../../db/database';
import { nextNumber } from '../../db/series';
import { together } from '../../db/statements';
import { type CommandContext, found } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { type Filing, insertDocument } from './insert-document';
import { refuseSamePaper } from './paper';
import { findDocument } from './records';

/** Counts a document against the lines that it carries on, or with -1 takes it off them. */
export async function carryLines(tx: Tx, document: Document, sign: 1 | -1): Promise<void> {
  if (document.status === 'draft' || !document.lines.some(({ source }) => source)) return;
  await sql`select carry_lines(${document.id}, ${sign})::text`.execute(tx);
}

/** The stored document, provided that it is as the person last read it and its state allows the change. */
export async function documentToChange(
  { id, revision }: { id: string; revision: number },
  allows: (document: Document) => boolean,
  context: CommandContext,
): Promise<Document> {
  const document = found(await findDocument(id, context));
  if (document.revision !== revision) throw new Refused({ code: 'document_changed' });
  if (!allows(document)) throw new Refused({ code: 'document_locked' });
  return document;
}

/** What an edit leaves as it was. */
export type Heritage = Pick<Document, 'number' | 'revision' | 'sellerName' | 'lines'> & Omit<Filing, 'warehouseId'>;

export async function removeDocument(tx: Tx, document: Document): Promise<Heritage> {
  await carryLines(tx, document, -1);
  const kept = await tx
    .deleteFrom('documents')
    .where('id', '=', document.id)
    .returning(['seller_id as sellerId', 'public_token as publicToken'])
    .executeTakeFirstOrThrow();
  return {
    ...kept,
    number: document.number,
    revision: document.revision,
    sellerName: document.sellerName,
    lines: document.lines,
  };
}

/** A job stays its seller's whoever takes the next step, or the seller could not finish it. */
async function sellerOf(
  made: Document,
  { tx, actor }: CommandContext,
): Promise<Pick<Heritage, 'sellerId' | 'sellerName'>> {
  const source = made.sources.find(({ type }) => type !== 'invoice');
  if (!source) return { sellerId: actor.userId, sellerName: made.sellerName };
  return tx
    .selectFrom('documents')
    .select(['seller_id as sellerId', 'seller_name as sellerName'])
    .where('id', '=', source.id)
    .executeTakeFirstOrThrow();
}

/** A line that outlives an edit keeps its id, which drafts may already name as their source. */
function keepingIds(lines: StoredLine[], earlier: readonly StoredLine[]): StoredLine[] {
  const keyOf = (line: StoredLine): string => line.productId ?? line.description;
  const unused = new Map<string, string[]>();
  for (const line of earlier) unused.set(keyOf(line), [...(unused.get(keyOf(line)) ?? []), line.id]);
  return lines.map((line) => ({ ...line, id: unused.get(keyOf(line))?.shift() ?? line.id }));
}

interface FilingTerms {
  warehouseId: string;
  replaces?: Heritage | undefined;
  /** Its number in its series, if that is taken already. */
  number?: number;
  /** Made in the same statement. */
  writes?: RawBuilder<unknown>[];
}

/** Gives a document its number and its link, and stores it. */
export async function fileDocument(
  made: Document,
  { warehouseId, replaces, number, writes = [] }: FilingTerms,
  context: CommandContext,
): Promise<Document> {
  const { tx, actor } = context;
  const { sellerId, sellerName } = replaces ?? (await sellerOf(made, context));
  // A program's ids may follow a pattern, so its links get tokens of their own.
  const publicToken = replaces?.publicToken ?? (isEnrolled(actor) ? made.id : randomUUID());
  const document = {
    ...made,
    warehouseId,
    number: made.status === 'draft' ? null : (replaces?.number ?? number ?? (await nextNumber(tx, made.type))),
    revision: (replaces?.revision ?? 0) + 1,
    sellerName,
    lines: replaces ? keepingIds(made.lines, replaces.lines) : made.lines,
    publicPath: publicPathOf(actor.businessId, publicToken),
  };
  const storing = together(...insertDocument(document, { warehouseId, sellerId, publicToken }), ...writes);
  beforeCommit(tx, storing.execute(tx).catch(refuseSamePaper));
  await carryLines(tx, document, 1);
  return document;
}
