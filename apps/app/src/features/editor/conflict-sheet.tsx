import { type Cents, formatDateTime, formatDocumentNumber, formatMoney, lineValue } from '@pos/core';
import { router } from 'expo-router';
import { termsText, useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { Button, Notice, Section, Sheet, SummaryRow } from '@/ui';
import type { Conflict, Saving } from './use-saving';

interface ConflictSheetProps {
  conflict: Conflict;
  total: Cents;
  saving: Saving;
  onClose(): void;
}

/** The editor stays as it is under this sheet, and under the saved version if that is opened. */
export function ConflictSheet({ conflict, total, saving, onClose }: ConflictSheetProps) {
  const [t, terms] = [useText(editorText), useText(termsText)];
  const { saved, isReplaceable } = conflict;
  const closed = saved?.number && !isReplaceable && t.closed(formatDocumentNumber(saved.number, saved.type));
  function openSaved(id: string): void {
    onClose();
    router.push(`/documents/${id}`);
  }
  const choices = (
    <>
      {saving.error && <Notice tone="error" message={saving.error} />}
      {saved && <Button label={t.seeSaved} onPress={() => openSaved(saved.id)} />}
      <Button
        variant={isReplaceable ? 'danger' : 'secondary'}
        label={isReplaceable ? t.replace : t.keepApart}
        loading={saving.isSaving}
        onPress={() => saving.settle(conflict)}
      />
    </>
  );
  return (
    <Sheet visible title={t.conflict} onClose={onClose} footer={choices}>
      <Notice tone="warning" message={closed || (saved ? t.changed : t.deleted)} />
      {saved && (
        <Section
          gap="xs"
          title={t.savedVersion}
          description={`${saved.buyer?.name ?? terms.anonymous} · ${formatDateTime(saved.issuedAt)}`}
        >
          {saved.lines.map((line) => (
            <SummaryRow
              key={line.id}
              label={`${line.qty} × ${line.description}`}
              value={formatMoney(lineValue(line, saved.pricesIncludeTax))}
            />
          ))}
          <SummaryRow emphasis="total" label={terms.total} detail={saved.note ?? ''} value={formatMoney(saved.total)} />
        </Section>
      )}
      <SummaryRow emphasis="strong" label={t.myTotal} value={formatMoney(total)} />
    </Sheet>
  );
}
