import type { Handlers } from '../requests/handlers';
import { setPin } from './accounts';
import { getBusiness, saveBusiness } from './business';
import { addCustomer, listCustomers, saveCustomer } from './customers';
import { getDocument, getDocumentPdf, getDocumentXml, issueInvoice, listDocuments } from './documents';
import { getCertificate, listSequences, recordAuthorization, saveCertificate, saveSequence } from './fiscal';
import { listProducts, saveCategory, saveProduct } from './products';
import { getSalesReport } from './reports';
import { closeShift, getShift, openShift } from './shifts';
import { pull } from './sync';

/** The handler of each command and query that `core` declares. A missing one is a type error. */
export const handlers: Handlers = {
  commands: {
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
  },
  queries: {
    getBusiness,
    listProducts,
    listCustomers,
    getCertificate,
    listSequences,
    getShift,
    listDocuments,
    getDocument,
    getDocumentXml,
    getDocumentPdf,
    getSalesReport,
    pull,
  },
};
