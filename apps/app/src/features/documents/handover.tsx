import { type Document, formatMoney, type Paper, queries } from '@pos/core';
import { layOutDocument, type PrintOptions, pdfFileName } from '@pos/receipts';
import { useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useBusiness, useCall, useCan, useShopState, useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { connection } from '@/platform/connection';
import { shareFile } from '@/platform/files';
import { useHotkeys } from '@/platform/keyboard';
import { printPages, sendToSerialPrinter, sharesFiles } from '@/platform/printing';
import { Button, type IconName, Notice, Row, toast } from '@/ui';
import { EmailSheet } from './email-sheet';

/** Where a customer can open the document with no account. */
export function usePublicLink({ publicPath }: Document): string {
  return (useBusiness().publicUrl ?? connection.serverUrl()) + publicPath;
}

/** Every way to give the customer the receipt. `isFresh` is true right after the sale, when the first print is the original. */
export function Handover({ document, paper, isFresh }: { document: Document; paper: Paper; isFresh: boolean }) {
  const t = useText(documentsText);
  const terms = useText(termsText);
  const [call, task, link, mayBrowse] = [useCall(), useTask(), usePublicLink(document), useCan('documents.browse')];
  const phone = useShopState(({ customers }) => customers.get(document.customerId ?? '')?.phone);
  const isOriginal = useRef(isFresh);
  const [isMailing, setIsMailing] = useState(false);

  async function sharePdf(): Promise<void> {
    const { renderPdf } = await import('@pos/receipts/pdf');
    await shareFile({
      name: pdfFileName(document),
      mimeType: 'application/pdf',
      bytes: await renderPdf(document, paper, { link }),
    });
  }
  async function shareXml(): Promise<void> {
    const bytes = await call(queries.getDocumentXml, { id: document.id });
    await shareFile({ name: pdfFileName(document).replace(/pdf$/, 'xml'), mimeType: 'application/xml', bytes });
  }
  function messageLink(): Promise<unknown> {
    const { tradeName, legalName } = document.issuer;
    const message = t.whatsappMessage(tradeName ?? legalName, formatMoney(document.total), link);
    return Linking.openURL(
      `https://wa.me/${phone ? `1${phone.replace(/\D/g, '')}` : ''}?text=${encodeURIComponent(message)}`,
    );
  }
  async function print(send: (options: PrintOptions) => Promise<void>): Promise<void> {
    try {
      await send({ link, copy: !isOriginal.current });
      isOriginal.current = false;
    } catch {
      toast(t.printerFailed, { tone: 'error' });
    }
  }
  const printByDialog = (): Promise<void> => print((options) => printPages(layOutDocument(document, paper, options)));
  const printBySerial = (send: NonNullable<typeof sendToSerialPrinter>) => (): Promise<void> =>
    print((options) =>
      send(async () =>
        (await import('@pos/receipts/escpos')).encodeReceipt(document, paper === '58mm' ? paper : '80mm', options),
      ),
    );
  useHotkeys({ p: () => task.run(printByDialog) });

  const action = (icon: IconName, label: string, work: () => Promise<unknown>) => (
    <Button variant="secondary" icon={icon} label={label} style={styles.action} onPress={() => task.run(work)} />
  );
  return (
    <>
      <Row wrap>
        {action('whatsapp', t.whatsapp, sharesFiles() ? sharePdf : messageLink)}
        {action('email-outline', terms.email, async () => setIsMailing(true))}
        {action('printer-outline', t.print, printByDialog)}
        {action('file-pdf-box', t.pdf, sharePdf)}
        {sendToSerialPrinter && action('printer-pos', t.serialPrint, printBySerial(sendToSerialPrinter))}
        {document.encf && mayBrowse && !isFresh && action('xml', t.xml, shareXml)}
      </Row>
      {task.error && <Notice tone="error" message={task.error} />}
      {isMailing && <EmailSheet document={document} onClose={() => setIsMailing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '45%' } });
