import {
  amountsByTax,
  type Day,
  type DocumentLine,
  type EcfBody,
  fiscalDayOf,
  formatDay,
  formatFiscalTime,
  fromCents,
  type InvoiceBody,
  type ItemKind,
  isLateCreditNote,
  LEGAL_TIP_PERCENT,
  lineValue,
  MODIFICATIONS,
  PAYMENT_METHODS,
  type PaymentMethod,
  sumOf,
  type Tax,
  tenderedBy,
  toCents,
  UNITS,
} from '@pos/core';
import type { Fields } from './xml';

export interface Numbering {
  encf: string;
  sequenceExpiresOn: Day | null;
  signedAt: Date;
}

const TAX_CODES: Record<Tax, string> = { '18': '1', '16': '2', '0': '3', exempt: '4' };
const KIND_CODES: Record<ItemKind, string> = { goods: '1', service: '2' };
/** Credit in favour is 8, other forms: it may come of advances as well as of credit notes, which alone would be 7. */
const PAYMENT_CODES: Record<PaymentMethod, string> = {
  cash: '1',
  transfer: '2',
  card: '3',
  credit: '4',
  storeCredit: '8',
};
const TERMS_CODES = { paid: '1', credit: '2', free: '3' };
const WITHHOLDING_AGENT = '1';
const LEGAL_TIP_CODE = '001';
const INCOME_FROM_OPERATIONS = '01';
/** The schemas require a buyer element even on an anonymous sale, and DGII refuses an empty one. */
export const ANONYMOUS_BUYER = 'CONSUMIDOR FINAL';

const fiscalDate = (day: Day): string => formatDay(day, '-');
export const issueDate = (body: EcfBody): string => fiscalDate(fiscalDayOf(body));

function paymentFields(body: EcfBody): Fields {
  const { payments, total } = body;
  // A replacement may be issued after the sale fell due, and DGII refuses a due date before the issue.
  const dueOn = body.dueOn && body.dueOn < fiscalDayOf(body) ? fiscalDayOf(body) : body.dueOn;
  const netOfChange = payments.map(({ method, amount }) => ({ method, amount: toCents(amount) }));
  return {
    TipoPago: TERMS_CODES[dueOn ? 'credit' : toCents(total) === 0 ? 'free' : 'paid'],
    FechaLimitePago: dueOn && fiscalDate(dueOn),
    FormaDePago: PAYMENT_METHODS.flatMap((method) => {
      const paid = tenderedBy(netOfChange, method);
      return paid > 0 ? { FormaPago: PAYMENT_CODES[method], MontoPago: fromCents(paid) } : [];
    }),
  };
}

/** Sums of the lines' cents, so that the XML agrees with the till, the receipt and the reports. */
function totalFields({ lines, pricesIncludeTax, total }: InvoiceBody): Fields {
  const fields: Record<string, string> = { MontoTotal: total };
  const groups = amountsByTax(lines);
  for (const { tax, subtotal, taxAmount } of groups) {
    if (tax === 'exempt') {
      fields.MontoExento = fromCents(subtotal);
      continue;
    }
    fields[`MontoGravadoI${TAX_CODES[tax]}`] = fromCents(subtotal);
    fields[`ITBIS${TAX_CODES[tax]}`] = tax;
    fields[`TotalITBIS${TAX_CODES[tax]}`] = fromCents(taxAmount);
  }
  const taxed = groups.filter(({ tax }) => tax !== 'exempt');
  if (taxed.length > 0) {
    fields.IndicadorMontoGravado = pricesIncludeTax ? '1' : '0';
    fields.MontoGravadoTotal = fromCents(sumOf(taxed, (group) => group.subtotal));
    fields.TotalITBIS = fromCents(sumOf(taxed, (group) => group.taxAmount));
  }
  return fields;
}

function tipFields({ tip }: InvoiceBody): Fields {
  if (toCents(tip) === 0) return {};
  const rate = String(LEGAL_TIP_PERCENT);
  return {
    MontoImpuestoAdicional: tip,
    TipoImpuesto: LEGAL_TIP_CODE,
    TasaImpuestoAdicional: rate,
    OtrosImpuestosAdicionales: tip,
  };
}

function itemFields(line: DocumentLine, index: number, { pricesIncludeTax, tip }: InvoiceBody): Fields {
  const discount = toCents(line.discount) > 0 ? line.discount : null;
  return {
    NumeroLinea: String(index + 1),
    IndicadorFacturacion: TAX_CODES[line.tax],
    ...(line.withheld && {
      IndicadorAgenteRetencionoPercepcion: WITHHOLDING_AGENT,
      MontoITBISRetenido: line.withheld.itbis,
      // Income tax is withheld only on services.
      MontoISRRetenido: line.kind === 'service' ? line.withheld.isr : null,
    }),
    NombreItem: line.description,
    IndicadorBienoServicio: KIND_CODES[line.kind],
    CantidadItem: line.qty,
    UnidadMedida: String(UNITS[line.unit].code),
    PrecioUnitarioItem: line.unitPrice,
    DescuentoMonto: discount,
    SubDescuento: discount ? [{ TipoSubDescuento: '$', MontoSubDescuento: discount }] : [],
    TipoImpuesto: toCents(tip) > 0 ? LEGAL_TIP_CODE : null,
    MontoItem: lineValue(line, pricesIncludeTax),
  };
}

function referenceFields(body: EcfBody): Fields {
  const { reference, modifies } = body;
  if (!reference) return {};
  return {
    IndicadorNotaCredito: (modifies?.late ?? isLateCreditNote(reference.issuedOn, fiscalDayOf(body))) ? '1' : '0',
    NCFModificado: reference.ncf,
    FechaNCFModificado: fiscalDate(reference.issuedOn),
    CodigoModificacion: MODIFICATIONS[reference.kind].code,
    RazonModificacion: reference.reason,
    // An E43 names nobody, so neither does the note that annuls it.
    ...(reference.ncf?.startsWith('E43') && { RazonSocialComprador: null }),
  };
}

function withholdingFields({ lines }: InvoiceBody): Fields {
  const withheld = lines.flatMap((line) => line.withheld ?? []);
  const sum = (tax: 'itbis' | 'isr'): string => fromCents(sumOf(withheld, (amounts) => toCents(amounts[tax])));
  if (withheld.length === 0) return {};
  const hasServices = lines.some(({ kind }) => kind === 'service');
  return { TotalITBISRetenido: sum('itbis'), TotalISRRetencion: hasServices ? sum('isr') : null };
}

/** What an invoice and its summary have in common. */
export function headerFields(body: InvoiceBody, encf: string): Fields {
  const { issuer, buyer } = body;
  return {
    Version: '1.0',
    TipoeCF: body.ecfType.slice(1),
    eNCF: encf,
    TipoIngresos: INCOME_FROM_OPERATIONS,
    RNCEmisor: issuer.rnc,
    RazonSocialEmisor: issuer.legalName,
    NombreComercial: issuer.tradeName,
    DireccionEmisor: issuer.address,
    TelefonoEmisor: issuer.phone,
    FechaEmision: issueDate(body),
    RNCComprador: buyer?.taxId ?? null,
    IdentificadorExtranjero: buyer?.foreignId ?? null,
    RazonSocialComprador: buyer?.name ?? ANONYMOUS_BUYER,
    ...paymentFields(body),
    ...totalFields(body),
    ...tipFields(body),
  };
}

/** Everything that the document can say. Its type's layout takes what that type admits. */
export function invoiceFields(body: EcfBody, { encf, sequenceExpiresOn, signedAt }: Numbering): Fields {
  return {
    ...headerFields(body, encf),
    ...referenceFields(body),
    ...withholdingFields(body),
    FechaVencimientoSecuencia: sequenceExpiresOn && fiscalDate(sequenceExpiresOn),
    Item: body.lines.map((line, index) => itemFields(line, index, body)),
    FechaHoraFirma: formatFiscalTime(signedAt),
  };
}
