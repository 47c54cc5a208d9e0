import { formatFiscalTime, textIn } from '@pos/core';
import { ACECF_LAYOUT, ECF_LAYOUTS, RFCE_LAYOUT } from '../layouts';
import { type SignedInvoice, signDocument } from '../sign-invoice';
import type { Signer } from '../signature';
import type { Fields } from '../xml';

/** A test document before it is signed. */
export interface TestCase {
  format: keyof typeof LAYOUTS;
  fields: Fields;
  /** The RFCE that goes in place of a small consumer invoice, still without its security code. */
  summary: Fields | null;
}

export interface SignedCase extends SignedInvoice {
  /** As signed. */
  fields: Fields;
  summaryXml: string | null;
}

const LAYOUTS = { ...ECF_LAYOUTS, approval: ACECF_LAYOUT };

export const encfOf = ({ fields }: Pick<TestCase, 'fields'>): string => textIn(fields, 'eNCF') ?? '';

/** An approval is the buyer's. */
export const signerRncOf = ({ format, fields }: TestCase): string | null =>
  textIn(fields, format === 'approval' ? 'RNCComprador' : 'RNCEmisor');

export async function signTestCase(
  { format, summary, ...rest }: TestCase,
  signer: Signer,
  now: Date,
): Promise<SignedCase> {
  const fields = { ...rest.fields, FechaHoraFirma: formatFiscalTime(now) };
  const signed = await signDocument(LAYOUTS[format], fields, signer);
  const rfce =
    summary && (await signDocument(RFCE_LAYOUT, { ...summary, CodigoSeguridadeCF: signed.securityCode }, signer));
  return { ...signed, fields, summaryXml: rfce?.xml ?? null };
}

/** Invoices, then notes, then summaries; but whatever modifies another case waits for it. */
export function inSendingOrder(cases: readonly TestCase[]): TestCase[] {
  const rankOf = ({ format, summary }: TestCase): number =>
    summary ? 2 : format === 'E33' || format === 'E34' ? 1 : 0;
  const byNumber = new Map(cases.map((some) => [encfOf(some), some]));
  const [seen, ordered] = [new Set<TestCase>(), [] as TestCase[]];
  function add(next: TestCase | undefined): void {
    if (!next || seen.has(next)) return;
    seen.add(next);
    add(byNumber.get(textIn(next.fields, 'NCFModificado') ?? ''));
    ordered.push(next);
  }
  for (const some of [...cases].sort((a, b) => rankOf(a) - rankOf(b) || a.format.localeCompare(b.format))) add(some);
  return ordered;
}
