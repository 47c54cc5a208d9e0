import {
  type Allocation,
  dayOf,
  daysOverdue,
  type FieldErrorCode,
  field,
  formatDay,
  formatMoney,
  type OpenItem,
  type PaymentPart,
  toCents,
  withheldOf,
} from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { fieldErrorText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { paymentsText } from '@/i18n/payments';
import { Amount, Button, Divider, Icon, Row, sizes, spacing, Text, TextInput, Touchable } from '@/ui';
import { shortName } from './entries';
import { amountInput } from './typed-parts';

function ChargeWords({ charge }: { charge: OpenItem }) {
  const t = useText(accountsText);
  const days = daysOverdue(charge, dayOf(Date.now()));
  return (
    <View style={styles.fill}>
      <Text variant="strong">{shortName(charge)}</Text>
      <Text variant="secondary" color={days > 0 ? 'warning' : undefined}>
        {days > 0 ? t.late(days) : t.dueOn(formatDay(charge.dueOn ?? charge.day))}
      </Text>
    </View>
  );
}

export function PlannedCharge({ charge, part }: { charge: OpenItem; part: PaymentPart | undefined }) {
  const t = useText(paymentsText);
  return (
    <>
      <Divider />
      <Row accessible gap="md" style={styles.line}>
        <ChargeWords charge={charge} />
        <View>
          <Amount variant="strong">{formatMoney(charge.open)}</Amount>
          {part && (
            <Amount variant="secondary" color="success">
              {toCents(part.left) === 0 ? t.paidOff : `${t.part} ${formatMoney(part.amount)}`}
            </Amount>
          )}
        </View>
      </Row>
    </>
  );
}

interface ChosenChargeProps {
  charge: OpenItem;
  /** Absent while the document is not ticked. */
  part: Allocation | undefined;
  left: string | undefined;
  problem: FieldErrorCode | undefined;
  onToggle(): void;
  onChange(part: Allocation): void;
  onWithhold: (() => void) | undefined;
}

export function ChosenCharge({ charge, part, left = '0', problem, onToggle, onChange, onWithhold }: ChosenChargeProps) {
  const t = useText(paymentsText);
  const name = shortName(charge);
  const error = part && (field.amount.safeParse(amountInput(part.amount)).error?.issues[0]?.message ?? problem);
  const withheld = part ? withheldOf(part) : 0;
  return (
    <>
      <Divider />
      <Touchable role="checkbox" aria-checked={Boolean(part)} onPress={onToggle} style={styles.line}>
        <Icon
          name={part ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={part ? 'primary' : 'onSurfaceVariant'}
        />
        <ChargeWords charge={charge} />
        <Amount variant="strong">{formatMoney(charge.open)}</Amount>
      </Touchable>
      {part && (
        <Row wrap style={styles.inputs}>
          <View style={styles.amount}>
            <TextInput
              kind="amount"
              hideLabel
              label={t.partOf(name)}
              value={part.amount}
              onChange={(amount) => onChange({ ...part, amount })}
              helper={toCents(left) === 0 ? t.paidOff : t.stillOpen(formatMoney(left))}
              error={error && fieldErrorText(error)}
            />
          </View>
          {onWithhold && (
            <Button
              variant="secondary"
              label={withheld > 0 ? `${t.withheld} ${formatMoney(withheld)}` : t.withholding}
              accessibilityLabel={t.withholdingOf(name)}
              onPress={onWithhold}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inputs: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  amount: { flexGrow: 1, flexBasis: 150 },
});
