import type { Descriptions } from '../refusal-types';

export type ExpensesRefusals = Record<never, never>;

export const expensesRefusals: Descriptions<ExpensesRefusals> = {};

export const expensesFieldErrors = {} as const;
