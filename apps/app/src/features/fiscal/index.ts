export { DgiiNotices, useOldestWait } from './dgii-notices';
export { DgiiScreen } from './dgii-screen';
export { FiscalChip, STATUS_LOOKS, statusOf } from './fiscal-chip';
export { FiscalRecordButton } from './record-sheet';
