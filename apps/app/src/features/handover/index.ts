export { EmailSheet } from './email-sheet';
export { type HandoverAction, HandoverButtons } from './handover-buttons';
export { FactsAndPaper, PaperPreview } from './paper-preview';
