import { formatMoney, type PaymentsRefusals, type paymentsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const paymentsRefusalText: Catalogue<RefusalWording<PaymentsRefusals>> = {
  es: {
    not_enough_credit: ({ available }) => `El saldo a favor no alcanza: quedan ${formatMoney(available)}.`,
    nothing_to_apply: 'Ya no hay saldo a favor, o no quedan documentos pendientes a los que aplicarlo.',
    already_reversed: ({ number }) => `Este pago ya fue anulado con ${number}.`,
    reversal_is_final: 'Una anulación no se puede anular. Registre el pago de nuevo.',
  },
  en: {
    not_enough_credit: ({ available }) => `There is not enough credit in favour: ${formatMoney(available)} is left.`,
    nothing_to_apply: 'There is no credit left, or no open document to apply it to.',
    already_reversed: ({ number }) => `This payment was already reversed by ${number}.`,
    reversal_is_final: 'A reversal cannot be reversed. Record the payment again.',
  },
};

export const paymentsFieldText: Catalogue<Record<keyof typeof paymentsFieldErrors, string>> = {
  es: {
    nothing_open: 'Uno de los documentos ya no está pendiente. Revise la lista.',
    over_open: 'Pasa de lo pendiente en el documento, contando lo retenido.',
    over_itbis: 'Pasa del ITBIS que queda por retener en el documento.',
    over_net: 'Pasa del monto del documento antes de impuestos.',
    under_allocations: 'Es menos de lo aplicado a los documentos.',
    paid_before_issue: 'El documento es posterior a la fecha del pago.',
    after_today: 'No puede ser posterior a hoy.',
    too_many_moves: 'Son demasiados movimientos. Elija una fecha más reciente.',
  },
  en: {
    nothing_open: 'One of the documents is no longer open. Check the list.',
    over_open: 'With what is withheld, it is more than the document has open.',
    over_itbis: 'It is more than the ITBIS left to withhold on the document.',
    over_net: "It is more than the document's amount before tax.",
    under_allocations: 'It is less than what is applied to the documents.',
    paid_before_issue: 'The document is dated after the payment.',
    after_today: 'It cannot be after today.',
    too_many_moves: 'That is too many moves. Choose a later date.',
  },
};
