import type { CertificationRefusals, certificationFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const certificationRefusalText: Catalogue<RefusalWording<CertificationRefusals>> = { es: {}, en: {} };

export const certificationFieldText: Catalogue<Record<keyof typeof certificationFieldErrors, string>> = {
  es: {},
  en: {},
};
