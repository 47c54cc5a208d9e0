import {
  type Document,
  FIXED_TAXES,
  type FieldErrorCode,
  formatDocumentNumber,
  formatMoney,
  fromHundredths,
  qtyLeft,
  type SaleContext,
  stockShortages,
  type Tax,
} from '@pos/core';
import { fieldErrorText, refusalText, textOf } from '@/i18n';
import { editorText } from '@/i18n/editor';
import type { Bill } from './bill';
import type { DocumentForm, FormLine } from './form';
import { LINE_FIELDS, type LineField, type ReadLine } from './read-line';

/** What a row shows. Plain values, so that typing in one row draws no other. */
export interface LineView extends Pick<ReadLine, 'unitPrice' | 'discount' | 'value'> {
  line: FormLine;
  number: number;
  /** Given when the receipt's type leaves no choice. */
  fixedTax: Tax | undefined;
  hint: string;
  error: string | undefined;
  errorField: LineField | undefined;
}

/** These are how a field looks on the way to being filled in. */
const isUnfinished = (code: FieldErrorCode): boolean => code === 'required' || code === 'not_positive';

/** `isChecked`: the person has tried to save, so what is unfinished now counts as wrong. */
export function lineViews(
  form: DocumentForm,
  bill: Bill,
  { sources, context, isChecked }: { sources: Document[]; context: SaleContext; isChecked: boolean },
): LineView[] {
  const t = textOf(editorText);
  const leaving = bill.lines.map(({ input }) => ({
    productId: (context.sourceOf?.(input?.source)?.documentType !== 'delivery' && input?.productId) || null,
    description: '',
    qty: input?.qty ?? '0',
  }));
  const shortages = new Map(
    stockShortages(form.paper ? [] : leaving, context).map(({ line, available }) => [line, available]),
  );
  return form.lines.flatMap((line, index) => {
    const read = bill.lines[index];
    if (!read) return [];
    const { unitPrice, discount, value, listPrice, problems } = read;
    const source = sources.find(({ id }) => id === line.source?.documentId);
    const available = shortages.get(index);
    const hints = [
      source &&
        source.type !== 'quote' &&
        line.origin &&
        t.left(formatDocumentNumber(source.number ?? 0, source.type), fromHundredths(qtyLeft(line.origin))),
      listPrice && read.input && read.input.unitPrice !== listPrice && t.listPrice(formatMoney(listPrice)),
      available && t.inStock(available),
    ];
    const wrong = LINE_FIELDS.find((name) => problems[name] && (isChecked || !isUnfinished(problems[name])));
    const objection = bill.objections.find((refusal) => 'line' in refusal && refusal.line === index);
    const isOfQuantity = objection?.code === 'more_than_left' || objection?.code === 'insufficient_stock';
    return {
      ...{ line, number: index + 1, unitPrice, discount, value, fixedTax: FIXED_TAXES[form.ecfType] },
      hint: hints.filter(Boolean).join(' · '),
      error: wrong ? fieldErrorText(problems[wrong] ?? '') : objection && refusalText(objection),
      errorField: wrong ?? (isOfQuantity ? 'qty' : undefined),
    };
  });
}

/** The errors of the fields outside the lines, worded. */
export function fieldErrors(bill: Bill, isChecked: boolean): Partial<Record<string, string>> {
  const objected = bill.objections.flatMap((refusal) => (refusal.code === 'invalid_input' ? refusal.errors : []));
  const all = [...Object.entries(bill.problems), ...objected.map(({ field, code }) => [field, code] as const)];
  const t = textOf(editorText);
  const wordsFor = (field: string, code = ''): string => {
    if (field === 'customerId') return t.needsBuyer;
    return field === 'lines' && code === 'required' ? t.needsLines : fieldErrorText(code);
  };
  return Object.fromEntries(
    all.flatMap(([field, code]) => (isChecked || field === 'discount' ? [[field, wordsFor(field, code)]] : [])),
  );
}

/** The first thing that stands in the way, for the foot of the screen: its field may be out of view. */
export function firstRemark(bill: Bill, views: LineView[], isChecked: boolean): string | undefined {
  const t = textOf(editorText);
  const line = views.find(({ error }) => error);
  if (line?.error) return isChecked ? t.fixLine(line.number, line.error) : undefined;
  const objection = bill.objections.find(({ code }) => code !== 'invalid_input');
  if (objection) return refusalText(objection);
  const errors = isChecked ? fieldErrors(bill, true) : {};
  return errors.lines ?? errors.customerId ?? (Object.keys(errors).length > 0 ? t.fixFields : undefined);
}
