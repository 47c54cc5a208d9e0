export type { DgiiAnswer } from './answer';
export { type ApprovalAnswer, sendApproval } from './approvals';
export { DgiiClient } from './client';
export { findListing, type Listing } from './directory';
export { DgiiFailure } from './failure';
export { type OpenedCertificate, openP12 } from './p12';
export type { DgiiIssuer } from './sessions';
export { createSigner } from './signer';
