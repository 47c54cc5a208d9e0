import { commands, type Document, formatMoney, isBilling, type Paper, publicLink, queries } from '@pos/core';
import { layOutDocument, pdfFileName } from '@pos/receipts';
import { useState } from 'react';
import { useBusiness, useCall, useCan, useLogo, useQuery, useShopState } from '@/data';
import { useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { shareFile } from '@/platform/files';
import { sendToSerialPrinter } from '@/platform/printing';
import { toast } from '@/ui';
import { EmailSheet, type HandoverAction, HandoverButtons } from '../handover';
import { type Freshness, useOnce } from './once';

export const usePublicLink = (document: Document): string | undefined => publicLink(useBusiness().publicUrl, document);

/** Every way to give the customer the receipt. While it is `fresh`, the first print or PDF is the original. */
export function Handover({ document, paper, fresh }: { document: Document; paper: Paper; fresh: Freshness }) {
  const t = useText(documentsText);
  const { types } = useText(documentTypesText);
  const { id, type, issuer } = document;
  const [call, link, logo, mayBrowse] = [useCall(), usePublicLink(document), useLogo(), useCan('documents.browse')];
  const customer = useShopState(({ customers }) => customers.get(document.customerId ?? ''));
  const once = useOnce(id, fresh);
  const [isMailing, setIsMailing] = useState(false);
  const isOnServer = document.number !== null;
  const emails = useQuery(queries.listEmails, isMailing && isOnServer ? { id } : null).data?.items;
  // Only what bills has an original.
  const isCopy = (isOriginal: boolean): boolean => isBilling(type) && !isOriginal;

  async function shareXml(): Promise<void> {
    const bytes = await call(queries.getDocumentXml, { id });
    await shareFile({ name: pdfFileName(document).replace(/pdf$/, 'xml'), mimeType: 'application/xml', bytes });
  }
  const printBySerial = (send: NonNullable<typeof sendToSerialPrinter>) => (): Promise<unknown> =>
    once('original', (isOriginal) =>
      once('drawer', (drawer) =>
        send(async () => {
          const { encodeReceipt } = await import('@pos/receipts/escpos');
          return encodeReceipt(document, paper === '58mm' ? paper : '80mm', { link, copy: isCopy(isOriginal), drawer });
        }),
      ),
    ).catch(() => toast(t.printerFailed, { tone: 'error' }));

  const more: HandoverAction[] = [];
  if (sendToSerialPrinter)
    more.push({ icon: 'printer-pos', label: t.serialPrint, work: printBySerial(sendToSerialPrinter) });
  if (document.encf && mayBrowse && fresh !== 'till') more.push({ icon: 'xml', label: t.xml, work: shareXml });
  const name = (type === 'invoice' ? t.receipt : types[type]).toLowerCase();
  const words = t.whatsappMessage(name, issuer.tradeName ?? issuer.legalName, formatMoney(document.total));
  return (
    <>
      <HandoverButtons
        fileName={pdfFileName(document)}
        withPages={(deliver) =>
          once('original', (isOriginal) =>
            deliver(layOutDocument(document, paper, { link, logo, copy: isCopy(isOriginal) })),
          )
        }
        message={{ phone: customer?.phone, words, link }}
        onEmail={() => setIsMailing(true)}
        more={more}
      />
      {isMailing && (
        <EmailSheet
          recipient={customer}
          emails={emails}
          obstacle={isOnServer ? undefined : t.emailNeedsServer}
          send={(attempt) => call(commands.emailDocument, { ...attempt, documentId: id })}
          onClose={() => setIsMailing(false)}
        />
      )}
    </>
  );
}
