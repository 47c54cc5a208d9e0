export { ExportButton, ImportExportButtons } from './buttons';
export { useLongCall } from './calls';
export { ImportScreen } from './import-screen';
