export { approveDiscount, listApprovers } from './approvals';
export { deleteDocument, proposeDocument, saveDocument, voidDocument } from './composing';
export { findInvoice, issueCreditNote } from './credit-notes';
export { documentSearchKey } from './insert-document';
export { concernsBuyer, issueInvoice } from './issue-invoice';
export { findPublicDocument, MISSING_RECEIPT_PAGE, publicLinkOf, receiptPage } from './public-receipt';
export { getDocument, getDocumentPdf, getDocumentXml, listDocuments } from './queries';
export { loadDocuments, toSummary } from './records';
