import { formatMoney, fromCostUnits, fromHundredths, qtyLeftToCredit } from '@pos/core';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fieldErrorText, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { Button, Row, SwitchField, Text, TextInput, useIsWide } from '@/ui';
import { LinesError, WarehouseField } from './amount-fields';
import type { Creditable, NoteValues } from './note-values';

export function NoteLines({ values, creditable }: { values: NoteValues; creditable: Creditable }) {
  const [t, names] = [useText(purchaseFormText), useText(purchasesText)];
  const { control, setValue, clearErrors, formState } = useFormContext<NoteValues>();
  const width = useIsWide() ? 240 : 112;
  const offered = creditable.purchase.lines
    .map((line) => ({ ...line, left: qtyLeftToCredit(line, creditable.others) }))
    .filter(({ left }) => left > 0);
  function setLines(lines: NoteValues['lines']): void {
    setValue('lines', lines, { shouldDirty: true });
    clearErrors(['lines', 'goods']);
  }
  const typedOf = (id: string): string => values.lines.find(({ lineId }) => lineId === id)?.qty ?? '';
  const type = (typedId: string, qty: string): void =>
    setLines(
      offered
        .map(({ id }) => ({ lineId: id, qty: id === typedId ? qty : typedOf(id) }))
        .filter((line) => line.qty !== ''),
    );
  const creditAll = (): void => setLines(offered.map(({ id, left }) => ({ lineId: id, qty: fromHundredths(left) })));
  const movesStock = offered.some(({ id, stocked }) => stocked && typedOf(id) !== '');
  return (
    <>
      {offered.map(({ id, description, left, unitCost }) => {
        const error = formState.errors.lines?.[values.lines.findIndex(({ lineId }) => lineId === id)]?.qty?.message;
        return (
          <Row key={id} gap="md" style={styles.line}>
            <View style={styles.fill}>
              <Text variant="strong">{description}</Text>
              <Text variant="secondary">
                {`${t.leftToCredit(fromHundredths(left))} × ${formatMoney(fromCostUnits(unitCost))}`}
              </Text>
            </View>
            <View style={{ width }}>
              <TextInput
                hideLabel
                kind="quantity"
                label={t.of(names.qty, description)}
                placeholder={names.qty}
                value={typedOf(id)}
                error={error && fieldErrorText(error)}
                onChange={(qty) => type(id, qty)}
              />
            </View>
          </Row>
        );
      })}
      <Row justify="flex-end">
        <Button variant="text" icon="check-all" label={t.creditEverything} onPress={creditAll} />
      </Row>
      <LinesError count={values.lines.length} />
      {movesStock && (
        <SwitchField control={control} name="returnsStock" label={t.returnsStock} helper={t.returnsStockHelp} />
      )}
      {movesStock && values.returnsStock && <WarehouseField />}
    </>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, fill: { flex: 1 } });
