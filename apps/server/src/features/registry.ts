import type { Handlers } from '../requests/handlers';
import { checkPin, setPin } from './accounts';
import { getBusiness, saveBusiness } from './business';
import { addCustomer, listCustomers, saveCustomer } from './customers';
import {
  approveDiscount,
  deleteDocument,
  findInvoice,
  getDocument,
  getDocumentPdf,
  getDocumentXml,
  issueCreditNote,
  issueInvoice,
  listApprovers,
  listDocuments,
  proposeDocument,
  saveDocument,
  voidDocument,
} from './documents';
import { getCertificate, listSequences, recordAuthorization, saveCertificate, saveSequence } from './fiscal';
import { emailDocument, listEmails } from './mail';
import { paymentsHandlers } from './payments';
import { listProducts, saveCategory, saveProduct } from './products';
import { purchasesHandlers } from './purchases';
import { getSalesReport } from './reports';
import { listReviewFlags, resolveFlag } from './review';
import { closeShift, getShift, listDrawers, listShiftEvents, listShifts, openShift, recordShiftEvent } from './shifts';
import { spreadsheetsHandlers } from './spreadsheets';
import { stockHandlers } from './stock';
import { pull } from './sync';
import { taxpayersHandlers } from './taxpayers';

/** The handler of each command and query that `core` declares. A missing one is a type error. */
export const handlers: Handlers = {
  commands: {
    ...stockHandlers.commands,
    ...purchasesHandlers.commands,
    ...paymentsHandlers.commands,
    ...spreadsheetsHandlers.commands,
    ...taxpayersHandlers.commands,
    saveBusiness,
    setPin,
    saveCategory,
    saveProduct,
    saveCustomer,
    addCustomer,
    saveCertificate,
    saveSequence,
    recordAuthorization,
    openShift,
    closeShift,
    issueInvoice,
    saveDocument,
    deleteDocument,
    voidDocument,
    issueCreditNote,
    recordShiftEvent,
    checkPin,
    approveDiscount,
    resolveFlag,
    emailDocument,
  },
  queries: {
    ...stockHandlers.queries,
    ...purchasesHandlers.queries,
    ...paymentsHandlers.queries,
    ...spreadsheetsHandlers.queries,
    ...taxpayersHandlers.queries,
    getBusiness,
    listProducts,
    listCustomers,
    getCertificate,
    listSequences,
    getShift,
    listDocuments,
    proposeDocument,
    findInvoice,
    getDocument,
    getDocumentXml,
    getDocumentPdf,
    getSalesReport,
    pull,
    listShifts,
    listDrawers,
    listShiftEvents,
    listApprovers,
    listReviewFlags,
    listEmails,
  },
};
