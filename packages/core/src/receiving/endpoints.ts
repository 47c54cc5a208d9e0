import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { buyerExchange, exchange } from './exchanges';
import { inboxItem, inboxListInput, inboxRecordInput, inboxRefusalInput, inboxSummary } from './inbox';
import { MAX_ECF_BYTES } from './received-ecf';
import { testReception } from './reception';

const inboxAction = { method: 'POST', permission: 'purchases.write', input: field.byId, output: inboxItem } as const;
const inboxReading = { method: 'GET', permission: 'purchases.write' } as const;

export const receivingCommands = {
  recordReceived: {
    ...inboxAction,
    path: 'inbox/:id/record',
    summary: "Approve a supplier's e-CF and record it as a purchase, or as a note on one",
    input: inboxRecordInput,
  },
  approveReceived: { ...inboxAction, path: 'inbox/:id/approve', summary: "Approve a supplier's e-CF, and no more" },
  refuseReceived: {
    ...inboxAction,
    path: 'inbox/:id/refuse',
    summary: "Refuse a supplier's e-CF, telling DGII and the supplier",
    input: inboxRefusalInput,
  },
  fileReceived: { ...inboxAction, path: 'inbox/:id/file', summary: 'Put an e-CF among those that are done' },
  retryExchange: {
    method: 'POST',
    path: 'exchanges/:id/retry',
    permission: 'fiscal.follow',
    summary: 'Try a delivery, a check or an approval again now',
    input: field.byId,
    output: exchange,
  },
} as const satisfies Record<string, Command>;

export const receivingQueries = {
  /** Not a command: a file that is already in the inbox gives its item again. */
  uploadReceived: {
    ...inboxAction,
    path: 'inbox',
    summary: "Put a supplier's signed e-CF in the inbox",
    input: z.strictObject({ file: field.file }),
    maxFileBytes: MAX_ECF_BYTES,
  },
  listInbox: {
    ...inboxReading,
    path: 'inbox',
    summary: "Search suppliers' e-CF by name, tax id or eNCF, newest first",
    input: inboxListInput,
    output: field.page(inboxSummary),
  },
  countInbox: {
    ...inboxReading,
    path: 'inbox-count',
    summary: 'How many e-CF wait in the inbox, and how many DGII does not confirm',
    input: field.nothing,
    output: z.object({ waiting: z.number(), unconfirmed: z.number() }),
  },
  getReceived: {
    ...inboxReading,
    path: 'inbox/:id',
    summary: "A supplier's e-CF, with the purchase that it would become",
    input: field.byId,
    output: inboxItem,
  },
  getReceivedXml: {
    ...inboxReading,
    path: 'inbox/:id/xml',
    summary: "A supplier's e-CF as it arrived",
    input: field.byId,
    output: 'application/xml',
  },
  getBuyerExchange: {
    method: 'GET',
    path: 'documents/:id/buyer',
    permission: 'documents.read',
    summary: "Whether an e-CF reached its buyer, and the buyer's answers",
    input: field.byId,
    output: buyerExchange,
  },
  listTestReceptions: {
    method: 'GET',
    path: 'test-receptions',
    permission: 'fiscal.manage',
    summary: 'What the reception routes of the test environments were sent, newest first',
    input: field.nothing,
    output: z.object({ items: z.array(testReception) }),
  },
} as const satisfies Record<string, BusinessEndpoint>;
