import { retireSigningRegister, revokeSigningRegister } from './ending';
import { getSigningSeed, saveSigningRegister } from './enrolment';
import { getLeaseTerms, leaseBlock, reportBlocks } from './leasing';
import { listSigningRegisters } from './list';

export const signingHandlers = {
  commands: { saveSigningRegister, leaseBlock, reportBlocks, retireSigningRegister, revokeSigningRegister },
  queries: { listSigningRegisters, getSigningSeed, getLeaseTerms },
};
