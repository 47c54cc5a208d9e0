import type { Descriptions, NoFacts } from '../refusal-types';

/** Why the server did not keep an e-CF that a register signed. */
export type SignedEcfFault = 'lease' | 'number_taken' | 'certificate' | 'signature' | 'content' | 'time';

export interface SigningRefusals {
  signing_unauthorized: NoFacts;
  signing_needs_app: NoFacts;
  signing_needs_https: NoFacts;
  signing_register_ended: NoFacts;
  no_numbers_to_lease: NoFacts;
  storage_not_persistent: NoFacts;
  till_locked: NoFacts;
  signed_ecf_replaced: { encf: string; fault: SignedEcfFault };
  signed_by_revoked: { encf: string };
}

const FAULTS: Record<SignedEcfFault, string> = {
  lease: 'its number was not leased to the register',
  number_taken: 'its number was already used or voided',
  certificate: "its certificate is not the register's, or was not in force",
  signature: 'its signature does not verify',
  time: 'it is dated days ahead',
  content: 'it does not say what the sale says',
};

export const signingRefusals: Descriptions<SigningRefusals> = {
  signing_unauthorized: [409, "A register can sign once DGII's authorisation is recorded"],
  signing_needs_app: [409, 'This is done in the app, on the device that signs'],
  signing_needs_https: [409, 'A browser keeps a key only for a page that is served over HTTPS'],
  signing_register_ended: [409, 'This register no longer signs'],
  no_numbers_to_lease: [409, 'No more numbers can be leased to this register now'],
  storage_not_persistent: [409, 'The browser has not granted persistent storage'],
  till_locked: [409, 'The till is locked'],
  signed_ecf_replaced: [409, ({ encf, fault }) => `The register's e-CF ${encf} was not kept: ${FAULTS[fault]}`],
  signed_by_revoked: [409, ({ encf }) => `${encf} came from a register that has been revoked`],
};

export const signingFieldErrors = {
  number_leased: 'takes in numbers that were leased to a signing register',
} as const;
