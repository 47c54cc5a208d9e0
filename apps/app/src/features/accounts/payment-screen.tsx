import { commands, formatDay, formatMoney, type PartyPayment, queries, toCents, withheldOf } from '@pos/core';
import { layOutPayment, paymentFileName } from '@pos/receipts';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Pending, useBusiness, useCall, useCan, useLogo, useQuery } from '@/data';
import { termsText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { paymentsText } from '@/i18n/payments';
import { Amount, Button, Column, ListRow, Notice, Screen, Section, SummaryRow, Text } from '@/ui';
import { EmailSheet, FactsAndPaper, HandoverButtons, PaperPreview } from '../handover';
import { entryName, useEntryLink } from './entries';
import { paymentKindName } from './payment-list';
import { ReverseSheet } from './reverse-sheet';

function Facts({ payment }: { payment: PartyPayment }) {
  const t = useText(paymentsText);
  const terms = useText(termsText);
  const { reverses, reversedBy, withheld, advance } = payment;
  const see = (id: string) => ({ label: t.see, onPress: () => router.push(`/accounts/payments/${id}`) });
  return (
    <>
      {reversedBy && <Notice tone="error" message={t.reversedBy(reversedBy.number)} action={see(reversedBy.id)} />}
      {reverses && <Notice tone="info" message={t.reverses(reverses.number)} action={see(reverses.id)} />}
      <Section gap="xs">
        <Column gap="xs" accessible>
          <Text variant="tableHead">{terms.methods[payment.method]}</Text>
          <Amount variant="display" align="left">
            {formatMoney(payment.amount)}
          </Amount>
        </Column>
        {toCents(withheld) > 0 && <SummaryRow label={t.withheld} value={formatMoney(withheld)} />}
        {toCents(advance) > 0 && <SummaryRow label={t.advance} value={formatMoney(advance)} />}
        <SummaryRow label={t.balanceAfter} value={formatMoney(payment.balanceAfter)} />
        <SummaryRow label={terms.date} value={formatDay(payment.day)} />
        <SummaryRow label={t.recordedBy} value={payment.authorName} />
      </Section>
    </>
  );
}

function Parts({ parts, reversedBy }: PartyPayment) {
  const t = useText(paymentsText);
  const linkOf = useEntryLink();
  return (
    <Section title={t.documents} padded={false}>
      {parts.map((part) => (
        <ListRow
          key={part.entryId}
          title={entryName(part)}
          subtitle={withheldOf(part) > 0 ? `${t.withheld} ${formatMoney(withheldOf(part))}` : formatDay(part.day)}
          value={formatMoney(part.amount)}
          trailing={!reversedBy && (toCents(part.left) === 0 ? t.paidOff : t.stillOpen(formatMoney(part.left)))}
          onPress={linkOf({ kind: part.kind, recordId: part.entryId })}
        />
      ))}
    </Section>
  );
}

function Payment({ payment, atTill }: { payment: PartyPayment; atTill: boolean }) {
  const t = useText(paymentsText);
  const accounts = useText(accountsText);
  const { id, number, party, issuer } = payment;
  const [call, manages] = [useCall(), useCan('accounts.manage')];
  const [paper, setPaper] = useState(useBusiness().receiptPaper);
  const [sheet, setSheet] = useState<'email' | 'reverse' | null>(null);
  const contact = useQuery(queries.getAccount, { id: party.id }).data?.party;
  const emails = useQuery(queries.listAccountEmails, sheet === 'email' ? { id } : null).data?.items;
  const logo = useLogo();
  const pages = useMemo(() => layOutPayment(payment, paper, { logo }), [payment, paper, logo]);
  const close = (): void => setSheet(null);
  const onward = atTill
    ? { label: t.backToTill, onPress: () => router.dismissTo('/till') }
    : { label: accounts.openAccount, onPress: () => router.dismissTo(`/accounts/${party.id}`) };
  const shop = issuer.tradeName ?? issuer.legalName;
  const words = t.receiptMessage(shop, number, formatMoney(payment.amount), formatMoney(payment.balanceAfter));
  return (
    <Screen
      title={`${paymentKindName(payment)} ${number}`}
      subtitle={party.name}
      back={`/accounts/${party.id}`}
      primaryAction={onward}
    >
      <FactsAndPaper preview={<PaperPreview pages={pages} paper={paper} onPaper={setPaper} />}>
        <Facts payment={payment} />
        <HandoverButtons
          fileName={paymentFileName(payment)}
          withPages={(deliver) => deliver(pages)}
          message={{ phone: contact?.phone, words }}
          onEmail={() => setSheet('email')}
        />
        {payment.parts.length > 0 && <Parts {...payment} />}
        {manages && !payment.reverses && !payment.reversedBy && (
          <Button variant="text" color="error" icon="cancel" label={t.reverse} onPress={() => setSheet('reverse')} />
        )}
      </FactsAndPaper>
      {sheet === 'reverse' && <ReverseSheet payment={payment} onClose={close} />}
      {sheet === 'email' && (
        <EmailSheet
          recipient={contact}
          emails={emails}
          send={(attempt) => call(commands.emailPayment, { ...attempt, paymentId: id })}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function PaymentScreen() {
  const t = useText(paymentsText);
  const { id, till } = useLocalSearchParams<{ id: string; till?: string }>();
  const { data, error, mutate } = useQuery(queries.getPayment, { id });
  if (data) return <Payment key={id} payment={data} atTill={Boolean(till)} />;
  return (
    <Screen title={t.kinds.supplier} back="/">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
