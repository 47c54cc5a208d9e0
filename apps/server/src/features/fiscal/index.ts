export {
  certificateBlock,
  getCertificate,
  issuerOf,
  PRODUCTION,
  recordAuthorization,
  refuseFailedSignIn,
  saveCertificate,
} from './certificates';
export type { SigningTerms } from './numbering';
export { enqueue, insertEcf, numberAndSign, rangeHolding, type SignedEcf } from './numbering';
export { confirmRejection } from './second-look';
export { listSequences, loadSequences, saveSequence, toSequence } from './sequences';
