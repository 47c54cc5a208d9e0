import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { archiveInput, fiscalEntry, fiscalListInput, fiscalOverview, fiscalRecord } from './standing';
import { numberSpan, voiding, voidingInput } from './voidings';

const follows = { method: 'GET', permission: 'fiscal.follow' } as const;
const makesVoiding = { method: 'PUT', permission: 'fiscal.manage', output: voiding, createsOnce: true } as const;

export const issuingCommands = {
  resendDocument: {
    method: 'POST',
    path: 'documents/:id/resend',
    permission: 'fiscal.follow',
    summary: 'Send an undelivered e-CF again now, with the same bytes',
    input: field.byId,
    output: fiscalRecord,
  },
  voidNumbers: {
    ...makesVoiding,
    path: 'voidings/:id',
    summary: 'Void unused numbers for good, and tell DGII (ANECF)',
    input: voidingInput,
  },
  repeatVoiding: {
    ...makesVoiding,
    path: 'repeated-voidings/:id',
    summary: 'Sign and send a new ANECF for the numbers of one that DGII did not take in full',
    input: z.strictObject({ id: field.id, voidingId: field.id }),
  },
} as const satisfies Record<string, Command>;

export const issuingQueries = {
  getFiscalOverview: {
    ...follows,
    path: 'fiscal/overview',
    summary: 'How many e-CF stand where, and since when the oldest has waited',
    input: field.nothing,
    output: fiscalOverview,
  },
  listFiscalEntries: {
    ...follows,
    path: 'fiscal/documents',
    summary: "Fiscal documents with DGII's messages: oldest first while they wait, otherwise newest first",
    input: fiscalListInput,
    output: field.page(fiscalEntry),
  },
  getFiscalRecord: {
    ...follows,
    path: 'fiscal/documents/:id',
    summary: 'Where a document stands with DGII, and its earlier e-CF with their verdicts',
    input: field.byId,
    output: fiscalRecord,
  },
  getEarlierXml: {
    ...follows,
    path: 'fiscal/documents/:id/earlier-xml',
    summary: "One of a document's earlier e-CF, byte for byte",
    input: z.strictObject({ id: field.id, turn: z.coerce.number<number>().int().min(1).max(10_000) }),
    output: 'application/xml',
  },
  listArchiveMonths: {
    ...follows,
    path: 'fiscal/months',
    summary: 'The months that have an archive, newest first, with their number of valid e-CF',
    input: field.nothing,
    output: z.object({ items: z.array(z.object({ month: z.string(), valid: z.number() })) }),
  },
  getArchive: {
    ...follows,
    path: 'fiscal/archive',
    summary: "A month's signed XML and an index of DGII's verdicts, streamed as one zip",
    input: archiveInput,
    output: 'application/zip',
  },
  listVoidings: {
    ...follows,
    path: 'voidings',
    summary: "Voidings of numbers with DGII's answers, newest first",
    input: z.strictObject({ after: field.pageInput.after }),
    output: field.page(voiding),
  },
  listFreedNumbers: {
    ...follows,
    path: 'freed-numbers',
    summary: 'Numbers that DGII freed and that were neither used again nor voided, as many as one voiding takes',
    input: field.nothing,
    output: z.object({ items: z.array(numberSpan) }),
  },
  getVoidingXml: {
    ...follows,
    path: 'voidings/:id/xml',
    summary: 'The signed ANECF, byte for byte',
    input: field.byId,
    output: 'application/xml',
  },
} as const satisfies Record<string, BusinessEndpoint>;
