import { type FilingsRefusals, type filingsFieldErrors, groupThousands } from '@pos/core';
import { calendarText } from '../calendar';
import type { Language } from '../language';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

const named = (language: Language, month: string): string =>
  calendarText[language].month(Number(month.slice(5)), month.slice(0, 4));

export const filingsRefusalText: Catalogue<RefusalWording<FilingsRefusals>> = {
  es: {
    month_closed: ({ month }) =>
      `El mes de ${named('es', month)} está cerrado. Un administrador puede reabrirlo en Impuestos.`,
    month_not_over: 'El mes se puede cerrar cuando haya pasado su último día.',
    month_changed: 'Alguien cambió una compra o un pago mientras se cerraba el mes. Revíselo y ciérrelo de nuevo.',
    month_not_closed: 'Este mes ya fue reabierto.',
    too_many_records: ({ format, limit }) =>
      `El mes pasa de los ${groupThousands(String(limit))} registros que admite un archivo ${format}. El Excel los trae todos.`,
  },
  en: {
    month_closed: ({ month }) => `${named('en', month)} is closed. An administrator can reopen it under Taxes.`,
    month_not_over: 'A month can be closed once its last day has passed.',
    month_changed: 'Someone changed a purchase or a payment while the month was closing. Check it and close it again.',
    month_not_closed: 'This month has already been reopened.',
    too_many_records: ({ format, limit }) =>
      `The month has more than the ${groupThousands(String(limit))} records that a ${format} file may hold. The Excel file has them all.`,
  },
};

export const filingsFieldText: Catalogue<Record<keyof typeof filingsFieldErrors, string>> = {
  es: {
    voided_ncf_format: 'Escriba un NCF de papel: B y diez dígitos. Los e-NCF sin usar se anulan en DGII.',
    voided_run: 'Debe ser del mismo tipo que el primero, y no anterior a él.',
    voided_run_too_long: 'Un 608 admite hasta 4,999 números.',
    voided_already: 'Ese número, o uno del rango, ya está anulado.',
    voided_in_use: 'Ese número, o uno del rango, está en una venta o una compra registrada.',
  },
  en: {
    voided_ncf_format: 'Enter a paper NCF: B and ten digits. Unused e-NCF are voided under DGII.',
    voided_run: 'It must be of the same type as the first, and not before it.',
    voided_run_too_long: 'A 608 holds up to 4,999 numbers.',
    voided_already: 'That number, or one in the run, is already voided.',
    voided_in_use: 'That number, or one in the run, is on a recorded sale or purchase.',
  },
};
