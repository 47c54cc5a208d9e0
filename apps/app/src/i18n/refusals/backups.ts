import type { BackupsRefusals, backupsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const backupsRefusalText: Catalogue<RefusalWording<BackupsRefusals>> = { es: {}, en: {} };

export const backupsFieldText: Catalogue<Record<keyof typeof backupsFieldErrors, string>> = { es: {}, en: {} };
