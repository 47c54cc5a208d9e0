import type { StockRefusals, stockFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const stockRefusalText: Catalogue<RefusalWording<StockRefusals>> = { es: {}, en: {} };

export const stockFieldText: Catalogue<Record<keyof typeof stockFieldErrors, string>> = { es: {}, en: {} };
