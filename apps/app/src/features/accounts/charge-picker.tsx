import type { Allocation, Cents, Day, OpenItem, PartyKind, PaymentPlan } from '@pos/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { SearchField, spacing } from '@/ui';
import { matching } from './account-lists';
import { ChosenCharge, PlannedCharge } from './charge-row';
import { moneyOf, partFor, withWithholding } from './typed-parts';
import { WithholdingSheet } from './withholding-sheet';

const SEARCHABLE_FROM = 9;

interface ChargePickerProps {
  charges: readonly OpenItem[];
  plan: PaymentPlan;
  /** As typed. Null while the oldest documents take the money by themselves. */
  parts: readonly Allocation[] | null;
  onChange(parts: Allocation[]): void;
  /** The money to share out, if that is known. */
  cents: Cents;
  /** Given where withholding may be recorded. */
  withholding?: { day: Day; partyKind: PartyKind } | undefined;
}

/** A party's open documents, each with the part that a payment or a credit gives it. */
export function ChargePicker({ charges, plan, parts, onChange, cents, withholding }: ChargePickerProps) {
  const t = useText(accountsText);
  const [search, setSearch] = useState('');
  const [withholdingOn, setWithholdingOn] = useState<OpenItem | null>(null);
  const planned = new Map(plan.parts.map((part) => [part.entryId, part]));

  // Someone else may pay a ticked document meanwhile, and then it has no row to untick.
  useEffect(() => {
    const stillOpen = parts?.filter(({ entryId }) => charges.some(({ id }) => id === entryId));
    if (stillOpen && stillOpen.length !== parts?.length) onChange(stillOpen);
  }, [charges, parts, onChange]);

  const chosen = parts ?? [];
  const replace = (part: Allocation): void =>
    onChange(chosen.map((old) => (old.entryId === part.entryId ? part : old)));
  const edited = chosen.find(({ entryId }) => entryId === withholdingOn?.id);

  function rowOf(charge: OpenItem) {
    if (!parts) return <PlannedCharge key={charge.id} charge={charge} part={planned.get(charge.id)} />;
    const index = parts.findIndex(({ entryId }) => entryId === charge.id);
    const part = parts[index];
    const toggled = (): Allocation[] =>
      part ? parts.filter((other) => other !== part) : [...parts, partFor(charge, cents - moneyOf(parts))];
    return (
      <ChosenCharge
        key={charge.id}
        charge={charge}
        part={part}
        left={planned.get(charge.id)?.left}
        problem={plan.errors.find(({ field }) => field.startsWith(`allocations.${index}.`))?.code}
        onToggle={() => onChange(toggled())}
        onChange={replace}
        onWithhold={withholding && (() => setWithholdingOn(charge))}
      />
    );
  }
  return (
    <View>
      {charges.length >= SEARCHABLE_FROM && (
        <View style={styles.search}>
          <SearchField label={t.searchNumber} value={search} onChange={setSearch} />
        </View>
      )}
      {matching(charges, search).map(rowOf)}
      {withholding && withholdingOn && edited && (
        <WithholdingSheet
          {...withholding}
          charge={withholdingOn}
          part={edited}
          onDone={(withheld) => replace(withWithholding(edited, withholdingOn, withheld))}
          onClose={() => setWithholdingOn(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
