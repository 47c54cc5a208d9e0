import { type Page, toPrintableHtml } from '@pos/receipts';

interface SerialPort {
  open(options: { baudRate: number }): Promise<void>;
  close(): Promise<void>;
  writable: WritableStream<Uint8Array>;
}

const { serial } = navigator as { serial?: { getPorts(): Promise<SerialPort[]>; requestPort(): Promise<SerialPort> } };
/** The factory setting of most receipt printers. Over USB and Bluetooth it has no effect. */
const BAUD_RATE = 9600;
const FRAME_ID = 'print-frame';

export function printPages(pages: Page[]): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: toPrintableHtml(pages),
    tabIndex: -1,
  });
  frame.style.cssText = 'position:absolute;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      window.focus();
      resolve();
    };
    document.body.append(frame);
  });
}

/** The port is asked for first, while the tap still counts as the user's. The browser then remembers it. */
export const sendToSerialPrinter = serial
  ? async (makeBytes: () => Promise<Uint8Array>): Promise<void> => {
      const port = (await serial.getPorts())[0] ?? (await serial.requestPort());
      const bytes = await makeBytes();
      await port.open({ baudRate: BAUD_RATE });
      try {
        const writer = port.writable.getWriter();
        await writer
          .write(bytes)
          .then(() => writer.close())
          .finally(() => writer.releaseLock());
      } finally {
        await port.close();
      }
    }
  : null;

/** On a computer, WhatsApp gets a link instead. */
export const sharesFiles = (): boolean =>
  matchMedia('(pointer: coarse)').matches &&
  Boolean(navigator.canShare?.({ files: [new File([], 'a.pdf', { type: 'application/pdf' })] }));
