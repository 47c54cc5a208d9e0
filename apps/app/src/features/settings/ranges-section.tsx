import {
  commands,
  dayOf,
  ECF_TYPES,
  type EcfType,
  formatDay,
  formatEncf,
  groupThousands,
  isVoidedWhole,
  normalizeTypedNumber,
  numbersLeft,
  type Sequence,
  sequenceExpires,
  sequenceInput,
  sequenceState,
} from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm, useBusiness, useCall, useSaveNotice, useShop, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import { signingText } from '@/i18n/signing';
import { newId } from '@/platform/ids';
import {
  Amount,
  Button,
  DataList,
  DateField,
  EmptyState,
  FormRow,
  FormSheet,
  Section,
  SelectField,
  StatusChip,
  TextField,
} from '@/ui';
import { useMissingRanges } from './missing-ranges';

/** "5", "1,000", or a whole eNCF of this type as DGII's grant prints it. */
export function readSequenceNumber(typed: string, type: EcfType): number {
  const digits = normalizeTypedNumber(typed.trim().replace(new RegExp(`^${type}(?=\\d{10}$)`, 'i'), ''));
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

function RangeSheet({ range, onClose }: { range: Sequence | undefined; onClose(): void }) {
  const t = useText(settingsText);
  const [{ leased }, { ecfTypes }] = [useText(signingText), useText(termsText)];
  const call = useCall();
  const [id] = useState(() => range?.id ?? newId());
  const [[missing], { authorizedAt }] = [useMissingRanges(), useBusiness()];
  const suggested = (!authorizedAt && missing) || 'E32';
  const [shownNext] = useState(String(range?.next ?? 1));
  const { form, control, submit, saving, error } = useApiForm({
    schema: sequenceInput,
    defaultValues: {
      ecfType: range?.ecfType ?? suggested,
      next: shownNext,
      end: String(range?.end ?? ''),
      expiresOn: range?.expiresOn ?? '',
    },
    toInput: ({ ecfType, next, end, expiresOn }) => ({
      ...{ id, ecfType, end: readSequenceNumber(end, ecfType) },
      // Sales made while the form was open have moved it on.
      next: range && next === shownNext ? undefined : readSequenceNumber(next, ecfType),
      expiresOn: sequenceExpires(ecfType) || range?.expiresOn ? expiresOn : null,
    }),
    submit: (input) => call(commands.saveSequence, input).then(onClose),
  });
  const expires = sequenceExpires(useWatch({ control, name: 'ecfType' })) || Boolean(range?.expiresOn);
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={range ? t.range : t.addRange}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: useText(commonText).save, loading: saving, onPress: submit }}
    >
      <SelectField
        control={control}
        name="ecfType"
        label={t.type}
        options={ECF_TYPES.map((value) => ({ value, label: `${value} · ${ecfTypes[value]}` }))}
      />
      <FormRow>
        <TextField control={control} name="next" kind="code" label={t.next} helper={t.numberHelp} />
        <TextField control={control} name="end" kind="code" label={t.end} helper={range && leased} />
      </FormRow>
      {expires && <DateField control={control} name="expiresOn" label={t.expires} />}
    </FormSheet>
  );
}

export function RangesSection() {
  const t = useText(settingsText);
  const terms = useText(termsText);
  const today = dayOf(useShop().now());
  const sequences = useShopState((snapshot) => snapshot.sequences).values();
  const [edited, setEdited] = useState<Sequence | 'new'>();
  const next = (range: Sequence): string =>
    numbersLeft(range) > 0 ? formatEncf(range.ecfType, range.next) : range.ecfType;
  const left = (range: Sequence): string => groupThousands(String(numbersLeft(range)));
  const expiry = ({ expiresOn }: Sequence): string | null => expiresOn && formatDay(expiresOn);
  const chip = (range: Sequence) => {
    const state = sequenceState(range, today);
    return <StatusChip tone={state === 'usable' ? 'success' : 'warning'} label={t.states[state]} />;
  };
  return (
    <Section title={t.ranges} description={t.rangesHelp} gap="md">
      <DataList
        scroll={false}
        label={t.ranges}
        items={sequences
          .filter((range) => !isVoidedWhole(range))
          .sort((a, b) => (formatEncf(a.ecfType, a.start) < formatEncf(b.ecfType, b.start) ? -1 : 1))}
        keyOf={({ id }) => id}
        onPress={setEdited}
        columns={[
          { title: t.type, flex: 1.5, cell: ({ ecfType }) => terms.ecfTypes[ecfType] },
          { title: t.next, flex: 1.3, cell: next },
          { title: t.left, numeric: true, cell: left },
          { title: t.expires, numeric: true, cell: expiry },
          { title: terms.status, cell: chip },
        ]}
        row={(range) => ({
          title: terms.ecfTypes[range.ecfType],
          subtitle: `${next(range)}\n${t.leftCount(left(range))}`,
          trailing: (
            <>
              {chip(range)}
              {range.expiresOn && <Amount variant="secondary">{expiry(range)}</Amount>}
            </>
          ),
        })}
        empty={<EmptyState icon="counter" title={t.noRanges} message={t.noRangesHelp} />}
      />
      <Button variant="secondary" icon="plus" label={t.addRange} onPress={() => setEdited('new')} />
      {sequences.length > 0 && (
        <Button
          variant="text"
          icon="cancel"
          label={t.voidNumbers}
          onPress={() => router.push('/fiscal?tab=voidings')}
        />
      )}
      {edited && <RangeSheet range={edited === 'new' ? undefined : edited} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}
