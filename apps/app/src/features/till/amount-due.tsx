import { formatMoney, fromHundredths } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Amount, Column, Divider, IconButton, Row, Section, SummaryRow, Text } from '@/ui';
import type { Bill } from './bill';
import type { TillTender } from './cart';
import { Totals } from './cart-contents';

const LINES_SHOWN = 8;

interface AmountDueProps {
  bill: Bill;
  added: TillTender[];
  disabled: boolean;
  onRemove(tender: TillTender): void;
}

/** The total, and the part payments made so far. */
export function AmountDue({ bill, added, disabled, onRemove }: AmountDueProps) {
  const [t, { methods }] = [useText(tillText), useText(termsText)];
  return (
    <Section gap="xs">
      <Column gap="xs" accessible>
        <Text variant="tableHead">{t.toPay}</Text>
        <Amount variant="display" align="left">
          {formatMoney(bill.total)}
        </Amount>
      </Column>
      {added.map((tender, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two tenders can be alike in everything but their place
        <Row key={index}>
          <View style={styles.fill}>
            <SummaryRow label={methods[tender.method]} detail={tender.reference} value={formatMoney(tender.amount)} />
          </View>
          <IconButton
            icon="close"
            label={t.removePayment(methods[tender.method])}
            disabled={disabled}
            onPress={() => onRemove(tender)}
          />
        </Row>
      ))}
    </Section>
  );
}

/** What is being paid for, to read back to the customer. */
export function Goods({ bill }: { bill: Bill }) {
  const t = useText(tillText);
  const { lines } = bill;
  return (
    <Section gap="sm">
      {lines.slice(0, LINES_SHOWN).map(({ line, product, qty, value }) => (
        <SummaryRow key={line.key} label={`${fromHundredths(qty)} × ${product.name}`} value={formatMoney(value)} />
      ))}
      {lines.length > LINES_SHOWN && <Text variant="secondary">{t.andMore(lines.length - LINES_SHOWN)}</Text>}
      <Divider />
      <Totals bill={bill} />
    </Section>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
