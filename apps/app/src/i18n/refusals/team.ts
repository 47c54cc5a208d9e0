import type { TeamRefusals, teamFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const teamRefusalText: Catalogue<RefusalWording<TeamRefusals>> = { es: {}, en: {} };

export const teamFieldText: Catalogue<Record<keyof typeof teamFieldErrors, string>> = { es: {}, en: {} };
