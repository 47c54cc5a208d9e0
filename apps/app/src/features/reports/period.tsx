import {
  addDays,
  type Comparison,
  type Day,
  dayOf,
  fieldErrorsOf,
  formatDay,
  monthOf,
  monthRange,
  type Period,
  periodInput,
  startOfDay,
  startOfMonth,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useShop } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { DateInput, FormRow, Tabs } from '@/ui';

const PRESETS = ['today', 'week', 'month', 'lastMonth', 'year', 'custom'] as const;
type Preset = (typeof PRESETS)[number];

/** Santo Domingo's, by the server's clock. It turns at midnight on a screen that was left open. */
export function useToday(): Day {
  const shop = useShop();
  const [, setTurns] = useState(0);
  const today = dayOf(shop.now());
  useEffect(() => {
    const left = startOfDay(addDays(today, 1)).getTime() - new Date(shop.now()).getTime();
    const timer = setTimeout(() => setTurns((turns) => turns + 1), left + 1000);
    return () => clearTimeout(timer);
  }, [shop, today]);
  return today;
}

export const periodText = ({ from, to }: Period): string =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

interface PeriodChoice {
  preset: Preset;
  choose(preset: Preset): void;
  custom: Period;
  setCustom(period: Period): void;
  /** Null while the typed dates are no period. */
  period: Period | null;
  /** What suits this period, until the person chooses. */
  against: Comparison;
}

/** The preset is kept in the address, so that a link or a reload opens it. */
export function usePeriod(): PeriodChoice {
  const today = useToday();
  const given = useLocalSearchParams<{ period?: string }>().period;
  const preset = PRESETS.find((name) => name === given) ?? 'month';
  const month = { from: startOfMonth(today), to: today };
  const [custom, setCustom] = useState(month);
  const periods: Record<Preset, Period> = {
    today: { from: today, to: today },
    week: { from: addDays(today, -6), to: today },
    month,
    lastMonth: monthRange(monthOf(addDays(month.from, -1))),
    year: { from: `${today.slice(0, 4)}-01-01`, to: today },
    custom,
  };
  return {
    preset,
    choose: (period) => router.setParams({ period }),
    custom,
    setCustom,
    period: periodInput.safeParse(periods[preset]).data ?? null,
    against: preset === 'year' ? 'lastYear' : 'previous',
  };
}

export function PeriodTabs({ preset, choose }: PeriodChoice) {
  const t = useText(reportsText);
  const options = PRESETS.map((value) => ({ value, label: t.periods[value] }));
  return <Tabs label={t.period} options={options} value={preset} onChange={choose} />;
}

export const CustomDates = ({ preset, custom, setCustom }: PeriodChoice) =>
  preset === 'custom' && <PeriodDates period={custom} onChange={setCustom} />;

export function PeriodDates({ period, onChange }: { period: Period; onChange(period: Period): void }) {
  const t = useText(reportsText);
  const { error } = periodInput.safeParse(period);
  return (
    <FormRow>
      {(['from', 'to'] as const).map((name) => {
        const problem = error && fieldErrorsOf(error).find(({ field }) => field === name);
        return (
          <DateInput
            key={name}
            label={t[name]}
            value={period[name]}
            error={problem && fieldErrorText(problem.code)}
            onChange={(day) => onChange({ ...period, [name]: day })}
          />
        );
      })}
    </FormRow>
  );
}
