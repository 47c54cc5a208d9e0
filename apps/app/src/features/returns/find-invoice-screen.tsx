import { creditObstacle, invoiceLookupInput, queries, Refused } from '@pos/core';
import { router } from 'expo-router';
import { useApiForm, useCall } from '@/data';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { Notice, Screen, Section, TextField } from '@/ui';
import { ReturnsNotAllowed, useMayTakeReturns } from './returns-allowed';

export function FindInvoiceScreen() {
  const t = useText(returnsText);
  const call = useCall();
  const { control, submit, saving, error } = useApiForm({
    schema: invoiceLookupInput,
    defaultValues: { number: '' },
    toInput: (values) => values,
    async submit(input) {
      const invoice = await call(queries.findInvoice, input);
      const obstacle = creditObstacle(invoice);
      if (obstacle) throw new Refused(obstacle);
      router.replace(`/returns/${invoice.id}`);
    },
  });
  if (!useMayTakeReturns()) return <ReturnsNotAllowed />;
  return (
    <Screen
      title={t.title}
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
        {error && <Notice tone="error" message={error} />}
      </Section>
    </Screen>
  );
}
