import type { IssuingRefusals, issuingFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const issuingRefusalText: Catalogue<RefusalWording<IssuingRefusals>> = { es: {}, en: {} };

export const issuingFieldText: Catalogue<Record<keyof typeof issuingFieldErrors, string>> = { es: {}, en: {} };
