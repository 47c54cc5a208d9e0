import { type InboxItem, queries, Refused, receivedFigures } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { NotFound, Pending, useQuery, useSaveNotice } from '@/data';
import { ExchangeStatus } from '@/features/exchanges';
import { Totals } from '@/features/purchases';
import { termsText, useText } from '@/i18n';
import { exchangesText } from '@/i18n/exchanges';
import { inboxText } from '@/i18n/inbox';
import { Column, Row, Screen, Section, useIsWide, useLeaveGuard } from '@/ui';
import { ReceivedActions } from './received-actions';
import { ReceivedLines } from './received-lines';
import { Choices, Facts, Standing } from './received-sections';
import { useRecording } from './use-recording';

function Received({ item }: { item: InboxItem }) {
  const [t, terms, exchanges] = [useText(inboxText), useText(termsText), useText(exchangesText)];
  const isWide = useIsWide();
  const recording = useRecording(item);
  const isRecordable = !item.obstacle && !item.purchaseId;
  const returnsStock = recording.form.watch('returnsStock');
  const isMatching = isRecordable && (item.ecfType !== 'E34' || returnsStock);
  const notice = useSaveNotice(recording.error);
  useLeaveGuard(recording.form.formState.isDirty && isRecordable);

  const document = (
    <>
      <Facts item={item} />
      <ReceivedLines item={item} control={isMatching ? recording.control : undefined} />
    </>
  );
  const handling = (
    <>
      <Totals figures={receivedFigures(item.ecf)} />
      {isRecordable && <Choices item={item} recording={recording} />}
      <ReceivedActions item={item} />
      <Section title={exchanges.title}>
        {item.exchanges.map((exchange) => (
          <ExchangeStatus key={exchange.id} exchange={exchange} />
        ))}
      </Section>
    </>
  );
  const record = {
    label: item.decision ? t.recordApproved : t.record,
    loading: recording.saving,
    onPress: recording.submit,
  };
  return (
    <Screen
      title={item.encf}
      subtitle={terms.ecfTypes[item.ecfType]}
      back="/inbox"
      footer={notice}
      primaryAction={isRecordable ? { ...record, icon: 'check' } : undefined}
    >
      <Standing item={item} />
      {isWide ? (
        <Row gap="lg" style={styles.halves}>
          <Column style={styles.document}>{document}</Column>
          <Column style={styles.handling}>{handling}</Column>
        </Row>
      ) : (
        <>
          {document}
          {handling}
        </>
      )}
    </Screen>
  );
}

export function ReceivedScreen() {
  const t = useText(inboxText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: item, error, mutate } = useQuery(queries.getReceived, { id });
  // Recording its invoice changes what is proposed for a note.
  if (item) return <Received key={`${item.id} ${item.originalId}`} item={item} />;
  const isMissing = error instanceof Refused && ['not_found', 'invalid_input'].includes(error.problem.code);
  return isMissing ? (
    <NotFound />
  ) : (
    <Screen title={t.title} back="/inbox">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { alignItems: 'flex-start' },
  document: { flex: 1 },
  handling: { width: 340 },
});
