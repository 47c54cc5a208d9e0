import { type RawBuilder, sql } from 'kysely';

/** For a query on `documents`: DGII rejected this e-CF and its purchase was then voided, so nothing is left to do. */
export const IS_DROPPED: RawBuilder<boolean> = sql`(documents.type = 'expense' and documents.fiscal_status = 'rejected'
  and exists (select from purchases p where p.business_id = documents.business_id and p.document_id = documents.id and p.voided))`;
