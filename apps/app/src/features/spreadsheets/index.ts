export { ExportButton, ImportExportButtons } from './buttons';
export { ImportScreen } from './import-screen';
