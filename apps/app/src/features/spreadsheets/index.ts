export { ExportButton, ImportExportButtons, useImportAction } from './buttons';
export { useLongCall } from './calls';
export { ImportScreen } from './import-screen';
