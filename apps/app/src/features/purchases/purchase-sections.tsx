import {
  formatDateTime,
  formatDay,
  formatMoney,
  formatTaxId,
  groupThousands,
  ncfTypeOf,
  type Purchase,
  type PurchaseLine,
  toCents,
} from '@pos/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { purchasesText } from '@/i18n/purchases';
import { DataList, ListRow, Row, Section, spacing, Text } from '@/ui';
import { expenseName, kindName, PurchaseChip, signedTotal } from './wording';

interface Props {
  purchase: Purchase;
}

export function Facts({ purchase }: Props) {
  const [t, terms] = [useText(purchasesText), useText(termsText)];
  const { supplier, modifies, dueOn, warehouseId } = purchase;
  const warehouse = useShopState(({ warehouses }) => (warehouseId ? warehouses.get(warehouseId)?.name : undefined));
  const type = t.ncfTypes[ncfTypeOf(purchase.ncf) ?? 'none'];
  const facts = [
    [terms.date, formatDay(purchase.day)],
    [t.dueOn, dueOn && formatDay(dueOn)],
    [t.warehouse, warehouse],
    [t.receipt, `${type}\n${purchase.reported ? t.reported : t.notReported}`],
    [t.expenseCode, expenseName(purchase.expenseCode)],
    [t.description, purchase.description],
  ].filter(([, value]) => value);
  return (
    <Section padded={false}>
      <ListRow
        icon="truck-outline"
        title={supplier.name}
        subtitle={supplier.taxId ? formatTaxId(supplier.taxId) : undefined}
        trailing={<PurchaseChip purchase={purchase} />}
        onPress={() => router.push(`/suppliers/${supplier.id}`)}
      />
      {modifies && (
        <ListRow
          icon="file-document-outline"
          title={`${t.modifies} ${modifies.label}`}
          onPress={() => router.push(`/purchases/${modifies.id}`)}
        />
      )}
      <Row wrap gap="lg" style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="secondary">{label}</Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Row>
    </Section>
  );
}

export function Lines({ purchase }: Props) {
  const [t, terms] = [useText(purchasesText), useText(termsText)];
  if (purchase.lines.length === 0) return null;
  const remarkOf = ({ discount, stocked }: PurchaseLine): string =>
    [
      toCents(discount) > 0 && t.lessDiscount(formatMoney(discount)),
      purchase.kind === 'credit_note' && stocked && t.wentBack,
    ]
      .filter(Boolean)
      .join(' · ');
  const amountOf = ({ subtotal, taxAmount }: PurchaseLine): string =>
    formatMoney(toCents(subtotal) + (purchase.costsIncludeTax ? toCents(taxAmount) : 0));
  return (
    <DataList<PurchaseLine>
      label={t.lines}
      scroll={false}
      items={purchase.lines}
      keyOf={({ id }) => id}
      empty={<View />}
      columns={[
        {
          title: t.item,
          flex: 2,
          cell: (line) => (
            <>
              <Text variant="strong">{line.description}</Text>
              {remarkOf(line) !== '' && <Text variant="secondary">{remarkOf(line)}</Text>}
            </>
          ),
        },
        { title: t.qty, width: 60, numeric: true, cell: ({ qty }) => groupThousands(qty) },
        { title: t.unitCost, width: 96, numeric: true, cell: ({ unitCost }) => groupThousands(unitCost) },
        { title: terms.itbis, width: 52, numeric: true, cell: ({ tax }) => terms.taxes[tax] },
        { title: t.lineAmount, width: 124, numeric: true, cell: amountOf },
      ]}
      row={(line) => ({
        title: line.description,
        subtitle: `${groupThousands(line.qty)} × ${formatMoney(line.unitCost)}\n${remarkOf(line)}`.trim(),
        value: amountOf(line),
        trailing: terms.taxes[line.tax],
      })}
    />
  );
}

export function Notes({ purchase }: Props) {
  const t = useText(purchasesText);
  if (purchase.notes.length === 0) return null;
  return (
    <Section title={t.notes} padded={false}>
      {purchase.notes.map((note) => (
        <ListRow
          key={note.id}
          title={note.label}
          subtitle={`${formatDay(note.day)} · ${kindName(note)}`}
          value={formatMoney(signedTotal(note))}
          onPress={() => router.push(`/purchases/${note.id}`)}
        />
      ))}
    </Section>
  );
}

export function History({ purchase }: Props) {
  const t = useText(purchasesText);
  return (
    <Section title={t.history} gap="md">
      {purchase.history.map(({ revision, action, authorName, at, total, reason }) => (
        <View key={revision} accessible>
          <Text variant="strong">{`${t.actions[action]} · ${reason ?? formatMoney(total)}`}</Text>
          <Text variant="secondary">{`${authorName} · ${formatDateTime(at)}`}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', padding: spacing.lg },
  fact: { width: '30%', minWidth: 138 },
});
