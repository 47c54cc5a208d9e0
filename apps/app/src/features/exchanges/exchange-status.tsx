import { commands, type Exchange, formatDateTime } from '@pos/core';
import { StyleSheet } from 'react-native';
import { useCall, useCan, useTask } from '@/data';
import { useText } from '@/i18n';
import { exchangesText } from '@/i18n/exchanges';
import { Button, Column, Notice, Row, StatusChip, Text, type Tone } from '@/ui';

const TONES: Record<Exchange['status'], Tone> = {
  queued: 'warning',
  done: 'success',
  refused: 'error',
  unlisted: 'info',
  unsafe: 'error',
  failed: 'error',
};

export function ExchangeStatus({ exchange }: { exchange: Exchange }) {
  const t = useText(exchangesText);
  const [call, task, mayRetry] = [useCall(), useTask(), useCan('fiscal.follow')];
  const { id, kind, status, fault, triedAt } = exchange;
  const explanation = [
    triedAt && formatDateTime(triedAt),
    (status === 'unlisted' || status === 'unsafe') && t[status],
    fault && t.faults[fault],
    exchange.detail,
    kind === 'to_buyer' && status !== 'done' && status !== 'queued' && t.givePrint,
  ].filter(Boolean);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="strong" style={styles.shrink}>
          {t.kinds[kind]}
        </Text>
        <StatusChip
          tone={TONES[status]}
          label={kind === 'check' && status === 'done' ? t.checked : t.statuses[status]}
        />
      </Row>
      {explanation.length > 0 && <Text variant="secondary">{explanation.join('\n')}</Text>}
      {task.error && <Notice tone="error" message={task.error} />}
      {mayRetry && triedAt && status !== 'done' && status !== 'unlisted' && (
        <Row>
          <Button
            variant="text"
            icon="refresh"
            label={t.retry}
            loading={task.isRunning}
            onPress={() => task.run(() => call(commands.retryExchange, { id }))}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
