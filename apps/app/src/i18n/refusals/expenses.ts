import type { ExpensesRefusals, expensesFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const expensesRefusalText: Catalogue<RefusalWording<ExpensesRefusals>> = {
  es: {
    expense_not_authorized: 'El negocio aún no está autorizado a emitir e-CF. Escriba el NCF de su talonario.',
    expense_number_taken: ({ encf }) =>
      `El próximo número, ${encf}, ya está escrito en otra compra. Corrija esa compra, o pida al administrador revisar el rango.`,
    expense_issued: ({ encf }) =>
      `Lo que dice el e-CF ${encf} ya no se puede cambiar. Anule esa compra y regístrela de nuevo.`,
    expense_awaits_verdict: ({ encf }) => `La DGII aún no responde sobre ${encf}. Podrá anularlo cuando responda.`,
    expense_too_old: ({ encf }) =>
      `${encf} tiene más de 30 días, y una nota de crédito ya no puede anular su ITBIS. Consúltelo con la DGII.`,
  },
  en: {
    expense_not_authorized: 'The business is not yet authorized to issue e-CF. Enter the NCF from its paper book.',
    expense_number_taken: ({ encf }) =>
      `The next number, ${encf}, was typed into another purchase. Correct that one, or ask the administrator to check the range.`,
    expense_issued: ({ encf }) =>
      `What e-CF ${encf} states can no longer change. Void that purchase and record it again.`,
    expense_awaits_verdict: ({ encf }) => `DGII has not yet answered about ${encf}. It can be voided once it does.`,
    expense_too_old: ({ encf }) =>
      `${encf} is over 30 days old, so a credit note can no longer annul its ITBIS. Ask DGII what to do.`,
  },
};

export const expensesFieldText: Catalogue<Record<keyof typeof expensesFieldErrors, string>> = {
  es: {
    ecf_dated_today: 'Un e-CF lleva la fecha en que se emite: la de hoy.',
    ecf_itbis_by_rate: 'Debe ser 0, o el 18 % de los servicios o de todo. Para otra tasa, use «Por artículos».',
    ecf_services_only: 'Un pago al exterior es solo por servicios.',
    ncf_of_own_range: 'Ese número lo asigna el sistema. Elija emitirlo en «Tipo de comprobante».',
    withholding_as_issued: 'Debe retenerse lo que dice el e-CF, completo y en el primer pago.',
  },
  en: {
    ecf_dated_today: 'An e-CF bears the date on which it is issued: today.',
    ecf_itbis_by_rate: 'It must be 0, or 18 % of the services or of the whole. For another rate, list the items.',
    ecf_services_only: 'A payment abroad is for services only.',
    ncf_of_own_range: 'The system gives out that number. Choose to issue it under "Type of receipt".',
    withholding_as_issued: 'What the e-CF states must be withheld, in full, with the first payment.',
  },
};
