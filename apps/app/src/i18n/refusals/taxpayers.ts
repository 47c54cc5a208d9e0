import type { TaxpayersRefusals, taxpayersFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const taxpayersRefusalText: Catalogue<RefusalWording<TaxpayersRefusals>> = { es: {}, en: {} };

export const taxpayersFieldText: Catalogue<Record<keyof typeof taxpayersFieldErrors, string>> = {
  es: {
    logo_unreadable: 'No se pudo leer como imagen. Elija un archivo PNG o JPEG.',
    logo_too_large: 'La imagen pasa de 200 KB o de 1200 píxeles. Elija una más sencilla o más pequeña.',
    nothing_to_confirm: 'Este número es válido y no hay que confirmarlo. Un vendedor puede guardarlo.',
  },
  en: {
    logo_unreadable: 'It could not be read as an image. Choose a PNG or JPEG file.',
    logo_too_large: 'The image is over 200 KB or 1200 pixels. Choose a simpler or smaller one.',
    nothing_to_confirm: 'This number is valid and needs no confirmation. A seller can save it.',
  },
};
