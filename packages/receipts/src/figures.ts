import { type Cents, fromCents, groupThousands, toCents } from '@pos/core';

export interface Entry {
  label: string;
  value: string;
}

export const figure = (cents: Cents): string => groupThousands(fromCents(cents));
export const amount = (decimal: string): string => figure(toCents(decimal));
export const unlessZero = (decimal: string): string | null => (toCents(decimal) === 0 ? null : amount(decimal));

/** The entries that have a value. */
export const present = (values: Record<string, string | null | undefined>): Entry[] =>
  Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
