import { type Document, formatMoney, isBilling, type Paper, publicLink, queries } from '@pos/core';
import { layOutDocument, pdfFileName } from '@pos/receipts';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useBusiness, useCall, useCan, useLogo, useShopState, useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { shareFile } from '@/platform/files';
import { useHotkeys } from '@/platform/keyboard';
import { printPages, sendToSerialPrinter, sharesFiles } from '@/platform/printing';
import { Button, type IconName, Notice, Row, toast } from '@/ui';
import { EmailSheet } from './email-sheet';
import { type Freshness, useOnce } from './once';

export const usePublicLink = (document: Document): string | undefined => publicLink(useBusiness().publicUrl, document);

/** Every way to give the customer the receipt. While it is `fresh`, the first print or PDF is the original. */
export function Handover({ document, paper, fresh }: { document: Document; paper: Paper; fresh: Freshness }) {
  const t = useText(documentsText);
  const terms = useText(termsText);
  const [call, task, link, mayBrowse] = [useCall(), useTask(), usePublicLink(document), useCan('documents.browse')];
  const phone = useShopState(({ customers }) => customers.get(document.customerId ?? '')?.phone);
  const logo = useLogo();
  const once = useOnce(document.id, fresh);
  const { types } = useText(documentTypesText);
  // Only what bills has an original.
  const isCopy = (isOriginal: boolean): boolean => isBilling(document.type) && !isOriginal;
  const [isMailing, setIsMailing] = useState(false);
  const [mustAttach, setMustAttach] = useState(false);

  async function sharePdf(): Promise<void> {
    const { renderPdf } = await import('@pos/receipts/pdf');
    await once('original', async (isOriginal) =>
      shareFile({
        name: pdfFileName(document),
        mimeType: 'application/pdf',
        bytes: await renderPdf(document, paper, { link, logo, copy: isCopy(isOriginal) }),
      }),
    );
  }
  async function shareXml(): Promise<void> {
    const bytes = await call(queries.getDocumentXml, { id: document.id });
    await shareFile({ name: pdfFileName(document).replace(/pdf$/, 'xml'), mimeType: 'application/xml', bytes });
  }
  /** With no link to send, the PDF is saved for the cashier to attach. */
  async function message(): Promise<void> {
    const { tradeName, legalName } = document.issuer;
    const name = document.type === 'invoice' ? t.receipt : types[document.type];
    const words = t.whatsappMessage(name.toLowerCase(), tradeName ?? legalName, formatMoney(document.total));
    const text = encodeURIComponent(link ? `${words}: ${link}` : words);
    await Linking.openURL(`https://wa.me/${phone ? `1${phone.replace(/\D/g, '')}` : ''}?text=${text}`);
    if (link) return;
    await sharePdf();
    setMustAttach(true);
  }
  const print = (send: (isOriginal: boolean) => Promise<void>): Promise<unknown> =>
    once('original', send).catch(() => toast(t.printerFailed, { tone: 'error' }));
  // A browser does not say whether its dialog was cancelled, so opening it counts as printing.
  const printByDialog = (): Promise<unknown> =>
    print((isOriginal) => printPages(layOutDocument(document, paper, { link, logo, copy: isCopy(isOriginal) })));
  const printBySerial = (send: NonNullable<typeof sendToSerialPrinter>) => (): Promise<unknown> =>
    print((isOriginal) =>
      once('drawer', (drawer) =>
        send(async () => {
          const { encodeReceipt } = await import('@pos/receipts/escpos');
          return encodeReceipt(document, paper === '58mm' ? paper : '80mm', { link, copy: isCopy(isOriginal), drawer });
        }),
      ),
    );
  useHotkeys({ p: () => task.run(printByDialog) });

  const action = (icon: IconName, label: string, work: () => Promise<unknown>) => (
    <Button variant="secondary" icon={icon} label={label} style={styles.action} onPress={() => task.run(work)} />
  );
  return (
    <>
      <Row wrap>
        {action('whatsapp', t.whatsapp, sharesFiles() ? sharePdf : message)}
        {action('email-outline', terms.email, async () => setIsMailing(true))}
        {action('printer-outline', t.print, printByDialog)}
        {action('file-pdf-box', t.pdf, sharePdf)}
        {sendToSerialPrinter && action('printer-pos', t.serialPrint, printBySerial(sendToSerialPrinter))}
        {document.encf && mayBrowse && fresh !== 'till' && action('xml', t.xml, shareXml)}
      </Row>
      {mustAttach && <Notice tone="info" message={t.attachPdf} />}
      {task.error && <Notice tone="error" message={task.error} />}
      {isMailing && <EmailSheet document={document} onClose={() => setIsMailing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '45%' } });
