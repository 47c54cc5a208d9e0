export { QrScannerSheet } from './qr-scanner-sheet';
export { ScannerSheet } from './scanner-sheet';
