import {
  type Business,
  type ComposedType,
  type Customer,
  type Document,
  discountOfPart,
  type EcfType,
  FIXED_TAXES,
  isComposed,
  isEditable,
  type Proposal,
  type ProposedLine,
  priceOnReceipt,
  propose,
  queries,
  Refused,
  SALE_ECF_TYPES,
  type SaleContext,
  type StoredLine,
  toCents,
  toHundredths,
} from '@pos/core';
import type { ShopSnapshot } from '@pos/sync';
import type { useCall } from '@/data';
import { newId } from '@/platform/ids';
import type { DocumentForm, FormLine } from './form';
import { changed, restated, withCustomer } from './receipt-type';
import type { Unfinished } from './unfinished';

type Call = ReturnType<typeof useCall>;

/** What the editor opens with. */
export interface Opening {
  form: DocumentForm;
  /** The version being edited. */
  stored: Document | undefined;
  sources: Document[];
  /** Given when it is taken up again after an interruption. */
  resumed?: Unfinished;
}

interface OpeningRequest {
  type: ComposedType;
  /** A document to edit, several to carry on, one to duplicate, or a customer to start from. */
  id?: string | undefined;
  from?: string | undefined;
  copy?: string | undefined;
  customer?: string | undefined;
  /** Given to enter a paper receipt. */
  paper?: string | undefined;
}

interface Place {
  call: Call;
  shop: ShopSnapshot;
  business: Business;
  mainWarehouseId: string;
}

/** Undefined for one that was deleted, or that the person may not see. */
export const fetchDocument = (call: Call, id: string): Promise<Document | undefined> =>
  call(queries.getDocument, { id }).catch((error: unknown) => {
    if (error instanceof Refused && error.problem.code === 'not_found') return undefined;
    throw error;
  });

async function fetchSources(call: Call, links: { id: string }[]): Promise<Document[]> {
  return (await Promise.all(links.map(({ id }) => fetchDocument(call, id)))).flatMap((source) => source ?? []);
}

const catalogueOf = ({ shop }: Place): Pick<SaleContext, 'product'> => ({ product: (id) => shop.products.get(id) });

const saleTypeOf = ({ ecfType }: { ecfType: EcfType }): DocumentForm['ecfType'] =>
  SALE_ECF_TYPES.find((known) => known === ecfType) ?? 'E32';

/** A receipt that fixes the rate of its lines does not say what they pay on any other. */
function withOwnTax<Line extends ProposedLine | StoredLine>(line: Line, of: EcfType, { shop, business }: Place): Line {
  return FIXED_TAXES[of] ? { ...line, tax: shop.products.get(line.productId ?? '')?.tax ?? business.defaultTax } : line;
}

function blankForm(type: ComposedType, { business, mainWarehouseId }: Place): DocumentForm {
  const { pricesIncludeTax, legalTip } = business;
  return {
    ...{ type, pricesIncludeTax, legalTip, warehouseId: mainWarehouseId, customerId: null, ecfType: 'E32' },
    ...{ buyer: { name: '', taxId: '', foreignId: '' }, dueOn: '', discount: '', note: '', lines: [] },
  };
}

function formLine(line: ProposedLine | StoredLine, origin: FormLine['origin'], listPrice?: string): FormLine {
  const { productId, description, kind, unit, tax, qty, source } = line;
  const discount = toCents(line.discount);
  const isShare = origin && discountOfPart(origin, toHundredths(qty)) === discount;
  return {
    ...{ key: newId(), productId, description, kind, unit, tax, qty, source, origin },
    unitPrice: !source && line.unitPrice === listPrice ? null : line.unitPrice,
    discount: isShare ? null : discount > 0 ? line.discount : '',
  };
}

function formOf(type: ComposedType, given: Proposal | Document, place: Place): DocumentForm {
  const { customerId, buyer, pricesIncludeTax, warehouseId } = given;
  return {
    ...blankForm(type, place),
    ...{ customerId, pricesIncludeTax },
    ...(buyer &&
      !customerId && { buyer: { name: buyer.name, taxId: buyer.taxId ?? '', foreignId: buyer.foreignId ?? '' } }),
    ...(warehouseId && place.shop.warehouses.get(warehouseId)?.active && { warehouseId }),
    ecfType: saleTypeOf(given),
    legalTip: 'tip' in given ? toCents(given.tip) > 0 : given.legalTip,
    note: given.note ?? '',
  };
}

function listPriceOf(line: StoredLine, document: Document, { shop, business }: Place): string | undefined {
  const product = shop.products.get(line.productId ?? '');
  const customer: Customer | undefined = shop.customers.get(document.customerId ?? '');
  const isInOurTerms = document.pricesIncludeTax === business.pricesIncludeTax;
  return product && isInOurTerms ? priceOnReceipt(product, customer, saleTypeOf(document), business) : undefined;
}

/** By source line. A source that has nothing left has none. */
function originsIn(type: ComposedType, sources: Document[]): Map<string, ProposedLine['origin']> {
  try {
    return new Map(propose(type, sources).lines.map(({ source, origin }) => [source.lineId, origin]));
  } catch (error) {
    if (error instanceof Refused) return new Map();
    throw error;
  }
}

async function openStored(id: string, place: Place): Promise<Opening> {
  const stored = await place.call(queries.getDocument, { id });
  if (!isComposed(stored.type) || !isEditable(stored)) throw new Refused({ code: 'document_locked' });
  const sources = await fetchSources(place.call, stored.sources);
  const origins = originsIn(stored.type, sources);
  const lines = stored.lines.map((line) =>
    formLine(
      withOwnTax(line, stored.ecfType, place),
      origins.get(line.source?.lineId ?? '') ?? null,
      listPriceOf(line, stored, place),
    ),
  );
  return { form: { ...formOf(stored.type, stored, place), dueOn: stored.dueOn ?? '', lines }, stored, sources };
}

async function openProposal(type: ComposedType, from: string, place: Place): Promise<Opening> {
  const proposal = await place.call(queries.proposeDocument, { type, from });
  const sources = await fetchSources(place.call, proposal.sources);
  const { ecfType: to, pricesIncludeTax } = proposal;
  const lines = proposal.lines.map((line) => {
    const from = sources.find(({ id }) => id === line.source.documentId)?.ecfType ?? to;
    const own = formLine(withOwnTax(line, from, place), line.origin);
    return restated(own, { from, to, pricesIncludeTax }, catalogueOf(place));
  });
  return { form: { ...formOf(type, proposal, place), lines }, stored: undefined, sources };
}

/** A copy keeps its prices, but is taxed at today's rates. */
async function openCopy(type: ComposedType, id: string, place: Place): Promise<Opening> {
  const original = await place.call(queries.getDocument, { id });
  const lines = original.lines.map((line) => {
    const tax = place.shop.products.get(line.productId ?? '')?.tax ?? withOwnTax(line, original.ecfType, place).tax;
    return formLine({ ...line, tax, source: null }, null, listPriceOf(line, original, place));
  });
  return { form: { ...formOf(type, original, place), lines }, stored: undefined, sources: [] };
}

export async function open(request: OpeningRequest, place: Place): Promise<Opening> {
  const { type, id, from, copy, customer = '', paper } = request;
  if (id) return openStored(id, place);
  if (from) return openProposal(type, from, place);
  if (copy) return openCopy(type, copy, place);
  const blank = { ...blankForm(type, place), ...(paper && type === 'invoice' && { paper: { ncf: '', issuedOn: '' } }) };
  const form = changed(blank, withCustomer(blank, undefined, place.shop.customers.get(customer)), catalogueOf(place));
  return { form, stored: undefined, sources: [] };
}

/** The id of a work whose last attempt did reach the server. One that can still take what was typed since is not. */
export async function findLanded(call: Call, works: Unfinished[]): Promise<string | null> {
  const saved = await Promise.all(works.map(({ id }) => fetchDocument(call, id)));
  const landed = works.find(({ revision, total }, index) => {
    const found = saved[index];
    return found && (!isEditable(found) || (found.revision !== revision && toCents(found.total) === total));
  });
  return landed?.id ?? null;
}

export async function reopen(call: Call, resumed: Unfinished): Promise<Opening> {
  const stored = resumed.revision ? await fetchDocument(call, resumed.id) : undefined;
  const sources = await fetchSources(
    call,
    resumed.sourceIds.map((id) => ({ id })),
  );
  return { form: resumed.form, stored, sources, resumed };
}
