export { documentSearchKey } from './insert-document';
export { issueInvoice } from './issue-invoice';
export { getDocument, getDocumentPdf, getDocumentXml, listDocuments } from './queries';
export { loadDocuments } from './records';
