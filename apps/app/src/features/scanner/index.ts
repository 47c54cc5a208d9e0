export { ScannerSheet } from './scanner-sheet';
