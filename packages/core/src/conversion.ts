import type { Proposal, ProposedLine } from './api/composing';
import type { Document, StoredLine } from './api/documents';
import type { InvoiceInput, LineLink } from './api/invoices';
import { shareOf } from './decimal';
import { COMPOSED_TYPES, type ComposedType, DOCUMENT_TYPES, type DocumentType, isBilling } from './document-types';
import { SALE_ECF_TYPES } from './ecf';
import { type Cents, fromCents, fromHundredths, type Hundredths, toCents, toHundredths } from './money';
import { Refused } from './refusals';
import { lineGross } from './totals';

/** What later documents have not yet carried on; on an invoice, what can still be returned. */
export const qtyLeft = (line: Pick<StoredLine, 'qty' | 'taken'>): Hundredths =>
  Math.max(0, toHundredths(line.qty) - toHundredths(line.taken));

export const qtyToBill = (line: Pick<StoredLine, 'qty' | 'billed'>): Hundredths =>
  Math.max(0, toHundredths(line.qty) - toHundredths(line.billed));

const precedes = (a: DocumentType, b: DocumentType): boolean => DOCUMENT_TYPES.indexOf(a) < DOCUMENT_TYPES.indexOf(b);
const isLive = ({ status }: Document): boolean => status === 'confirmed' || status === 'converted';
const isUntouched = ({ lines }: Document): boolean => lines.every(({ taken }) => toHundredths(taken) === 0);

/** What it can still become. A quote can be used again, and a delivered order is billed through its delivery notes. */
export function nextTypesOf(document: Document): ComposedType[] {
  if (!isLive(document)) return [];
  const hasLeft = (type: ComposedType): boolean =>
    document.type === 'quote' || document.lines.some((line) => (type === 'invoice' ? qtyToBill : qtyLeft)(line) > 0);
  return COMPOSED_TYPES.filter((type) => precedes(document.type, type) && hasLeft(type));
}

/** A draft; or a quote or order from which nothing has been made. */
export const isEditable = (document: Document): boolean =>
  document.status === 'draft' || (precedes(document.type, 'delivery') && isLive(document) && isUntouched(document));

export const isDeletable = (document: Document): boolean =>
  document.status === 'draft' || (precedes(document.type, 'delivery') && isUntouched(document));

/** Voiding a quote or order gives up what is left of it. A delivery note must be unbilled, and its goods come back. */
export const isVoidable = (document: Document): boolean =>
  document.status === 'confirmed' &&
  !isBilling(document.type) &&
  (document.type !== 'delivery' || isUntouched(document));

/** The share of a line's discount that goes with its next `qty`. The shares of a whole line add up exactly. */
export function discountOfPart(origin: ProposedLine['origin'], qty: Hundredths): Cents {
  const share = shareOf(toCents(origin.discount), toHundredths(origin.qty), toHundredths(origin.taken), qty);
  return Math.min(share, lineGross({ qty, unitPrice: toCents(origin.unitPrice) }));
}

/** One document can carry on several only if they have one customer and their prices are in the same terms. */
function checkAlike(sources: readonly Document[], target: Pick<Document, 'customerId' | 'pricesIncludeTax'>): void {
  for (const { type, customerId, pricesIncludeTax } of sources) {
    if (type !== 'quote' && customerId && customerId !== target.customerId)
      throw new Refused({ code: 'sources_differ' });
    if (pricesIncludeTax !== target.pricesIncludeTax) throw new Refused({ code: 'price_mode_changed' });
  }
}

/** All that is left of the sources, as the lines of a document of this type. */
export function propose(type: ComposedType, sources: readonly Document[]): Proposal {
  const usable = sources.filter((source) => isLive(source) && precedes(source.type, type));
  const lines = usable.flatMap((source) =>
    source.lines.flatMap((line): ProposedLine[] => {
      const { productId, description, kind, unit, unitPrice, tax } = line;
      const taken = source.type === 'quote' ? '0' : line.taken;
      const origin = { qty: line.qty, taken, unitPrice, discount: line.discount };
      const qty = qtyLeft(origin);
      if (qty === 0) return [];
      const part = { qty: fromHundredths(qty), discount: fromCents(discountOfPart(origin, qty)) };
      const link = { documentId: source.id, lineId: line.id };
      return [{ productId, description, kind, unit, unitPrice, tax, ...part, source: link, origin }];
    }),
  );
  const first = usable.find(({ customerId }) => customerId) ?? usable[0];
  if (!first || lines.length === 0) throw new Refused({ code: 'nothing_left' });
  checkAlike(usable, first);
  const { customerId, buyer, pricesIncludeTax, warehouseId, note } = first;
  const ecfType = SALE_ECF_TYPES.find((type) => type === first.ecfType) ?? 'E32';
  const legalTip = toCents(first.tip) > 0;
  return { customerId, buyer, pricesIncludeTax, warehouseId, note, ecfType, legalTip, sources: linksTo(usable), lines };
}

export const linksTo = (sources: readonly Document[]): Document['sources'] =>
  sources.map(({ id, type, number }) => ({ id, type, number: number ?? 0 }));

export type SourceLine = StoredLine & { documentType: DocumentType } & Pick<Document, 'ecfType'>;
export type SourceFinder = (link: LineLink | undefined) => SourceLine | undefined;

export function sourceFinder(sources: readonly Document[]): SourceFinder {
  const lines = new Map(
    sources.flatMap((source) =>
      source.lines.map(
        (line) => [`${source.id}/${line.id}`, { ...line, documentType: source.type, ecfType: source.ecfType }] as const,
      ),
    ),
  );
  return (link) => link && lines.get(`${link.documentId}/${link.lineId}`);
}

/** Refuses lines that do not follow from their sources, or take more than is left of an order or delivery note. */
export function checkSources(
  target: Pick<Document, 'type' | 'customerId' | 'pricesIncludeTax'> & Pick<InvoiceInput, 'lines'>,
  sources: readonly Document[],
): void {
  checkAlike(sources, target);
  const sourceOf = sourceFinder(sources.filter((source) => isLive(source) && precedes(source.type, target.type)));
  const taken = new Map<string, Hundredths>();
  for (const [line, given] of target.lines.entries()) {
    if (!given.source) continue;
    const source = sourceOf(given.source);
    if (!source || source.productId !== (given.productId ?? null)) throw new Refused({ code: 'source_changed', line });
    const qty = (taken.get(source.id) ?? 0) + toHundredths(given.qty);
    taken.set(source.id, qty);
    if (source.documentType !== 'quote' && qty > qtyLeft(source)) {
      const available = fromHundredths(qtyLeft(source));
      throw new Refused({ code: 'more_than_left', line, description: source.description, available });
    }
  }
}
