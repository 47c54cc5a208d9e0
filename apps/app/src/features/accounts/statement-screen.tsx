import { commands, type Day, dayOf, field, formatMoney, queries, type Statement } from '@pos/core';
import { layOutStatement, type Page, statementFileName } from '@pos/receipts';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Pending, useCall, useLogo, useQuery } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { DateInput, Row, Screen, Section } from '@/ui';
import { EmailSheet, FactsAndPaper, HandoverButtons, PaperPreview } from '../handover';
import { Balance, OverdueChip } from './ageing-summary';

function StatementHandover({ statement, pages }: { statement: Statement; pages: Page[] }) {
  const t = useText(accountsText);
  const { party, issuer, ageing, from } = statement;
  const call = useCall();
  const [isMailing, setIsMailing] = useState(false);
  const emails = useQuery(queries.listAccountEmails, isMailing ? { id: party.id } : null).data?.items;
  const words = t.statementMessage(issuer.tradeName ?? issuer.legalName, formatMoney(ageing.balance));
  return (
    <>
      <HandoverButtons
        fileName={statementFileName(statement)}
        withPages={(deliver) => deliver(pages)}
        message={{ phone: party.phone, words }}
        onEmail={() => setIsMailing(true)}
      />
      {isMailing && (
        <EmailSheet
          recipient={party}
          emails={emails}
          send={(attempt) => call(commands.emailStatement, { ...attempt, partyId: party.id, from })}
          onClose={() => setIsMailing(false)}
        />
      )}
    </>
  );
}

export function StatementScreen() {
  const t = useText(accountsText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const [typed, setTyped] = useState<string | null>(null);
  const [from, setFrom] = useState<Day | null>(null);
  const account = useQuery(queries.getAccount, { id }).data;
  const { data: statement, error, mutate } = useQuery(queries.getStatement, { id, from });
  const logo = useLogo();
  const pages = useMemo(() => statement && layOutStatement(statement, { logo }), [statement, logo]);
  const problemOf = (text: string): string | undefined =>
    field.day.safeParse(text).error?.issues[0]?.message ?? (text > dayOf(Date.now()) ? 'after_today' : undefined);
  const problem = typed === null ? undefined : problemOf(typed);
  function type(text: string): void {
    setTyped(text);
    if (!problemOf(text)) setFrom(text);
  }
  return (
    <Screen title={t.statement} subtitle={account?.party.name} back={`/accounts/${id}`}>
      <FactsAndPaper preview={pages ? <PaperPreview pages={pages} /> : <Pending error={error} onRetry={mutate} />}>
        <Section>
          {account && (
            <Row wrap justify="space-between">
              <Balance ageing={account.ageing} kind={account.party.kind} />
              <OverdueChip ageing={account.ageing} />
            </Row>
          )}
          <DateInput
            label={t.since}
            value={typed ?? statement?.from ?? ''}
            onChange={type}
            error={problem && fieldErrorText(problem)}
          />
        </Section>
        {statement && pages && <StatementHandover statement={statement} pages={pages} />}
      </FactsAndPaper>
    </Screen>
  );
}
