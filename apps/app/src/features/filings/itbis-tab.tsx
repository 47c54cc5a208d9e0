import { formatMoney, type ItbisReport, type MonthStanding, PRORATION_BOX } from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Button, Notice, Row, Section, Segmented, SummaryRow, Text, useIsWide } from '@/ui';
import { CreditsSheet } from './credits-sheet';
import { ItbisSheetButton } from './downloads';
import { FigureTable } from './figure-table';
import { ItbisSummary } from './itbis-summary';
import { isClosed } from './months';

const VIEWS = ['summary', 'annexA', 'it1'] as const;
const TOTAL_CHARGED_BOX = 21;

function Form({ report, part }: { report: ItbisReport; part: 'annexA' | 'it1' }) {
  const t = useText(filingsText);
  const boxes = report.form?.[part] ?? [];
  const charged = part === 'it1' && boxes.find(({ box }) => box === TOTAL_CHARGED_BOX)?.amount;
  return (
    <>
      <Text variant="secondary">{t.formHelp}</Text>
      {[...new Set(boxes.map(({ section }) => section))].map((section) => (
        <FigureTable
          key={section}
          title={section}
          period={report}
          rows={boxes
            .filter((box) => box.section === section)
            .map((box) => ({
              ...box,
              value: part === 'annexA' && box.box === PRORATION_BOX ? `${box.amount} %` : formatMoney(box.amount),
            }))}
        />
      ))}
      {part === 'it1' && report.form && (
        <Section>
          <SummaryRow emphasis="strong" label={t.formPayable} value={formatMoney(report.form.payable)} />
        </Section>
      )}
      {charged && charged !== report.charged && (
        <Notice tone="info" message={t.formRounding(formatMoney(charged), formatMoney(report.charged))} />
      )}
    </>
  );
}

export function ItbisTab({ standing, onChanged }: { standing: MonthStanding; onChanged(): void }) {
  const t = useText(filingsText);
  const isWide = useIsWide();
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const [isEditing, setIsEditing] = useState(false);
  const { itbis } = standing;
  const { from, to } = itbis;
  const edit = (): void => setIsEditing(true);
  const isOpen = !isClosed(standing);
  const actions = (
    <Row wrap style={styles.actions}>
      <ItbisSheetButton from={from} to={to} />
      <Button
        variant="secondary"
        icon="calendar-range"
        label={t.otherPeriod}
        onPress={() => router.push({ pathname: '/taxes/itbis', params: { from, to } })}
      />
      {isOpen && <Button variant="secondary" icon="pencil-outline" label={t.credits} onPress={edit} />}
    </Row>
  );
  const notice = isOpen && standing.previousCreditFrom === 'nowhere' && (
    <Notice tone="info" message={t.noPreviousCredit} />
  );
  return (
    <>
      <Row wrap justify="space-between">
        <View style={styles.views}>
          <Segmented
            label={t.view}
            options={VIEWS.map((value) => ({ value, label: t.views[value] }))}
            value={view}
            onChange={setView}
          />
        </View>
        {isWide && actions}
      </Row>
      {isWide && notice}
      {view === 'summary' ? <ItbisSummary report={itbis} /> : <Form report={itbis} part={view} />}
      {!isWide && notice}
      {!isWide && actions}
      {isEditing && <CreditsSheet standing={standing} onSaved={onChanged} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ views: { flexGrow: 1, flexBasis: 300, maxWidth: 400 }, actions: { flexShrink: 1 } });
