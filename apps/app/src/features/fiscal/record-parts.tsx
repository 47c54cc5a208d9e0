import { causeOf, type DgiiMessage, type FiscalRecord, formatDateTime, formatMoney, queries } from '@pos/core';
import { router } from 'expo-router';
import { useBusiness, useCall, useCan } from '@/data';
import { termsText, useText } from '@/i18n';
import { dgiiCausesText } from '@/i18n/dgii-causes';
import { documentsText } from '@/i18n/documents';
import { fiscalText } from '@/i18n/fiscal';
import { Button, Column, Divider, Notice, Row, SummaryRow, Text } from '@/ui';
import { FiscalChip, STATUS_LOOKS } from './fiscal-chip';
import { XmlButton } from './xml-button';

export const quote = ({ code, text }: DgiiMessage): string => `«${text}»${code ? ` (${code})` : ''}`;

/** Where it stands, why, and what to do. DGII's own words always follow our reading of them. */
export function Explanation({ record }: { record: FiscalRecord }) {
  const [t, causes, { about, statuses }] = [useText(fiscalText), useText(dgiiCausesText), useText(documentsText)];
  const { standing, waitsFor, messages, dropped } = record;
  const rejection = dropped ? t.droppedHelp : t.rejectedHelp;
  const meaning = waitsFor ? t.waitsForHelp[waitsFor] : standing === 'rejected' ? rejection : about[standing];
  const found = [...new Set(messages.map(causeOf))];
  // While DGII has it, nothing is asked of the shop.
  const advice = { conditional: t.conditionalAction, sent: t.sentAction, accepted: t.sentAction }[standing as string];
  return (
    <>
      <Notice {...STATUS_LOOKS[standing]} title={statuses[standing]} message={meaning} />
      {found.map((cause) => (
        <Column key={cause} gap="xs">
          <Text variant="strong">{causes[cause].meaning}</Text>
          {!dropped && (
            <Text>
              {advice ?? (cause === 'unknown' && standing !== 'rejected' ? t.oddReplyAction : causes[cause].action)}
            </Text>
          )}
          <Text variant="secondary" selectable>
            {messages
              .filter((message) => causeOf(message) === cause)
              .map(quote)
              .join('\n')}
          </Text>
        </Column>
      ))}
    </>
  );
}

interface FactsProps {
  record: FiscalRecord;
  linksDocument?: boolean | undefined;
  onLeave(): void;
}

export function Facts({ record, linksDocument, onLeave }: FactsProps) {
  const [t, terms] = [useText(fiscalText), useText(termsText)];
  const { id, buyer, invoiceId, nextTryAt, trackId } = record;
  const mayConfigure = useCan('fiscal.manage') && record.standing !== 'accepted';
  const link = (label: string, path: string) => (
    <Button
      variant="text"
      label={label}
      onPress={() => {
        onLeave();
        router.push(path);
      }}
    />
  );
  return (
    <Column gap="sm">
      <Divider />
      <SummaryRow
        label={buyer?.name ?? terms.anonymous}
        detail={formatDateTime(record.issuedAt)}
        value={formatMoney(record.total)}
      />
      {nextTryAt && <SummaryRow label={t.nextTry} value={formatDateTime(nextTryAt)} />}
      {trackId && (
        <Text variant="secondary" selectable>
          {t.trackId(trackId)}
        </Text>
      )}
      <Row wrap gap="xs">
        {linksDocument && link(t.openDocument, `/documents/${id}`)}
        {invoiceId && link(t.openInvoice, `/documents/${invoiceId}`)}
        {mayConfigure && link(t.openSettings, '/settings/fiscal')}
      </Row>
    </Column>
  );
}

export function EarlierEcfs({ record: { id, earlier } }: { record: FiscalRecord }) {
  const [t, call, { rnc }] = [useText(fiscalText), useCall(), useBusiness()];
  if (earlier.length === 0) return null;
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="heading">{t.earlier}</Text>
      {earlier.map(({ turn, encf, signedAt, status, messages }) => (
        <Column key={turn} gap="xs">
          <Row wrap justify="space-between">
            <Row>
              <Text variant="strong">{encf}</Text>
              <FiscalChip document={{ fiscalStatus: status, undelivered: false }} />
            </Row>
            <XmlButton name={`${rnc}${encf}-${turn}.xml`} load={() => call(queries.getEarlierXml, { id, turn })} />
          </Row>
          <Text variant="secondary">{[formatDateTime(signedAt), ...messages.map(quote)].join('\n')}</Text>
        </Column>
      ))}
    </Column>
  );
}
