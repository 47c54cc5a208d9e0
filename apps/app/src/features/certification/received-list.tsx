import { formatDateTime, queries } from '@pos/core';
import { View } from 'react-native';
import { useQuery } from '@/data';
import { commonText, errorText, useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { Button, Notice, Row, StatusChip, Text } from '@/ui';
import { RuledRow } from './ruled-row';

export function ReceivedList() {
  const t = useText(certificationText);
  const common = useText(commonText);
  const { data, error, mutate, isValidating } = useQuery(queries.listTestReceptions, {});
  const items = data?.items.filter(({ environment }) => environment === 'certecf');
  return (
    <View>
      <Row wrap justify="space-between">
        <Text variant="strong">{t.received}</Text>
        <Button variant="text" icon="refresh" label={t.refresh} loading={isValidating} onPress={() => void mutate()} />
      </Row>
      {error ? <Notice tone="error" title={common.loadFailed} message={errorText(error)} /> : null}
      {items?.length === 0 && <Text color="onSurfaceVariant">{t.nothingReceived}</Text>}
      {items?.map(({ id, kind, encf, issuerTaxId, fault, receivedAt }) => (
        <RuledRow key={id} end={<StatusChip tone={fault ? 'warning' : 'success'} label={t.faults[fault ?? 'none']} />}>
          <Text variant="strong">{[t.kinds[kind], encf].filter(Boolean).join(' ')}</Text>
          <Text variant="secondary">{[formatDateTime(receivedAt), issuerTaxId].filter(Boolean).join(' · ')}</Text>
        </RuledRow>
      ))}
    </View>
  );
}
