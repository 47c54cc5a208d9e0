import { z } from 'zod';
import { backupsQueries } from '../backups/endpoints';
import { certificationQueries } from '../certification/endpoints';
import { filingsQueries } from '../filings/endpoints';
import { issuingQueries } from '../issuing/endpoints';
import { paymentsQueries } from '../payments/endpoints';
import { purchasesQueries } from '../purchases/endpoints';
import { receivingQueries } from '../receiving/endpoints';
import { reportsQueries } from '../reports/endpoints';
import { spreadsheetsQueries } from '../spreadsheets/endpoints';
import { stockQueries } from '../stock/endpoints';
import { taxpayersQueries } from '../taxpayers/endpoints';
import { teamQueries } from '../team/endpoints';
import { business, PAPERS } from './business';
import { documentListInput, proposal, proposalInput } from './composing';
import { invoiceLookupInput } from './credit-notes';
import { customer } from './customers';
import { document, documentSummary } from './documents';
import { email } from './emails';
import type { BusinessEndpoint } from './endpoint';
import * as field from './fields';
import { byId, nothing, search } from './fields';
import { certificate, sequence } from './fiscal';
import { product } from './products';
import { reviewFlag, reviewListInput } from './review';
import { drawer, shift, shiftEvent, shiftListInput } from './shifts';
import { pullInput, pullOutput } from './sync';

export const queries = {
  ...issuingQueries,
  ...certificationQueries,
  ...receivingQueries,
  ...filingsQueries,
  ...reportsQueries,
  ...teamQueries,
  ...backupsQueries,
  ...stockQueries,
  ...purchasesQueries,
  ...paymentsQueries,
  ...spreadsheetsQueries,
  ...taxpayersQueries,
  getBusiness: {
    method: 'GET',
    path: 'profile',
    permission: 'member',
    summary: "The business's data and fiscal status",
    input: nothing,
    output: business,
  },
  listProducts: {
    method: 'GET',
    path: 'products',
    permission: 'products.read',
    summary: 'Search products by name, SKU or barcode',
    input: search,
    output: field.page(product),
  },
  listCustomers: {
    method: 'GET',
    path: 'customers',
    permission: 'customers.read',
    summary: 'Search customers by name, tax id or phone',
    input: search,
    output: field.page(customer),
  },
  getCertificate: {
    method: 'GET',
    path: 'certificate',
    permission: 'fiscal.manage',
    summary: 'Whose the current certificate is, and until when',
    input: nothing,
    output: z.object({ certificate: certificate.nullable() }),
  },
  listSequences: {
    method: 'GET',
    path: 'sequences',
    permission: 'member',
    summary: 'The ranges of e-CF numbers',
    input: nothing,
    output: z.object({ items: z.array(sequence) }),
  },
  getShift: {
    method: 'GET',
    path: 'shifts/:id',
    permission: 'member',
    summary: "One's own shift, or any for roles that may",
    input: byId,
    output: shift,
  },
  listDocuments: {
    method: 'GET',
    path: 'documents',
    permission: 'documents.read',
    summary: 'Search documents by number, eNCF or buyer, newest first',
    input: documentListInput,
    output: field.page(documentSummary),
  },
  proposeDocument: {
    method: 'GET',
    path: 'document-proposal',
    permission: 'invoices.compose',
    summary: "What is left of some documents, as the lines of the next. An order's invoice includes its delivery notes",
    input: proposalInput,
    output: proposal,
  },
  findInvoice: {
    method: 'GET',
    path: 'invoice-lookup',
    permission: 'documents.read',
    summary: 'The invoice with a number or eNCF, among those that one may read',
    input: invoiceLookupInput,
    output: document,
  },
  getDocument: {
    method: 'GET',
    path: 'documents/:id',
    permission: 'documents.read',
    summary: 'A document with its current fiscal status',
    input: byId,
    output: document,
  },
  getDocumentXml: {
    method: 'GET',
    path: 'documents/:id/xml',
    permission: 'documents.read',
    summary: 'The signed e-CF, byte for byte',
    input: byId,
    output: 'application/xml',
  },
  getDocumentPdf: {
    method: 'GET',
    path: 'documents/:id/pdf',
    permission: 'documents.read',
    summary: 'The printed form',
    input: byId.extend({ paper: z.enum(PAPERS).default('letter') }),
    output: 'application/pdf',
  },
  pull: {
    method: 'GET',
    path: 'sync/changes',
    permission: 'member',
    summary: 'What changed since a cursor',
    input: pullInput,
    output: pullOutput,
  },
  listShifts: {
    method: 'GET',
    path: 'shifts',
    permission: 'shifts.readAll',
    summary: "Everyone's shifts, newest first",
    input: shiftListInput,
    output: field.page(shift),
  },
  listDrawers: {
    method: 'GET',
    path: 'drawers',
    permission: 'member',
    summary: 'The open shifts that one may put cash into or take it from',
    input: nothing,
    output: z.object({ items: z.array(drawer) }),
  },
  listShiftEvents: {
    method: 'GET',
    path: 'shifts/:id/events',
    permission: 'member',
    summary: "A shift's cash moves, removed lines and abandoned tickets, in order",
    input: byId.extend({ after: field.pageInput.after }),
    output: field.page(shiftEvent),
  },
  listApprovers: {
    method: 'GET',
    path: 'discount-approvers',
    permission: 'invoices.issue',
    summary: 'The administrators who have a PIN',
    input: nothing,
    output: z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
  listReviewFlags: {
    method: 'GET',
    path: 'review',
    permission: 'sales.review',
    summary: 'What tills completed offline that the server would have refused, newest first',
    input: reviewListInput,
    output: field.page(reviewFlag).extend({ openCount: z.number() }),
  },
  listEmails: {
    method: 'GET',
    path: 'documents/:id/emails',
    permission: 'documents.read',
    summary: 'The e-mails of a document, newest first',
    input: byId,
    output: z.object({ items: z.array(email) }),
  },
} as const satisfies Record<string, BusinessEndpoint>;
export type QueryName = keyof typeof queries;
