import type { PaymentsRefusals, paymentsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const paymentsRefusalText: Catalogue<RefusalWording<PaymentsRefusals>> = { es: {}, en: {} };

export const paymentsFieldText: Catalogue<Record<keyof typeof paymentsFieldErrors, string>> = { es: {}, en: {} };
