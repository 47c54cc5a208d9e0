import { type Document, isValidAtDgii, Refused } from '@pos/core';
import type { RawBuilder } from 'kysely';
import type { Row } from '../../db/tables';
import type { CommandContext } from '../../requests/handlers';
import { numberAndSign, type SigningTerms } from '../fiscal';
import { withEcf } from './records';

interface Signed {
  document: Document;
  writes: RawBuilder<unknown>[];
}

/** Numbers and signs a fiscal document, or refuses the command. A non-fiscal one comes back as it is. */
export async function signOrRefuse(
  document: Document,
  business: Row<'businesses'>,
  { tx, services }: CommandContext,
  terms?: SigningTerms,
): Promise<Signed> {
  if (document.fiscalStatus === 'not_fiscal') return { document, writes: [] };
  const ecf = await numberAndSign(tx, services, business, document, terms);
  if ('blocked' in ecf) throw new Refused(ecf.blocked);
  return {
    document: withEcf({ ...document, contingency: business.dgii_unreachable }, ecf, services),
    writes: ecf.writes,
  };
}

/** DGII knows no note before its invoice. */
export const afterVerdictOn = (invoice: Document): SigningTerms =>
  isValidAtDgii(invoice) ? {} : { followsId: invoice.id };
