import type { ExpensesRefusals, expensesFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const expensesRefusalText: Catalogue<RefusalWording<ExpensesRefusals>> = { es: {}, en: {} };

export const expensesFieldText: Catalogue<Record<keyof typeof expensesFieldErrors, string>> = { es: {}, en: {} };
