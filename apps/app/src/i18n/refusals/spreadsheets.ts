import type { SpreadsheetsRefusals, spreadsheetsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const spreadsheetsRefusalText: Catalogue<RefusalWording<SpreadsheetsRefusals>> = { es: {}, en: {} };

export const spreadsheetsFieldText: Catalogue<Record<keyof typeof spreadsheetsFieldErrors, string>> = {
  es: {},
  en: {},
};
