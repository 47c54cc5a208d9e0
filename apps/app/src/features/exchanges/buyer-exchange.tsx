import { type Document, formatDateTime, queries } from '@pos/core';
import { useQuery, useTask } from '@/data';
import { useText } from '@/i18n';
import { exchangesText } from '@/i18n/exchanges';
import { shareFile } from '@/platform/files';
import { Button, Notice, Row, Section } from '@/ui';
import { ExchangeStatus } from './exchange-status';

/** Whether an e-CF reached its buyer's system, and what came back. Nothing shows for a buyer who has none. */
export function BuyerExchange({ document: { id, encf, buyer } }: { document: Document }) {
  const t = useText(exchangesText);
  const task = useTask();
  const { data } = useQuery(queries.getBuyerExchange, encf && buyer?.taxId ? { id } : null);
  const delivery = data?.delivery?.status === 'unlisted' ? null : data?.delivery;
  const approvals = data?.approvals ?? [];
  if (!delivery?.triedAt && approvals.length === 0) return null;

  const files = [
    { label: t.acknowledgement, kind: 'ARECF', xml: delivery?.acknowledgement },
    { label: t.approval, kind: 'ACECF', xml: approvals[0]?.xml },
  ];
  const share = (kind: string, xml: string): Promise<void> =>
    shareFile({ name: `${kind}-${encf}.xml`, mimeType: 'application/xml', bytes: new TextEncoder().encode(xml) });
  return (
    <Section title={t.buyer} gap="md">
      {delivery && <ExchangeStatus exchange={delivery} />}
      {approvals.map(({ approved, reason, signerName, receivedAt, xml }) => (
        <Notice
          key={xml}
          tone={approved ? 'success' : 'warning'}
          title={approved ? t.approved : t.refused}
          message={[reason, t.signed(signerName, formatDateTime(receivedAt)), !approved && t.refusedHelp]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
      {task.error && <Notice tone="error" message={task.error} />}
      {files.some(({ xml }) => xml) && (
        <Row wrap>
          {files.map(
            ({ label, kind, xml }) =>
              xml && (
                <Button
                  key={kind}
                  variant="text"
                  icon="download"
                  label={label}
                  onPress={() => task.run(() => share(kind, xml))}
                />
              ),
          )}
        </Row>
      )}
    </Section>
  );
}
