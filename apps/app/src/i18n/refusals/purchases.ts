import type { PurchasesRefusals, purchasesFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const purchasesRefusalText: Catalogue<RefusalWording<PurchasesRefusals>> = { es: {}, en: {} };

export const purchasesFieldText: Catalogue<Record<keyof typeof purchasesFieldErrors, string>> = { es: {}, en: {} };
