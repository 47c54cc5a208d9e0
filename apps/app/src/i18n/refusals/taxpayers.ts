import type { TaxpayersRefusals, taxpayersFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const taxpayersRefusalText: Catalogue<RefusalWording<TaxpayersRefusals>> = { es: {}, en: {} };

export const taxpayersFieldText: Catalogue<Record<keyof typeof taxpayersFieldErrors, string>> = { es: {}, en: {} };
