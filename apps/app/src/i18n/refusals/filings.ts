import type { FilingsRefusals, filingsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const filingsRefusalText: Catalogue<RefusalWording<FilingsRefusals>> = { es: {}, en: {} };

export const filingsFieldText: Catalogue<Record<keyof typeof filingsFieldErrors, string>> = { es: {}, en: {} };
