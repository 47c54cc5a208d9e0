import { formatMoney } from '@pos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { type ApiForm, useIsOnline, useSaveNotice } from '@/data';
import { commonText, termsText, textOf, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { Amount, goBack, Row, Screen, Text, toast, useIsWide } from '@/ui';

/** A new record opens, to be checked or paid; a corrected one is already behind the form. */
export function showSaved(id: string, isNew: boolean): void {
  toast(isNew ? textOf(purchaseFormText).recorded : textOf(commonText).saved, { tone: 'success' });
  if (isNew) router.replace(`/purchases/${id}`);
  else goBack(`/purchases/${id}`);
}

interface FormFrameProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  api: ApiForm<Values>;
  total: number;
  /** Says that someone else has changed the record. */
  conflict?: ReactNode;
  width?: 'form' | 'page';
  /** In place of "Save". */
  action?: string | undefined;
  children: ReactNode;
}

/** These forms are long, so their foot says that something above is wrong, and keeps the total in view. */
export function FormFrame<Values extends FieldValues>(props: FormFrameProps<Values>) {
  const { title, subtitle, api, total, conflict, width, action, children } = props;
  const [t, common, terms] = [useText(purchaseFormText), useText(commonText), useText(termsText)];
  const [isWide, isOnline] = [useIsWide(), useIsOnline()];
  const hasErrors = Object.keys(api.form.formState.errors).length > 0;
  const saveNotice = useSaveNotice(api.error ?? (hasErrors ? t.checkFields : null));
  const notice = (!api.saving && conflict) || saveNotice;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      back="/purchases"
      width={width}
      primaryAction={{ label: action ?? common.save, loading: api.saving, disabled: !isOnline, onPress: api.submit }}
      footer={
        <>
          {notice}
          <Row accessible gap="xl" justify={isWide ? 'flex-end' : 'space-between'}>
            <Text variant="strong">{terms.total}</Text>
            <Amount variant="heading">{formatMoney(total)}</Amount>
          </Row>
        </>
      }
    >
      <FormProvider {...api.form}>{children}</FormProvider>
    </Screen>
  );
}
