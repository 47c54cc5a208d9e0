import {
  assessComposed,
  buyerObjections,
  type Cents,
  type ComposedInput,
  checkSources,
  composedInput,
  type Document,
  ecfTypeFor,
  type FieldErrorCode,
  fieldErrorsOf,
  fromCents,
  hasRequiredBuyer,
  type InvoiceInput,
  invoiceInput,
  MAX_CENTS,
  type PricedSale,
  priceSale,
  type Refusal,
  Refused,
  type SaleContext,
  standsAgainstPaper,
  sumOf,
  toCents,
  unpaidBody,
} from '@pos/core';
import type { DocumentForm } from './form';
import { type ReadLine, readDiscount, readLine } from './read-line';

/** What a draft, a confirmed document and an invoice all say. */
export type Terms = Omit<ComposedInput, 'type' | 'draft' | 'revision'>;

/** The form, read and priced by the rules that the server will apply. */
export interface Bill extends Pick<PricedSale, 'subtotal' | 'taxAmount' | 'tip' | 'total'> {
  lines: ReadLine[];
  discounts: Cents;
  /** Outside the lines, by the API's name for the field. */
  problems: Partial<Record<string, FieldErrorCode>>;
  /** Missing while something typed cannot be read. */
  terms: Terms | undefined;
  paper: InvoiceInput['paper'];
  /** Why it cannot be confirmed. Their `line` counts the form's lines. */
  objections: Refusal[];
}

const NOTHING = { subtotal: 0, taxAmount: 0, tip: 0, total: 0, discounts: 0 };

function refusalsOf(judge: () => Refusal[]): Refusal[] {
  try {
    return judge();
  } catch (error) {
    if (error instanceof Refused) return [error.problem];
    throw error;
  }
}

/** The rules count only the lines that are sent. */
export function inFormOrder(refusal: Refusal, lines: ReadLine[]): Refusal {
  if (!('line' in refusal)) return refusal;
  const sent = lines.flatMap(({ input }, index) => (input ? [index] : []));
  return { ...refusal, line: sent[refusal.line] ?? refusal.line };
}

function objectionsTo(input: ComposedInput, priced: PricedSale, context: SaleContext): Refusal[] {
  if (input.type !== 'invoice') return assessComposed(input, context).objections;
  const body = unpaidBody({ ...input, ecfType: ecfTypeFor(input.ecfType, context.customer) }, priced, context);
  return [...priced.objections, ...buyerObjections(body, body.buyer, priced.total, context.customer)];
}

export const takesForeignId = ({ ecfType }: DocumentForm): boolean =>
  hasRequiredBuyer(ecfType, MAX_CENTS, { taxId: null, foreignId: 'any' });

function typedBuyer(form: DocumentForm): object | null {
  const { name, taxId } = form.buyer;
  const foreignId = (takesForeignId(form) && form.buyer.foreignId.trim()) || undefined;
  return !form.customerId && (name.trim() || taxId.trim() || foreignId) ? { name, taxId, foreignId } : null;
}

const paperInput = invoiceInput.pick({ paper: true });

export function billOf(id: string, form: DocumentForm, sources: Document[], context: SaleContext): Bill {
  const { type, customerId, ecfType, warehouseId, pricesIncludeTax } = form;
  const lines = form.lines.map((line) => readLine(line, form, context));
  const off = readDiscount(
    form.discount,
    sumOf(lines, ({ input, value }) => (input && value) || 0),
  );
  const cart = {
    lines: lines.flatMap(({ input }) => input ?? []),
    discount: fromCents(off.value ?? 0),
    legalTip: form.legalTip,
    pricesIncludeTax,
    ecfType,
  };
  const { data, error } = composedInput.safeParse({
    ...{ ...cart, id, type, draft: true, customerId, warehouseId },
    buyer: typedBuyer(form),
    dueOn: type === 'quote' || type === 'order' ? form.dueOn : null,
    note: form.note.trim() || undefined,
  });
  const onPaper = paperInput.safeParse({ paper: form.paper });
  const paper = onPaper.data?.paper;
  const problems: Bill['problems'] = Object.fromEntries([
    ...[error, onPaper.error]
      .flatMap((found) => (found ? fieldErrorsOf(found) : []))
      .map(({ field, code }) => [field, code]),
    ...(off.problem ? [['discount', off.problem]] : []),
  ]);

  let amounts = NOTHING;
  const objections = [
    ...refusalsOf(() => {
      checkSources({ ...cart, type, customerId }, sources);
      return [];
    }),
    ...refusalsOf(() => {
      const priced = priceSale(cart, context);
      const { subtotal, taxAmount, tip, total } = priced;
      amounts = { subtotal, taxAmount, tip, total, discounts: sumOf(priced.lines, (line) => toCents(line.discount)) };
      return data ? objectionsTo({ ...data, draft: false }, priced, context) : [];
    }),
  ]
    .filter((refusal) => !form.paper || standsAgainstPaper(refusal))
    .map((refusal) => inFormOrder(refusal, lines));

  const isReadable = !off.problem && onPaper.success && lines.every((line) => Object.keys(line.problems).length === 0);
  if (!data || !isReadable) return { ...amounts, lines, problems, objections, paper, terms: undefined };
  const { type: _type, draft: _draft, revision: _revision, ...terms } = data;
  return { ...amounts, lines, problems, objections, paper, terms };
}
