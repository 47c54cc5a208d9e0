import {
  commands,
  formatDateTime,
  type InputOf,
  normalizeTypedNumber,
  PRICE_DIRECTIONS,
  PRICE_ROUNDINGS,
  PRICE_STEPS,
  type PriceRule,
  queries,
  type Repricing,
  repriced,
  repricingInput,
  toCents,
} from '@pos/core';
import { searchProducts } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApiForm, useCall, useIsOnline, useQuery, useSaveNotice, useShopState, useTask } from '@/data';
import { useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { repricingText } from '@/i18n/repricing';
import { newId } from '@/platform/ids';
import {
  confirm,
  FormRow,
  ListRow,
  Notice,
  Screen,
  Section,
  SegmentedField,
  SelectField,
  TextField,
  toast,
} from '@/ui';
import { useCategoryOptions } from './categories';
import { formatCount, isChanged, RepricePreview } from './reprice-preview';

type Input = Required<InputOf<typeof commands.repriceCategory>>;
type Values = PriceRule & { categoryId: string };

export function RepriceScreen() {
  const [t, words, call, isOnline] = [useText(repricingText), useText(productsText), useCall(), useIsOnline()];
  const products = useShopState((snapshot) => snapshot.products);
  const categories = useShopState((snapshot) => snapshot.categories);
  const categoryOptions = useCategoryOptions();
  const { categoryId = '' } = useLocalSearchParams<{ categoryId?: string }>();
  const history = useQuery(queries.listRepricings, {}, { live: false });
  const resuming = useTask();
  const [id, setId] = useState(newId);
  const [progress, setProgress] = useState<Repricing>();
  const defaultValues: Values = { categoryId, direction: 'up', percent: '', step: '0.01', rounding: 'nearest' };
  const toInput = (values: Values): Input => ({ ...values, id, percent: normalizeTypedNumber(values.percent) });
  const summary = (rule: Values): string =>
    t.summary(categories.get(rule.categoryId)?.name ?? '', `${rule.direction === 'up' ? '+' : '-'}${rule.percent} %`);

  async function runToEnd({ id: runId, categoryId, direction, percent, step, rounding }: Input): Promise<void> {
    try {
      let run: Repricing;
      do {
        run = await call(commands.repriceCategory, { id: runId, categoryId, direction, percent, step, rounding });
        setProgress(run);
      } while (!run.done);
      toast(t.done(formatCount(run.changed)), { tone: 'success' });
      setId(newId());
      form.reset(defaultValues);
    } finally {
      await history.mutate().catch(() => {});
      setProgress(undefined);
    }
  }
  const { form, control, submit, saving, error } = useApiForm({
    schema: repricingInput,
    defaultValues,
    toInput,
    async submit(_input, values): Promise<void> {
      const input = toInput(values);
      const message = t.question(formatCount(prices?.filter(isChanged).length ?? 0));
      if (await confirm({ title: summary(input), message, confirmLabel: t.title })) await runToEnd(input);
    },
  });

  const values = form.watch();
  const rule = repricingInput.safeParse(toInput(values)).data;
  const runs = history.data?.items ?? [];
  // Prices that have already changed would show as changing again.
  const isUnderWay =
    Boolean(progress) || runs.some((run) => run.id === id || (!run.done && run.categoryId === rule?.categoryId));
  const prices =
    rule && !isUnderWay
      ? searchProducts(products, '', { categoryId: rule.categoryId, includeInactive: true }).map((product) => ({
          product,
          price: repriced(toCents(product.price), rule),
        }))
      : undefined;
  const options = <Value extends string>(all: readonly Value[], labels: Record<Value, string>) =>
    all.map((value) => ({ value, label: labels[value] }));
  const bound = { control, disabled: Boolean(progress) };
  const pending = progress ? [] : runs.filter((run) => !run.done || run.id === id);
  const done = runs.filter((run) => run.done);
  return (
    <Screen
      title={t.title}
      back="/products"
      width="form"
      footer={useSaveNotice(error ?? resuming.error)}
      primaryAction={{ label: t.apply, loading: saving, disabled: !isOnline || isUnderWay, onPress: submit }}
    >
      {progress && (
        <Notice
          tone="info"
          title={summary(progress)}
          message={t.progress(formatCount(progress.seen), formatCount(progress.total))}
        />
      )}
      {pending.map((run) => (
        <Notice
          key={run.id}
          tone="warning"
          title={summary(run)}
          message={t.unfinished(formatCount(run.seen), formatCount(run.total))}
          action={{ label: t.finish, onPress: () => resuming.run(() => runToEnd(run)) }}
        />
      ))}
      {categoryOptions.length === 0 && (
        <Notice
          tone="warning"
          message={t.needsCategory}
          action={{ label: words.categories, onPress: () => router.push('/products/categories') }}
        />
      )}
      <Section>
        <SelectField {...bound} name="categoryId" label={words.category} options={categoryOptions} />
        <FormRow>
          <SegmentedField
            {...bound}
            name="direction"
            label={t.direction}
            options={options(PRICE_DIRECTIONS, t.directions)}
          />
          <TextField {...bound} name="percent" kind="quantity" suffix="%" label={t.percent} />
        </FormRow>
        <FormRow>
          <SegmentedField {...bound} name="step" label={t.step} options={options(PRICE_STEPS, t.steps)} />
          <SegmentedField
            {...bound}
            name="rounding"
            label={t.rounding}
            options={options(PRICE_ROUNDINGS, t.roundings)}
          />
        </FormRow>
      </Section>
      {prices && <RepricePreview prices={prices} />}
      {!rule && <Notice tone="info" message={t.previewHelp} />}
      {done.length > 0 && (
        <Section padded={false} title={t.latest}>
          {done.map((run) => (
            <ListRow
              key={run.id}
              title={summary(run)}
              subtitle={`${formatDateTime(run.startedAt)} · ${run.authorName}`}
              trailing={words.count(run.changed)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
