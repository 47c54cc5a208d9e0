import { backupsCommands } from '../backups/endpoints';
import { certificationCommands } from '../certification/endpoints';
import { filingsCommands } from '../filings/endpoints';
import { issuingCommands } from '../issuing/endpoints';
import { paymentsCommands } from '../payments/endpoints';
import { purchasesCommands } from '../purchases/endpoints';
import { receivingCommands } from '../receiving/endpoints';
import { signingCommands } from '../signing/endpoints';
import { spreadsheetsCommands } from '../spreadsheets/endpoints';
import { stockCommands } from '../stock/endpoints';
import { taxpayersCommands } from '../taxpayers/endpoints';
import { teamCommands } from '../team/endpoints';
import { pinInput } from './accounts';
import { business, businessInput } from './business';
import { composedInput, revisionInput } from './composing';
import { creditNoteInput } from './credit-notes';
import { customer, customerInput, quickCustomerInput } from './customers';
import { debitNoteInput } from './debit-notes';
import { document } from './documents';
import { email, emailInput } from './emails';
import type { BusinessEndpoint, Command } from './endpoint';
import { nothing } from './fields';
import { certificate, certificateInput, sequence, sequenceInput } from './fiscal';
import { discountApprovalInput, invoiceInput } from './invoices';
import { category, categoryInput, product, productInput } from './products';
import { reissueInput, upgradeInput } from './reissues';
import { resolveFlagInput } from './review';
import { closeShiftInput, openShiftInput, shift, shiftEvent, shiftEventInput } from './shifts';
import { pushInput, pushOutput } from './sync';

export const commands = {
  ...issuingCommands,
  ...certificationCommands,
  ...receivingCommands,
  ...filingsCommands,
  ...teamCommands,
  ...signingCommands,
  ...backupsCommands,
  ...stockCommands,
  ...purchasesCommands,
  ...paymentsCommands,
  ...spreadsheetsCommands,
  ...taxpayersCommands,
  saveBusiness: {
    method: 'PUT',
    path: 'profile',
    permission: 'business.manage',
    summary: "Save the business's data and defaults",
    input: businessInput,
    output: business,
  },
  setPin: {
    method: 'PUT',
    path: 'pin',
    permission: 'till.use',
    summary: "Choose or change one's own PIN",
    input: pinInput,
    output: nothing,
    secrets: ['pin', 'password'],
  },
  saveCategory: {
    method: 'PUT',
    path: 'categories/:id',
    permission: 'products.write',
    summary: 'Create or replace a category',
    input: categoryInput,
    output: category,
  },
  saveProduct: {
    method: 'PUT',
    path: 'products/:id',
    permission: 'products.write',
    summary: 'Create or replace a product',
    input: productInput,
    output: product,
  },
  saveCustomer: {
    method: 'PUT',
    path: 'customers/:id',
    permission: 'customers.write',
    summary: 'Create or replace a customer',
    input: customerInput,
    output: customer,
  },
  addCustomer: {
    method: 'PUT',
    path: 'quick-customers/:id',
    permission: 'customers.create',
    summary: 'Create a customer at the till, without credit',
    input: quickCustomerInput,
    output: customer,
    createsOnce: true,
    worksOffline: true,
  },
  saveCertificate: {
    method: 'PUT',
    path: 'certificate',
    permission: 'fiscal.manage',
    summary: 'Upload or renew the digital certificate',
    input: certificateInput,
    output: certificate,
    secrets: ['file', 'password'],
  },
  saveSequence: {
    method: 'PUT',
    path: 'sequences/:id',
    permission: 'fiscal.manage',
    summary: 'Enter or edit a range of e-CF numbers',
    input: sequenceInput,
    output: sequence,
  },
  recordAuthorization: {
    method: 'POST',
    path: 'authorization',
    permission: 'fiscal.manage',
    summary: "Record DGII's authorisation, after signing in to DGII. It cannot be undone",
    input: nothing,
    output: business,
  },
  openShift: {
    method: 'PUT',
    path: 'shifts/:id',
    permission: 'till.use',
    summary: 'Open a shift',
    input: openShiftInput,
    output: shift,
    createsOnce: true,
    worksOffline: true,
    secrets: ['pin'],
  },
  closeShift: {
    method: 'POST',
    path: 'shifts/:id/close',
    permission: 'till.use',
    summary: "Close a shift with the counted amounts: one's own, or any for an administrator",
    input: closeShiftInput,
    output: shift,
    worksOffline: true,
  },
  issueInvoice: {
    method: 'PUT',
    path: 'invoices/:id',
    permission: 'invoices.issue',
    summary: 'Make a sale, and its e-CF if the business is authorized',
    input: invoiceInput,
    output: document,
    createsOnce: true,
    worksOffline: true,
  },
  saveDocument: {
    method: 'PUT',
    path: 'documents/:id',
    permission: 'invoices.compose',
    summary: 'Create or replace a quote, an order or a draft, or confirm a delivery note',
    input: composedInput,
    output: document,
  },
  deleteDocument: {
    method: 'POST',
    path: 'documents/:id/delete',
    permission: 'invoices.compose',
    summary: 'Delete a draft, or a quote or order from which nothing was made',
    input: revisionInput,
    output: nothing,
  },
  voidDocument: {
    method: 'POST',
    path: 'documents/:id/void',
    permission: 'invoices.compose',
    summary: 'Give up what is left of a quote or order, or take back an unbilled delivery note',
    input: revisionInput,
    output: document,
  },
  issueCreditNote: {
    method: 'PUT',
    path: 'credit-notes/:id',
    permission: 'creditNotes.issue',
    summary: 'Take back all or part of an invoice, with an E34 if that was fiscal',
    input: creditNoteInput,
    output: document,
    createsOnce: true,
  },
  issueDebitNote: {
    method: 'PUT',
    path: 'debit-notes/:id',
    permission: 'debitNotes.issue',
    summary: 'Add charges to an invoice, with an E33 if that was fiscal',
    input: debitNoteInput,
    output: document,
    createsOnce: true,
  },
  reissueDocument: {
    method: 'POST',
    path: 'documents/:id/reissue',
    permission: 'fiscal.follow',
    summary: 'Give a corrected e-CF to a document that DGII rejected',
    input: reissueInput,
    output: document,
  },
  upgradeInvoice: {
    method: 'POST',
    path: 'documents/:id/upgrade',
    permission: 'ecf.upgrade',
    summary: 'Give an E31 in place of an accepted E32',
    input: upgradeInput,
    output: document,
  },
  recordShiftEvent: {
    method: 'PUT',
    path: 'shift-events/:id',
    permission: 'till.use',
    summary: "Record cash in or out, a removed line or an abandoned ticket in one's own shift",
    input: shiftEventInput,
    output: shiftEvent,
    createsOnce: true,
    worksOffline: true,
  },
  checkPin: {
    method: 'POST',
    path: 'pin/check',
    permission: 'till.use',
    summary: "Check one's own PIN, to unlock a till",
    input: pinInput.pick({ pin: true }),
    output: nothing,
    secrets: ['pin'],
  },
  approveDiscount: {
    method: 'PUT',
    path: 'discount-approvals/:id',
    permission: 'invoices.issue',
    summary: "Lift the discount cap for one sale, with an administrator's PIN",
    input: discountApprovalInput,
    output: nothing,
    secrets: ['pin'],
  },
  resolveFlag: {
    method: 'POST',
    path: 'review/:id/resolve',
    permission: 'sales.review',
    summary: 'Take a flag off the review list, repairing its sale if it needs that',
    input: resolveFlagInput,
    output: nothing,
  },
  emailDocument: {
    method: 'PUT',
    path: 'emails/:id',
    permission: 'documents.read',
    summary: "Send a document's PDF by e-mail",
    input: emailInput,
    output: email,
    createsOnce: true,
  },
} as const satisfies Record<string, Command>;
export type CommandName = keyof typeof commands;

export const push = {
  method: 'POST',
  path: 'sync/commands',
  permission: 'member',
  summary: "Run a device's queued commands, each in its own transaction",
  input: pushInput,
  output: pushOutput,
} as const satisfies BusinessEndpoint;
