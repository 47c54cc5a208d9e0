import { formatMoney, groupThousands, type InboxItem, type ReceivedLine } from '@pos/core';
import { Fragment, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { ProductPicker } from '@/features/pickers';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { purchasesText } from '@/i18n/purchases';
import { Amount, Column, Divider, IconButton, Notice, PickerInput, Row, Section, Text, TextField } from '@/ui';
import type { RecordingValues } from './use-recording';

function Match({ control, index, line }: { control: Control<RecordingValues>; index: number; line: ReceivedLine }) {
  const t = useText(inboxText);
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: `matches.${index}.productId` });
  const product = useShopState(({ products }) => (field.value ? products.get(field.value) : undefined));
  const label = t.productFor(line.description);
  return (
    <Row wrap style={styles.match}>
      <Row gap="xs" style={styles.product}>
        <View style={styles.fill}>
          <PickerInput
            hideLabel
            label={label}
            text={product?.name}
            placeholder={t.notStocked}
            error={fieldState.error?.message && fieldErrorText(fieldState.error.message)}
            isOpen={isPicking}
            onPress={() => setIsPicking(true)}
          />
        </View>
        {field.value && (
          <IconButton icon="close" label={t.noProduct(line.description)} onPress={() => field.onChange(null)} />
        )}
      </Row>
      {field.value && (
        <Row>
          <Text variant="secondary">{t.packSize}</Text>
          <View style={styles.pack}>
            <TextField
              hideLabel
              control={control}
              name={`matches.${index}.packSize`}
              kind="quantity"
              label={t.packSizeOf(line.description)}
            />
          </View>
        </Row>
      )}
      {isPicking && (
        <ProductPicker title={label} onPick={({ id }) => field.onChange(id)} onClose={() => setIsPicking(false)} />
      )}
    </Row>
  );
}

/** With `control`, each line can be matched to a product. */
export function ReceivedLines({ item, control }: { item: InboxItem; control: Control<RecordingValues> | undefined }) {
  const [t, names, terms] = [useText(inboxText), useText(purchasesText), useText(termsText)];
  const { lines } = item.ecf;
  if (lines.length === 0) return null;
  if (item.proposal.matches.length === 0) return <Notice tone="info" message={t.tooManyLines(lines.length)} />;
  return (
    <Section title={names.lines} description={control && t.linesHelp} gap="md">
      {lines.map((line, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a signed document's lines never move
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column gap="sm">
            <Row style={styles.top}>
              <View style={styles.fill}>
                <Text variant="strong">{line.description}</Text>
                <Text variant="secondary">
                  {[`${groupThousands(line.qty)} × ${formatMoney(line.unitPrice)}`, terms.taxes[line.tax], line.code]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </View>
              <Amount variant="strong">{formatMoney(line.amount)}</Amount>
            </Row>
            {control && <Match control={control} index={index} line={line} />}
          </Column>
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { alignItems: 'flex-start' },
  match: { justifyContent: 'flex-end' },
  product: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  pack: { width: 88 },
});
