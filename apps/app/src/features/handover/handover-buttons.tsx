import type { Page } from '@pos/receipts';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { shareFile } from '@/platform/files';
import { useHotkeys } from '@/platform/keyboard';
import { printPages, sharesFiles } from '@/platform/printing';
import { Button, type IconName, Notice, Row, toast } from '@/ui';

export interface HandoverAction {
  icon: IconName;
  label: string;
  work(): Promise<unknown>;
}

interface Message {
  phone: string | null | undefined;
  words: string;
  link?: string | undefined;
}

interface HandoverButtonsProps {
  fileName: string;
  /** Lays the paper out for `deliver`, which throws if it could not print or share it. */
  withPages(deliver: (pages: Page[]) => Promise<void>): Promise<void>;
  /** For WhatsApp on a computer, which takes no file. */
  message?: Message;
  onEmail?(): void;
  more?: HandoverAction[];
}

/** Every way to give someone a paper. One that is for nobody outside has no `message` and no `onEmail`. */
export function HandoverButtons({ fileName, withPages, message, onEmail, more = [] }: HandoverButtonsProps) {
  const t = useText(documentsText);
  const terms = useText(termsText);
  const task = useTask();
  const [mustAttach, setMustAttach] = useState(false);

  async function sharePdf(): Promise<void> {
    const { pagesToPdf } = await import('@pos/receipts/pdf');
    await withPages(async (pages) =>
      shareFile({ name: fileName, mimeType: 'application/pdf', bytes: await pagesToPdf(pages, fileName) }),
    );
  }
  /** With no link to send, the PDF is saved for the person to attach. */
  async function write({ phone, words, link }: Message): Promise<void> {
    const text = encodeURIComponent(link ? `${words}: ${link}` : words);
    await Linking.openURL(`https://wa.me/${phone ? `1${phone.replace(/\D/g, '')}` : ''}?text=${text}`);
    if (link) return;
    await sharePdf();
    setMustAttach(true);
  }
  // A browser does not say whether its dialog was cancelled, so opening it counts as printing.
  const print = (): Promise<unknown> => withPages(printPages).catch(() => toast(t.printerFailed, { tone: 'error' }));
  useHotkeys({ p: () => task.run(print) });

  const actions: HandoverAction[] = [
    ...(message
      ? [{ icon: 'whatsapp', label: t.whatsapp, work: sharesFiles() ? sharePdf : () => write(message) } as const]
      : []),
    ...(onEmail ? [{ icon: 'email-outline', label: terms.email, work: async () => onEmail() } as const] : []),
    { icon: 'printer-outline', label: t.print, work: print },
    { icon: 'file-pdf-box', label: t.pdf, work: sharePdf },
    ...more,
  ];
  return (
    <>
      <Row wrap>
        {actions.map(({ work, ...look }) => (
          <Button key={look.icon} variant="secondary" {...look} style={styles.action} onPress={() => task.run(work)} />
        ))}
      </Row>
      {mustAttach && <Notice tone="info" message={t.attachPdf} />}
      {task.error && <Notice tone="error" message={task.error} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '45%', alignSelf: 'stretch' } });
