export { EmailSheet } from './email-sheet';
export { HandoverButtons } from './handover-buttons';
export { FactsAndPaper, PaperPreview } from './paper-preview';
