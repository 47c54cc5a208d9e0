import { type Page, toPrintableHtml } from '@pos/receipts';
import { printAsync } from 'expo-print';

/** Through the system's print dialog. */
export async function printPages(pages: Page[]): Promise<void> {
  await printAsync({ html: toPrintableHtml(pages), width: pages[0]?.width, height: pages[0]?.height });
}

/** Null where the app cannot reach a serial printer. */
export const sendToSerialPrinter: ((makeBytes: () => Promise<Uint8Array>) => Promise<void>) | null = null;

/** A phone's share sheet takes the PDF itself. */
export const sharesFiles = (): boolean => true;
