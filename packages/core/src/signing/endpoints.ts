import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { certificate } from '../api/fiscal';
import { leaseInput, numberBlock } from './blocks';
import { blocksReportInput, leaseTerms, retirementInput, signingOverview, signingRegisterInput } from './registers';

export const signingCommands = {
  saveSigningRegister: {
    method: 'PUT',
    path: 'signing-registers/:id',
    permission: 'fiscal.manage',
    summary: 'Make the calling device a signing register, or give it a new certificate, once DGII takes its signature',
    input: signingRegisterInput,
    output: z.object({ certificate, terms: leaseTerms }),
  },
  leaseBlock: {
    method: 'PUT',
    path: 'number-blocks/:id',
    permission: 'invoices.issue',
    summary: 'Lease the calling signing register a block of numbers from the end of a range',
    input: leaseInput,
    output: numberBlock,
    createsOnce: true,
  },
  reportBlocks: {
    method: 'POST',
    path: 'signing-registers/:id/report',
    permission: 'invoices.issue',
    summary: "Tell the server where the calling device's blocks stand, after a restore or to give them up",
    input: blocksReportInput,
    output: leaseTerms,
  },
  retireSigningRegister: {
    method: 'POST',
    path: 'signing-registers/:id/retire',
    permission: 'fiscal.manage',
    summary: 'End the calling signing register, and void its unused numbers',
    input: retirementInput,
    output: z.object({ voided: z.number() }),
  },
  revokeSigningRegister: {
    method: 'POST',
    path: 'signing-registers/:id/revoke',
    permission: 'fiscal.manage',
    summary: 'End a lost signing register, and sign its device out. Its numbers are never used again',
    input: field.byId,
    output: z.object({}),
  },
} as const satisfies Record<string, Command>;

export const signingQueries = {
  listSigningRegisters: {
    method: 'GET',
    path: 'signing-registers',
    permission: 'fiscal.manage',
    summary: 'Signing registers, with what became of their numbers',
    input: field.nothing,
    output: signingOverview,
  },
  getSigningSeed: {
    method: 'GET',
    path: 'signing-seed',
    permission: 'fiscal.manage',
    summary: 'A seed from DGII, in canonical form, for a device to sign',
    input: field.nothing,
    output: z.object({ seed: z.string() }),
  },
  getLeaseTerms: {
    method: 'GET',
    path: 'signing-registers/:id/terms',
    permission: 'invoices.issue',
    summary: "The server's record of the calling signing register's blocks",
    input: field.byId,
    output: leaseTerms,
  },
} as const satisfies Record<string, BusinessEndpoint>;
