import {
  creditObstacle,
  type Document,
  invoiceLookupInput,
  queries,
  type Refusal,
  Refused,
  upgradeObstacle,
} from '@pos/core';
import { router } from 'expo-router';
import { useApiForm, useCall, useCan } from '@/data';
import { useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { returnsText } from '@/i18n/returns';
import { Notice, Screen, Section, Text, TextField } from '@/ui';
import { LatestSales, type LatestSalesProps } from './latest-sales';
import { ReturnsNotAllowed, useMayTakeReturns } from './returns-allowed';

interface LookupProps extends Pick<LatestSalesProps, 'offers'> {
  title: string;
  remark?: string | undefined;
  obstacleOf(invoice: Document): Refusal | null;
  onFound(id: string): void;
}

function InvoiceLookup({ title, remark, offers, obstacleOf, onFound }: LookupProps) {
  const t = useText(returnsText);
  const call = useCall();
  const { form, control, submit, saving, error } = useApiForm({
    schema: invoiceLookupInput,
    defaultValues: { number: '' },
    toInput: (values) => values,
    async submit(input) {
      const invoice = await call(queries.findInvoice, input);
      const obstacle = obstacleOf(invoice);
      if (obstacle) throw new Refused(obstacle);
      onFound(invoice.id);
    },
  });
  return (
    <Screen
      title={title}
      back="/"
      width="form"
      primaryAction={{ label: t.find, icon: 'magnify', loading: saving, onPress: submit }}
    >
      <Section>
        <TextField
          control={control}
          name="number"
          kind="code"
          size="large"
          autoFocus
          autoCapitalize="characters"
          maxLength={40}
          label={t.number}
          helper={t.numberHelp}
          onSubmitEditing={submit}
        />
        {remark && <Text variant="secondary">{remark}</Text>}
        {error && <Notice tone="error" message={error} />}
      </Section>
      <LatestSales
        offers={offers}
        onPick={(number) => {
          form.setValue('number', number);
          submit();
        }}
      />
    </Screen>
  );
}

export function FindInvoiceScreen() {
  const { title } = useText(returnsText);
  if (!useMayTakeReturns()) return <ReturnsNotAllowed />;
  return <InvoiceLookup title={title} obstacleOf={creditObstacle} onFound={(id) => router.replace(`/returns/${id}`)} />;
}

export function FindUpgradableScreen() {
  const t = useText(correctionsText);
  const [readsAll, takesReturns] = [useCan('documents.readAll'), useMayTakeReturns()];
  return (
    <InvoiceLookup
      title={t.upgrade}
      remark={readsAll || takesReturns ? undefined : t.ownSalesOnly}
      offers={({ ecfType }) => ecfType === 'E32'}
      // One already changed opens as it is now, to be printed again.
      obstacleOf={(invoice) => (invoice.reference?.kind === 'consumer' ? null : upgradeObstacle(invoice))}
      onFound={(id) => router.replace(`/documents/upgrade/${id}`)}
    />
  );
}
