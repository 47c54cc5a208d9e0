import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { purchase, purchaseListInput, purchaseSummary } from './records';
import {
  purchaseCorrectionInput,
  purchaseInput,
  purchaseVoidInput,
  supplierNoteCorrectionInput,
  supplierNoteInput,
} from './schemas';
import { supplier, supplierInput, supplierListInput, supplierSummary } from './suppliers';

export const purchasesCommands = {
  saveSupplier: {
    method: 'PUT',
    path: 'suppliers/:id',
    permission: 'purchases.write',
    summary: 'Create or replace a supplier',
    input: supplierInput,
    output: supplier,
  },
  recordPurchase: {
    method: 'PUT',
    path: 'purchases/:id',
    permission: 'purchases.write',
    summary: 'Record a purchase, an expense or a debit note, on credit or paid at once, and issue its E41, E43 or E47',
    input: purchaseInput,
    output: purchase,
    createsOnce: true,
  },
  correctPurchase: {
    method: 'POST',
    path: 'purchases/:id/correct',
    permission: 'purchases.write',
    summary: 'Replace a purchase, with its stock, costs and balance following',
    input: purchaseCorrectionInput,
    output: purchase,
  },
  voidPurchase: {
    method: 'POST',
    path: 'purchases/:id/void',
    permission: 'purchases.write',
    summary: "Void a purchase or a supplier's note that was entered by mistake",
    input: purchaseVoidInput,
    output: purchase,
  },
  recordSupplierNote: {
    method: 'PUT',
    path: 'supplier-notes/:id',
    permission: 'purchases.write',
    summary: "Record a supplier's credit note against a purchase",
    input: supplierNoteInput,
    output: purchase,
    createsOnce: true,
  },
  correctSupplierNote: {
    method: 'POST',
    path: 'supplier-notes/:id/correct',
    permission: 'purchases.write',
    summary: "Replace a supplier's credit note",
    input: supplierNoteCorrectionInput,
    output: purchase,
  },
} as const satisfies Record<string, Command>;

export const purchasesQueries = {
  listSuppliers: {
    method: 'GET',
    path: 'suppliers',
    permission: 'purchases.write',
    summary: 'Search suppliers by name, tax id or phone',
    input: supplierListInput,
    output: field.page(supplierSummary),
  },
  getSupplier: {
    method: 'GET',
    path: 'suppliers/:id',
    permission: 'purchases.write',
    summary: 'A supplier, with its agreed prices',
    input: field.byId,
    output: supplier,
  },
  listPurchases: {
    method: 'GET',
    path: 'purchases',
    permission: 'purchases.write',
    summary: "Search purchases, expenses and suppliers' notes by supplier, NCF or description, newest first",
    input: purchaseListInput,
    output: field.page(purchaseSummary),
  },
  getPurchase: {
    method: 'GET',
    path: 'purchases/:id',
    permission: 'purchases.write',
    summary: "A purchase, an expense or a supplier's note, with its notes and its history",
    input: field.byId,
    output: purchase,
  },
} as const satisfies Record<string, BusinessEndpoint>;
