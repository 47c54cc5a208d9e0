import type { ComposedInput } from './api/composing';
import { dayOf } from './calendar';
import { fieldRefusal, type Refusal } from './refusals';
import { type AssessedSale, priceSale, unpaidBody } from './sale';
import { ecfTypeFor, type SaleContext } from './sale-context';

/** A draft promises nothing, so it is kept whatever is wrong with it, short of naming what does not exist. */
function stands(objection: Refusal, { type, draft }: ComposedInput): boolean {
  if (draft) return objection.code === 'unknown_product' || objection.code === 'unknown_customer';
  return objection.code !== 'insufficient_stock' || type === 'delivery';
}

/** Prices and checks a quote, an order, a delivery note or a draft. */
export function assessComposed(input: ComposedInput, context: SaleContext): AssessedSale {
  const priced = priceSale(input, context);
  const body = {
    ...unpaidBody({ ...input, ecfType: ecfTypeFor(input.ecfType, context.customer) }, priced, context),
    dueOn: input.dueOn,
  };
  const { objections } = priced;
  if (input.customerId && !context.customer) objections.push({ code: 'unknown_customer' });
  if (input.type !== 'quote' && !body.buyer) objections.push(fieldRefusal('customerId', 'required'));
  if (input.dueOn && input.dueOn < dayOf(context.issuedAt)) objections.push(fieldRefusal('dueOn', 'date_in_past'));
  return { body, objections: objections.filter((objection) => stands(objection, input)) };
}
