export type { DgiiAnswer } from './answer';
export { DgiiClient } from './client';
export { DgiiFailure } from './failure';
export { type OpenedCertificate, openP12 } from './p12';
export type { DgiiIssuer } from './sessions';
export { createSigner } from './signer';
