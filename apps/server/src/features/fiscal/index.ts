export {
  certificateBlock,
  getCertificate,
  issuerOf,
  PRODUCTION,
  recordAuthorization,
  saveCertificate,
} from './certificates';
export type { SigningTerms } from './numbering';
export { enqueue, numberAndSign, type SignedEcf } from './numbering';
export { listSequences, saveSequence, toSequence } from './sequences';
