import { commands, type Document, formatMoney, queries, Refused, upgradeInput, upgradeObstacle } from '@pos/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { fieldError, useApiForm, useCall, useIsOnline, useQuery, useSaveNotice } from '@/data';
import { commonText, refusalText, termsText, useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { editorText } from '@/i18n/editor';
import { Button, confirm, Notice, Row, Screen, Section, SummaryRow, Text, TextField, useLeaveGuard } from '@/ui';
import { CustomerPicker, TaxIdField } from '../customers';
import { aboutInvoice, WithInvoice } from './with-invoice';

function UpgradeForm({ invoice }: { invoice: Document }) {
  const [t, editor] = [useText(correctionsText), useText(editorText)];
  const [terms, common] = [useText(termsText), useText(commonText)];
  const [call, isOnline] = [useCall(), useIsOnline()];
  const { id, encf, buyer } = invoice;
  const { mutate } = useQuery(queries.getDocument, { id });
  const [isPicking, setIsPicking] = useState(false);
  const [wasSent, setWasSent] = useState(false);
  const { form, control, submit, saving, error } = useApiForm({
    schema: upgradeInput,
    defaultValues: { buyer: { taxId: buyer?.taxId ?? '', name: buyer?.name ?? '' } },
    toInput: (values) => ({ ...values, id, encf: encf ?? '' }),
    async submit(input, values) {
      if (!values.buyer.taxId.trim()) throw fieldError('buyer.taxId', 'required');
      const message = t.upgradeQuestion(input.encf, values.buyer.name);
      if (!(await confirm({ title: t.issueUpgrade, message, confirmLabel: common.confirm }))) return;
      setWasSent(true);
      try {
        await mutate(await call(commands.upgradeInvoice, input), { revalidate: false });
      } catch (failure) {
        // The reply may be all that was lost.
        void mutate();
        if (!(failure instanceof Refused && failure.problem.code === 'document_changed')) throw failure;
      }
    },
  });
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const isUpgraded = invoice.reference?.kind === 'consumer';
  // biome-ignore lint/correctness/useExhaustiveDependencies: it leaves once
  useEffect(() => {
    if (!isUpgraded) return;
    allowLeaving();
    router.dismissTo(`/documents/${id}${wasSent ? '?issued=1' : ''}`);
  }, [isUpgraded, id]);

  const obstacle = isUpgraded ? null : upgradeObstacle(invoice);
  return (
    <Screen
      title={t.upgrade}
      subtitle={aboutInvoice(invoice)}
      back="/"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{
        label: t.issueUpgrade,
        loading: saving || isUpgraded,
        disabled: !isOnline || obstacle !== null,
        onPress: submit,
      }}
    >
      {obstacle && <Notice tone="warning" message={refusalText(obstacle)} />}
      <Section gap="sm">
        <SummaryRow label={terms.ecfTypes[invoice.ecfType]} value={encf ?? ''} />
        <SummaryRow emphasis="strong" label={terms.total} value={formatMoney(invoice.total)} />
        <Text variant="secondary">{t.upgradeHelp}</Text>
      </Section>
      <Section title={t.newBuyer}>
        <FormProvider {...form}>
          <TaxIdField name="buyer.taxId" label={editor.buyerTaxId} />
        </FormProvider>
        <TextField
          control={control}
          name="buyer.name"
          maxLength={150}
          label={editor.buyerName}
          onSubmitEditing={submit}
        />
        <Row>
          <Button
            variant="text"
            icon="account-search-outline"
            label={t.fromCustomer}
            onPress={() => setIsPicking(true)}
          />
        </Row>
      </Section>
      {isPicking && (
        <CustomerPicker
          onPick={(customer) => {
            if (!customer) return;
            form.setValue('buyer.taxId', customer.taxId ?? '', { shouldDirty: true });
            form.setValue('buyer.name', customer.name, { shouldDirty: true });
            form.clearErrors();
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

export function UpgradeScreen() {
  return <WithInvoice title={useText(correctionsText).upgrade} Form={UpgradeForm} />;
}
