import { z } from 'zod';
import { FISCAL_STATUSES } from '../ecf';
import { pinInput, session, setUpInput, signedIn, signInInput } from './accounts';
import { business, businessInput, PAPERS } from './business';
import { customer, customerInput, quickCustomerInput } from './customers';
import { document, documentSummary, invoiceInput } from './documents';
import type { AccountEndpoint, BusinessEndpoint, Command } from './endpoint';
import * as field from './fields';
import { certificate, certificateInput, sequence, sequenceInput } from './fiscal';
import { category, categoryInput, product, productInput } from './products';
import { periodInput, salesReport } from './reports';
import { closeShiftInput, openShiftInput, shift } from './shifts';
import { pullInput, pullOutput, pushInput, pushOutput } from './sync';

const nothing = z.strictObject({});
const byId = z.strictObject({ id: field.id });
const search = z.strictObject(field.pageInput);

export const accountEndpoints = {
  getSetUp: {
    method: 'GET',
    path: 'setup',
    access: 'public',
    summary: 'Whether the first account is still to be made',
    input: nothing,
    output: z.object({ pending: z.boolean() }),
  },
  setUp: {
    method: 'POST',
    path: 'setup',
    access: 'public',
    summary: 'Make the first account and its business, with the one-time link',
    input: setUpInput,
    output: signedIn,
  },
  signIn: {
    method: 'POST',
    path: 'auth/password',
    access: 'public',
    summary: 'Sign in with a password',
    input: signInInput,
    output: signedIn,
  },
  getSession: {
    method: 'GET',
    path: 'session',
    access: 'signedIn',
    summary: 'The signed-in person and their businesses',
    input: nothing,
    output: session,
  },
  signOut: {
    method: 'DELETE',
    path: 'session',
    access: 'signedIn',
    summary: 'End this session',
    input: nothing,
    output: nothing,
  },
} as const satisfies Record<string, AccountEndpoint>;

export const commands = {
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
    summary: "Close one's own shift with the counted amounts",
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
} as const satisfies Record<string, Command>;
export type CommandName = keyof typeof commands;

export const queries = {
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
    input: search.extend({ shiftId: field.optional(field.id), fiscalStatus: z.enum(FISCAL_STATUSES).optional() }),
    output: field.page(documentSummary),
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
  getSalesReport: {
    method: 'GET',
    path: 'reports/sales',
    permission: 'reports.read',
    summary: 'Sales by day',
    input: periodInput,
    output: salesReport,
  },
  pull: {
    method: 'GET',
    path: 'sync/changes',
    permission: 'member',
    summary: 'What changed since a cursor',
    input: pullInput,
    output: pullOutput,
  },
} as const satisfies Record<string, BusinessEndpoint>;
export type QueryName = keyof typeof queries;

export const push = {
  method: 'POST',
  path: 'sync/commands',
  permission: 'member',
  summary: "Run a device's queued commands, each in its own transaction",
  input: pushInput,
  output: pushOutput,
} as const satisfies BusinessEndpoint;
