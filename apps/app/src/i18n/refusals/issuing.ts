import type { IssuingRefusals, issuingFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const issuingRefusalText: Catalogue<RefusalWording<IssuingRefusals>> = {
  es: {
    not_undelivered: 'Este comprobante ya no está sin entregar.',
    valid_after_all: 'La DGII sí tiene este comprobante como válido. Ya figura aceptado: no hace falta reemitirlo.',
    number_in_doubt: 'La DGII aún está validando un envío con este número, que puede ser este. Inténtelo más tarde.',
    not_voidable: ({ numbers }) =>
      `No se puede anular ${numbers}: algún número ya se usó, ya se anuló o no es de esta secuencia. Revise el próximo número.`,
    voiding_settled: 'Esta anulación aún se está enviando, ya se completó o ya se repitió.',
    voiding_unauthorized: 'Podrá anular números cuando haya registrado la autorización de la DGII.',
  },
  en: {
    not_undelivered: 'This receipt is no longer undelivered.',
    valid_after_all: 'DGII does hold this receipt as valid. It now shows as accepted, and needs no reissue.',
    number_in_doubt: 'DGII is still validating something sent under this number, which may be this. Try later.',
    not_voidable: ({ numbers }) =>
      `${numbers} cannot be voided: a number is used, already voided or not of this range. Check the next number.`,
    voiding_settled: 'This voiding is still being sent, is complete or was already repeated.',
    voiding_unauthorized: "You can void numbers once DGII's authorisation is recorded.",
  },
};

export const issuingFieldText: Catalogue<Record<keyof typeof issuingFieldErrors, string>> = {
  es: {
    number_voided: 'El rango incluye números anulados, que no se pueden usar.',
    after_range_end: 'Pasa del último número de la secuencia.',
    archive_month: 'Elija un mes.',
  },
  en: {
    number_voided: 'The range takes in voided numbers, which cannot be used.',
    after_range_end: 'It is past the last number of the range.',
    archive_month: 'Choose a month.',
  },
};
