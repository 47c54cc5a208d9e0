import type { InsightsRefusals, insightsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const insightsRefusalText: Catalogue<RefusalWording<InsightsRefusals>> = { es: {}, en: {} };

export const insightsFieldText: Catalogue<Record<keyof typeof insightsFieldErrors, string>> = { es: {}, en: {} };
