import type { ReceivingRefusals, receivingFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const receivingRefusalText: Catalogue<RefusalWording<ReceivingRefusals>> = { es: {}, en: {} };

export const receivingFieldText: Catalogue<Record<keyof typeof receivingFieldErrors, string>> = { es: {}, en: {} };
