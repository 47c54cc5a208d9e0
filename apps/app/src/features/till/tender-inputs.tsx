import {
  availableCredit,
  type Cents,
  creditInFavour,
  formatMoney,
  fromCents,
  groupThousands,
  methodsFor,
  type PaymentMethod,
  type SaleCustomer,
} from '@pos/core';
import { StyleSheet } from 'react-native';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import {
  Button,
  Column,
  Icon,
  type IconName,
  ListRow,
  Row,
  Section,
  sizes,
  spacing,
  Text,
  Touchable,
  useAppTheme,
} from '@/ui';
import { quickCash } from './tendering';

const ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  credit: 'notebook-outline',
  storeCredit: 'wallet-outline',
};

interface MethodPickerProps {
  customer: SaleCustomer | undefined;
  value: PaymentMethod;
  onChange(method: PaymentMethod): void;
}

/** Credit in favour gets a row of its own, with its amount, when the customer has any. */
export function MethodPicker({ customer, value, onChange }: MethodPickerProps) {
  const { methods } = useText(termsText);
  const { colors } = useAppTheme();
  function choice(method: PaymentMethod) {
    const isChosen = method === value;
    const look = {
      backgroundColor: isChosen ? colors.primaryContainer : colors.surface,
      borderColor: isChosen ? colors.primary : colors.outline,
    };
    const ink = isChosen ? 'onPrimaryContainer' : 'onSurfaceVariant';
    const isInFavour = method === 'storeCredit';
    return (
      <Touchable
        key={method}
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChange(method)}
        style={[styles.method, isInFavour && styles.wholeRow, look]}
      >
        <Icon name={ICONS[method]} color={ink} />
        <Text variant="label" color={ink}>
          {isInFavour ? `${methods[method]}: ${formatMoney(creditInFavour(customer))}` : methods[method]}
        </Text>
      </Touchable>
    );
  }
  const offered = methodsFor(customer);
  return (
    <Column role="radiogroup" aria-label={useText(tillText).method} gap="xs">
      <Row gap="xs">{offered.filter((method) => method !== 'storeCredit').map(choice)}</Row>
      {[...offered, value].includes('storeCredit') && choice('storeCredit')}
    </Column>
  );
}

export function QuickCash({ exact, onPick }: { exact: Cents; onPick(text: string): void }) {
  const t = useText(tillText);
  const button = (cents: Cents, label: string) => (
    <Button
      key={cents}
      variant="secondary"
      label={label}
      style={styles.note}
      onPress={() => onPick(fromCents(cents))}
    />
  );
  return (
    <Row wrap gap="xs">
      {button(exact, t.exact)}
      {quickCash(exact).map((cents) => button(cents, groupThousands(String(cents / 100))))}
    </Row>
  );
}

export function CreditCustomer({ customer, onPress }: { customer: SaleCustomer | undefined; onPress(): void }) {
  const t = useText(tillText);
  if (!customer)
    return <Button variant="secondary" icon="account-outline" label={t.chooseCustomer} onPress={onPress} />;
  const left = availableCredit(customer);
  return (
    <Section padded={false}>
      <ListRow
        icon="account-outline"
        title={customer.name}
        subtitle={left === null ? t.creditUnlimited : t.creditLeft(formatMoney(left))}
        onPress={onPress}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Four to a row, unless the figures are long.
  note: { flexGrow: 1, minWidth: '23%', paddingHorizontal: spacing.sm },
  method: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: sizes.rule,
    borderRadius: sizes.radius,
  },
  wholeRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, minHeight: sizes.target },
});
