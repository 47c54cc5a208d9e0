export * from './certification';
export { DGII_HOSTS, type DgiiHosts, serviceUrl } from './hosts';
export type { Numbering } from './invoice-fields';
export { qrUrl, qrUrlOfFields } from './qr';
export { signAcknowledgement, signApproval } from './replies';
export { line606, line607, lines608, refuseTooManyRecords, returnFile } from './returns';
export { type SignedInvoice, signInvoice, signSummary } from './sign-invoice';
export { signVoiding } from './sign-voiding';
export { readSignature, type Signer, signCanonicalXml } from './signature';
