import { type EcfBody, goesAsSummary, hasRequiredBuyer, type InvoiceBody, sequenceExpires, toCents } from '@pos/core';
import { headerFields, invoiceFields, type Numbering } from './invoice-fields';
import { ECF_LAYOUTS, RFCE_LAYOUT } from './layouts';
import { envelop, type Signer, signatureOf } from './signature';
import { addDgiiEscapes, type Fields, type Layout, writeCanonicalXml } from './xml';

const SECURITY_CODE_LENGTH = 6;

export interface SignedInvoice {
  xml: string;
  securityCode: string;
}

export async function signDocument(layout: Layout, fields: Fields, signer: Signer): Promise<SignedInvoice> {
  const canonical = writeCanonicalXml(layout, fields);
  const signature = await signatureOf(canonical, signer);
  return {
    xml: envelop(addDgiiEscapes(canonical), signature),
    securityCode: signature.value.slice(0, SECURITY_CODE_LENGTH),
  };
}

/** Throws a RangeError rather than spend a number on a document that DGII must reject. */
export async function signInvoice(body: EcfBody, numbering: Numbering, signer: Signer): Promise<SignedInvoice> {
  const { ecfType } = body;
  const { encf } = numbering;
  if (!encf.startsWith(ecfType)) throw new RangeError(`${encf} is not a number of type ${ecfType}`);
  if (sequenceExpires(ecfType) && !numbering.sequenceExpiresOn) {
    throw new RangeError(`${encf} needs the expiry of its range`);
  }
  if (!hasRequiredBuyer(ecfType, toCents(body.total), body.buyer)) {
    throw new RangeError(`${encf} needs the buyer's RNC or cédula`);
  }
  if ((ecfType === 'E33' || ecfType === 'E34') && !body.reference?.ncf)
    throw new RangeError(`${encf} needs the eNCF of its invoice`);
  return signDocument(ECF_LAYOUTS[ecfType], invoiceFields(body, numbering), signer);
}

/** The RFCE, which DGII takes in place of a small consumer invoice. The security code is that invoice's. */
export async function signSummary(
  body: InvoiceBody,
  { encf, securityCode }: { encf: string; securityCode: string },
  signer: Signer,
): Promise<string> {
  if (!goesAsSummary(body.ecfType, toCents(body.total))) throw new RangeError(`${encf} must be sent whole`);
  const fields = { ...headerFields(body, encf), CodigoSeguridadeCF: securityCode };
  return (await signDocument(RFCE_LAYOUT, fields, signer)).xml;
}
