import type { Handlers } from '../requests/handlers';
import { checkPin, setPin } from './accounts';
import { backupsHandlers } from './backups';
import { getBusiness, saveBusiness } from './business';
import { certificationHandlers } from './certification';
import { addCustomer, listCustomers, saveCustomer } from './customers';
import {
  approveDiscount,
  deleteDocument,
  findInvoice,
  getDocument,
  getDocumentPdf,
  getDocumentXml,
  issueCreditNote,
  issueDebitNote,
  issueInvoice,
  listApprovers,
  listDocuments,
  proposeDocument,
  saveDocument,
  upgradeInvoice,
  voidDocument,
} from './documents';
import { filingsHandlers } from './filings';
import { getCertificate, listSequences, recordAuthorization, saveCertificate, saveSequence } from './fiscal';
import { issuingHandlers } from './issuing';
import { emailDocument, listEmails } from './mail';
import { paymentsHandlers } from './payments';
import { listProducts, saveCategory, saveProduct } from './products';
import { purchasesHandlers, reissueWithPurchase } from './purchases';
import { receivingHandlers } from './receiving';
import { reportQueries } from './reports';
import { listReviewFlags, resolveFlag } from './review';
import { closeShift, getShift, listDrawers, listShiftEvents, listShifts, openShift, recordShiftEvent } from './shifts';
import { spreadsheetsHandlers } from './spreadsheets';
import { stockHandlers } from './stock';
import { pull } from './sync';
import { taxpayersHandlers } from './taxpayers';
import { teamHandlers } from './team';

/** The handler of each command and query that `core` declares. A missing one is a type error. */
export const handlers: Handlers = {
  commands: {
    ...issuingHandlers.commands,
    ...certificationHandlers.commands,
    ...receivingHandlers.commands,
    ...filingsHandlers.commands,
    ...teamHandlers.commands,
    ...backupsHandlers.commands,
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
    issueDebitNote,
    reissueDocument: reissueWithPurchase,
    upgradeInvoice,
    recordShiftEvent,
    checkPin,
    approveDiscount,
    resolveFlag,
    emailDocument,
  },
  queries: {
    ...issuingHandlers.queries,
    ...certificationHandlers.queries,
    ...receivingHandlers.queries,
    ...filingsHandlers.queries,
    ...reportQueries,
    ...teamHandlers.queries,
    ...backupsHandlers.queries,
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
    pull,
    listShifts,
    listDrawers,
    listShiftEvents,
    listApprovers,
    listReviewFlags,
    listEmails,
  },
};
