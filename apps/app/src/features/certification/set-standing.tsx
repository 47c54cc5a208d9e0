import { hasPassed, type TestSet } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useText } from '@/i18n';
import { testSetsText } from '@/i18n/test-sets';
import { Amount, Column, Notice, sizes, spacing } from '@/ui';

function Situation({ set: { status, trouble, documents } }: { set: TestSet }) {
  const t = useText(testSetsText);
  const next = documents.find((document) => !hasPassed(document));
  const encf = next?.encf ?? '';
  if (status === 'accepted') return <Notice tone="success" message={t.allAccepted} />;
  if (status === 'paused')
    return <Notice tone={trouble ? 'error' : 'info'} message={trouble ? t.stopped(trouble) : t.paused} />;
  if (status === 'rejected') {
    const reasons = next?.messages.map(({ text }) => text) ?? [];
    return <Notice tone="error" title={t.rejectedTitle(encf)} message={[...reasons, t.rejected].join('\n')} />;
  }
  if (status === 'unconfirmed') {
    const passed = documents.filter((document) => hasPassed(document) && !document.summarized).length;
    const message = [t.unconfirmed(passed), trouble && t.detail(trouble)].filter(Boolean).join('\n');
    return <Notice tone="warning" title={t.unconfirmedTitle(encf)} message={message} />;
  }
  return trouble && <Notice tone="warning" message={t.retrying(trouble)} />;
}

export function SetStanding({ set }: { set: TestSet }) {
  const t = useText(testSetsText);
  const [passed, total] = [set.documents.filter(hasPassed).length, set.documents.length];
  if (set.status === 'ready')
    return <Notice tone="success" title={set.fileName ?? undefined} message={t.ready(total)} />;
  return (
    <>
      <Column gap="sm">
        <Amount variant="strong" align="left">
          {t.accepted(passed, total)}
        </Amount>
        <View style={styles.bar}>
          <ProgressBar aria-label={t.accepted(passed, total)} progress={passed / total} style={styles.bar} />
        </View>
      </Column>
      <Situation set={set} />
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: sizes.radius } });
