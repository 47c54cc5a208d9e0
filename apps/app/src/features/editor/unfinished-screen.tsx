import { formatDateTime, formatMoney } from '@pos/core';
import { useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { Button, Notice, Row, Screen, Section, SummaryRow } from '@/ui';
import type { Unfinished } from './unfinished';

interface UnfinishedProps {
  works: Unfinished[];
  onResume(work: Unfinished): void;
  onDiscard(work: Unfinished): void;
  /** Missing when the work is a change to the very document that was asked for. */
  onSkip: (() => void) | undefined;
}

export function UnfinishedScreen({ works, onResume, onDiscard, onSkip }: UnfinishedProps) {
  const [t, { types }] = [useText(editorText), useText(documentTypesText)];
  const [common, terms] = [useText(commonText), useText(termsText)];
  const customers = useShopState((snapshot) => snapshot.customers);
  const buyerOf = ({ form }: Unfinished): string =>
    customers.get(form.customerId ?? '')?.name ?? (form.buyer.name || terms.anonymous);
  return (
    <Screen title={t.unfinished} back="/documents">
      <Notice tone="info" message={t.unfinishedHelp} action={onSkip && { label: t.startAnother, onPress: onSkip }} />
      {works.map((work) => (
        <Section key={work.id} title={types[work.form.type]} description={formatDateTime(work.keptAt)}>
          <SummaryRow
            emphasis="strong"
            label={buyerOf(work)}
            detail={t.lineCount(work.form.lines.length)}
            value={formatMoney(work.total)}
          />
          <Row wrap justify="flex-end">
            <Button variant="secondary" label={common.discard} onPress={() => onDiscard(work)} />
            <Button label={t.resume} onPress={() => onResume(work)} />
          </Row>
        </Section>
      ))}
    </Screen>
  );
}
