import { type DocumentSummary, formatDateTime, formatMoney } from '@pos/core';
import { useState } from 'react';
import { useText } from '@/i18n';
import { documentDetailText } from '@/i18n/document-detail';
import { Button, Sheet, SwitchInput, Text } from '@/ui';
import { numberOf } from './document-status';

interface BillTogetherProps {
  /** One customer's unbilled delivery notes, oldest first. */
  deliveries: DocumentSummary[];
  firstId: string;
  onBill(ids: string[]): void;
  onClose(): void;
}

export function BillTogetherSheet({ deliveries, firstId, onBill, onClose }: BillTogetherProps) {
  const t = useText(documentDetailText);
  const [marked, setMarked] = useState([firstId]);
  const all = deliveries.map(({ id }) => id);
  const chosen = all.filter((id) => marked.includes(id));
  return (
    <Sheet
      visible
      title={t.billTogether}
      onClose={onClose}
      footer={<Button variant="secondary" label={t.chooseAll} onPress={() => setMarked(all)} />}
      primaryAction={{
        label: t.billCount(chosen.length),
        disabled: chosen.length === 0,
        onPress: () => onBill(chosen),
      }}
    >
      <Text>{t.billTogetherHelp}</Text>
      {deliveries.map((delivery) => (
        <SwitchInput
          key={delivery.id}
          label={numberOf(delivery)}
          helper={`${formatDateTime(delivery.issuedAt)} · ${formatMoney(delivery.total)}`}
          value={marked.includes(delivery.id)}
          onChange={(isOn) => setMarked(isOn ? [...marked, delivery.id] : marked.filter((id) => id !== delivery.id))}
        />
      ))}
    </Sheet>
  );
}
