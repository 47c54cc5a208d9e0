import { formatDateTime, formatDay, formatMoney as money, type Refusal, type RefusalFacts, Refused } from '@pos/core';
import { StoreFailed, Unreachable } from '@pos/sync';
import { fieldErrorText } from './field-errors';
import { backupsRefusalText } from './refusals/backups';
import { certificationRefusalText } from './refusals/certification';
import { expensesRefusalText } from './refusals/expenses';
import { filingsRefusalText } from './refusals/filings';
import { issuingRefusalText } from './refusals/issuing';
import { paymentsRefusalText } from './refusals/payments';
import { purchasesRefusalText } from './refusals/purchases';
import { receivingRefusalText } from './refusals/receiving';
import { signingRefusalText } from './refusals/signing';
import { spreadsheetsRefusalText } from './refusals/spreadsheets';
import { stockRefusalText } from './refusals/stock';
import { taxpayersRefusalText } from './refusals/taxpayers';
import { teamRefusalText } from './refusals/team';
import type { RefusalWording } from './refusals/wording';
import { type Catalogue, textOf } from './text';

type Wording = RefusalWording<RefusalFacts> & Record<'unreachable' | 'storeFailed' | 'unexpected', string>;

const fieldErrors = ({ errors }: RefusalFacts['invalid_input']): string =>
  [...new Set(errors.map(({ code }) => fieldErrorText(code)))].join(' ');

const buyerNeeded: Catalogue<Partial<Record<string, string>>> = {
  es: {
    E31: 'El crédito fiscal necesita un cliente con RNC o cédula.',
    E32: 'Una venta de RD$250,000.00 o más necesita un cliente con RNC o cédula, o con pasaporte.',
    E44: 'El régimen especial necesita un cliente con RNC, cédula o documento extranjero.',
    E45: 'El comprobante gubernamental necesita un cliente con RNC.',
    E46: 'Una exportación necesita el nombre del comprador.',
  },
  en: {
    E31: 'An E31 needs a customer with an RNC or cédula.',
    E32: 'A sale of RD$250,000.00 or more needs a customer with an RNC or cédula, or with a passport.',
    E44: 'An E44 needs a customer with an RNC, a cédula or a foreign id.',
    E45: 'An E45 needs a customer with an RNC.',
    E46: "An export needs its buyer's name.",
  },
};

const wording: Catalogue<Wording> = {
  es: {
    ...issuingRefusalText.es,
    ...certificationRefusalText.es,
    ...receivingRefusalText.es,
    ...filingsRefusalText.es,
    ...teamRefusalText.es,
    ...signingRefusalText.es,
    ...backupsRefusalText.es,
    ...expensesRefusalText.es,
    ...stockRefusalText.es,
    ...purchasesRefusalText.es,
    ...paymentsRefusalText.es,
    ...spreadsheetsRefusalText.es,
    ...taxpayersRefusalText.es,
    unreachable: 'No hay conexión con el servidor. Revise el internet e inténtelo de nuevo.',
    storeFailed:
      'Este equipo no pudo guardar: su almacenamiento está lleno o bloqueado. Libere espacio e inténtelo de nuevo.',
    unexpected: 'Algo falló. Inténtelo de nuevo; si se repite, reinicie la aplicación.',
    invalid_input: (facts) => `Hay un dato que no es válido. ${fieldErrors(facts)}`,
    malformed_request: 'El servidor no entendió la solicitud. Actualice la aplicación.',
    too_large: 'Es demasiado grande para enviarlo. Divídalo en partes.',
    rate_limited: 'Demasiados intentos. Espere un momento y vuelva a intentarlo.',
    not_found: 'No se encontró, o usted no tiene acceso.',
    internal_error: 'El servidor falló. Inténtelo de nuevo.',
    unauthenticated: 'La sesión terminó. Vuelva a iniciar sesión.',
    cross_site_request: 'Abra la aplicación desde la dirección de su servidor.',
    forbidden: 'Su rol no permite hacer esto. Pídaselo a un administrador.',
    unknown_email: 'No hay una cuenta de negocio con este correo',
    wrong_password: 'La contraseña no es correcta. Revísela e inténtelo de nuevo.',
    setup_link_invalid:
      'Este enlace no es válido o ya se usó. Use el que muestra el servidor al arrancar, o inicie sesión.',
    id_reused: 'Ya había llegado al servidor con otro contenido.',
    pin_not_set: 'Este equipo aún no conoce su PIN. Úselo una vez con conexión, o elija otro si se lo restablecieron.',
    wrong_pin: ({ triesLeft }) =>
      `PIN incorrecto. ${triesLeft === 1 ? 'Le queda 1 intento' : `Le quedan ${triesLeft} intentos`}.`,
    pin_locked: ({ minutes }) => `PIN bloqueado por varios errores. Espere ${minutes} min.`,
    shift_required: 'Hace falta un turno abierto. Abra la caja primero.',
    shift_closed: 'El turno ya está cerrado. Abra uno nuevo.',
    shift_already_open: 'Ya hay un turno suyo abierto. Ciérrelo primero.',
    register_in_use: ({ cashierName }) =>
      `${cashierName} tiene un turno abierto en esta caja. Debe cerrarlo, o un administrador en su lugar.`,
    unknown_product: 'Uno de los productos ya no existe. Quítelo de la venta.',
    product_inactive: ({ description }) => `${description} ya no está a la venta. Quítelo de la venta.`,
    price_changed: ({ description, unitPrice }) =>
      `Cambió el precio o el ITBIS de ${description}: ahora vale ${money(unitPrice)}. Revise el total.`,
    price_mode_changed: 'El negocio cambió si los precios incluyen ITBIS. Revise el total.',
    discount_too_large: ({ description }) => `El descuento de ${description} pasa de su importe. Redúzcalo.`,
    insufficient_stock: ({ description, available }) => `Solo hay ${available} de ${description}. Reduzca la cantidad.`,
    ticket_discount_too_large: 'El descuento pasa del importe de la venta. Redúzcalo.',
    discount_over_cap: ({ cap }) => `El descuento pasa del tope de ${cap} %. Un administrador debe autorizarlo.`,
    setting_off: ({ setting }) =>
      `${setting === 'legalTip' ? 'La propina legal' : 'El redondeo de la devuelta'} se desactivó en los ajustes. Revise el total.`,
    not_enough_cash: ({ available }) => `En la caja solo debería haber ${money(available)}. Revise el monto.`,
    wrong_clock: ({ claimedAt }) =>
      `El reloj del equipo marcaba ${formatDateTime(claimedAt)}, que no era posible. Corrija su fecha y hora.`,
    author_not_on_device: 'Esa persona no aparece como usuaria de este equipo. Debe iniciar sesión aquí ella misma.',
    total_too_large: 'El total es demasiado alto. Revise las cantidades.',
    unknown_customer: 'El cliente ya no existe. Elija otro.',
    buyer_required: ({ ecfType }) =>
      buyerNeeded.es[ecfType] ?? 'Este comprobante necesita el RNC o la cédula de la otra parte.',
    underpaid: ({ missing }) => `Faltan ${money(missing)} por pagar. Agregue otro pago.`,
    only_cash_may_overpay: ({ excess }) => `Sobran ${money(excess)}. Solo el efectivo puede pasar del total.`,
    credit_needs_customer: 'Para vender a crédito, elija un cliente.',
    credit_limit_exceeded: ({ available }) =>
      `Pasa del límite de crédito: quedan ${money(available)}. Cobre el resto de otra forma.`,
    too_many_emails: 'Este recibo ya se envió 20 veces. Comparta su PDF.',
    document_changed: 'Otra persona cambió este documento mientras usted lo tenía abierto. Revise la versión guardada.',
    document_locked: 'Este documento ya no se puede cambiar: está confirmado o ya se hizo otro a partir de él.',
    source_changed: ({ line }) =>
      `La línea ${line + 1} viene de un documento que se cambió, se anuló o se borró. Quítela, o empiece de nuevo desde ese documento.`,
    sources_differ: 'Los pedidos y conduces deben ser del mismo cliente que este documento.',
    nothing_left: 'No queda nada pendiente en ese documento.',
    more_than_left: ({ description, available }) =>
      `De ${description} solo ${available === '1' ? 'queda' : 'quedan'} ${available}. Baje la cantidad.`,
    invoice_rejected: 'La DGII rechazó esta factura, así que no admite notas de crédito.',
    invoice_unnumbered: 'Esta factura aún espera su e-NCF. Haga la nota cuando lo tenga.',
    invoice_not_found: 'No hay una factura con ese número. Escríbalo como aparece en el recibo.',
    not_rejected: 'Solo se reemite un comprobante que la DGII haya rechazado.',
    verdict_pending: 'La DGII aún no ha aceptado esta factura de consumo. Inténtelo cuando la acepte.',
    not_upgradable: 'Solo se cambia por crédito fiscal una factura de consumo sin notas de crédito ni de débito.',
    not_fiscal: 'Este documento no tiene e-CF.',
    certificate_missing: 'Primero suba el certificado digital.',
    certificate_expired: ({ expiresOn }) =>
      `El certificado digital venció el ${formatDay(expiresOn)}. Un administrador debe subir uno nuevo.`,
    sequence_missing: ({ ecfType }) => `No hay secuencia de ${ecfType}. Un administrador debe registrarla.`,
    sequence_exhausted: ({ ecfType }) =>
      `Se agotó la secuencia de ${ecfType}. Un administrador debe registrar una nueva.`,
    sequence_expired: ({ ecfType }) => `Venció la secuencia de ${ecfType}. Un administrador debe registrar una nueva.`,
    dgii_sign_in_refused: ({ reason }) =>
      `La DGII no aceptó el certificado: «${reason}». Revise el rol de firmante en la Oficina Virtual.`,
    dgii_unreachable: ({ reason }) => `No se pudo conectar con la DGII: «${reason}». Inténtelo más tarde.`,
  },
  en: {
    ...issuingRefusalText.en,
    ...certificationRefusalText.en,
    ...receivingRefusalText.en,
    ...filingsRefusalText.en,
    ...teamRefusalText.en,
    ...signingRefusalText.en,
    ...backupsRefusalText.en,
    ...expensesRefusalText.en,
    ...stockRefusalText.en,
    ...purchasesRefusalText.en,
    ...paymentsRefusalText.en,
    ...spreadsheetsRefusalText.en,
    ...taxpayersRefusalText.en,
    unreachable: 'The server cannot be reached. Check the connection and try again.',
    storeFailed: 'This device could not save: its storage is full or blocked. Free some space and try again.',
    unexpected: 'Something failed. Try again; if it repeats, restart the app.',
    invalid_input: (facts) => `A value is not valid. ${fieldErrors(facts)}`,
    malformed_request: 'The server did not understand the request. Update the app.',
    too_large: 'It is too large to send. Split it into parts.',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    not_found: 'It was not found, or you have no access.',
    internal_error: 'The server failed. Try again.',
    unauthenticated: 'The session has ended. Sign in again.',
    cross_site_request: "Open the app from its server's address.",
    forbidden: 'Your role does not allow this. Ask an administrator.',
    unknown_email: 'No business account for this e-mail',
    wrong_password: 'The password is wrong. Check it and try again.',
    setup_link_invalid: 'This link is wrong or was already used. Use the one that the server prints, or sign in.',
    id_reused: 'It had already reached the server with other content.',
    pin_not_set: 'This device does not know your PIN yet. Use it once while online, or choose another if it was reset.',
    wrong_pin: ({ triesLeft }) => `Wrong PIN. Tries left: ${triesLeft}.`,
    pin_locked: ({ minutes }) => `The PIN is locked after repeated misses. Wait ${minutes} min.`,
    shift_required: 'An open shift is needed. Open the till first.',
    shift_closed: 'The shift is already closed. Open a new one.',
    shift_already_open: 'You already have an open shift. Close it first.',
    register_in_use: ({ cashierName }) =>
      `${cashierName} has an open shift on this register. They or an administrator must close it.`,
    unknown_product: 'One of the products no longer exists. Remove it.',
    product_inactive: ({ description }) => `${description} is no longer sold. Remove it.`,
    price_changed: ({ description, unitPrice }) =>
      `The price or ITBIS of ${description} changed: it now costs ${money(unitPrice)}. Check the total.`,
    price_mode_changed: 'The business changed whether prices include ITBIS. Check the total.',
    discount_too_large: ({ description }) => `The discount on ${description} exceeds its amount. Lower it.`,
    insufficient_stock: ({ description, available }) =>
      `There are only ${available} of ${description}. Lower the quantity.`,
    ticket_discount_too_large: 'The discount exceeds the amount of the sale. Lower it.',
    discount_over_cap: ({ cap }) => `The discount is over the cap of ${cap} %. An administrator must approve it.`,
    setting_off: ({ setting }) =>
      `${setting === 'legalTip' ? 'The legal tip' : 'Rounding of change'} was switched off in the settings. Check the total.`,
    not_enough_cash: ({ available }) => `The drawer should hold only ${money(available)}. Check the amount.`,
    wrong_clock: ({ claimedAt }) =>
      `The device's clock said ${formatDateTime(claimedAt)}, which was impossible. Correct its date and time.`,
    author_not_on_device: 'That person is not on record as a user of this device. They must sign in here themselves.',
    total_too_large: 'The total is too large. Check the quantities.',
    unknown_customer: 'The customer no longer exists. Choose another.',
    buyer_required: ({ ecfType }) => buyerNeeded.en[ecfType] ?? "This receipt needs the other party's RNC or cédula.",
    underpaid: ({ missing }) => `${money(missing)} is still to pay. Add another payment.`,
    only_cash_may_overpay: ({ excess }) => `${money(excess)} too much. Only cash may exceed the total.`,
    credit_needs_customer: 'To sell on credit, choose a customer.',
    credit_limit_exceeded: ({ available }) =>
      `Over the credit limit: ${money(available)} is left. Take the rest another way.`,
    too_many_emails: 'This receipt has been sent 20 times. Share its PDF.',
    document_changed: 'Someone else changed this document while you had it open. Look at the saved version.',
    document_locked: 'This document can no longer be changed: it is confirmed, or another was made from it.',
    source_changed: ({ line }) =>
      `Line ${line + 1} comes from a document that was changed, voided or deleted. Remove it, or start again from that document.`,
    sources_differ: 'Orders and delivery notes must be for the same customer as this document.',
    nothing_left: 'Nothing is left of that document.',
    more_than_left: ({ description, available }) => `Only ${available} of ${description} is left. Lower the quantity.`,
    invoice_rejected: 'DGII rejected this invoice, so it takes no credit notes.',
    invoice_unnumbered: 'This invoice is still waiting for its e-NCF. Make the note once it has one.',
    invoice_not_found: 'No invoice has that number. Type it as it is on the receipt.',
    not_rejected: 'Only a receipt that DGII has rejected can be reissued.',
    verdict_pending: 'DGII has not accepted this consumer invoice yet. Try once it has.',
    not_upgradable: 'Only a consumer invoice with no credit or debit notes can become a tax-credit invoice.',
    not_fiscal: 'This document has no e-CF.',
    certificate_missing: 'Upload the digital certificate first.',
    certificate_expired: ({ expiresOn }) =>
      `The digital certificate expired on ${formatDay(expiresOn)}. An administrator must upload a new one.`,
    sequence_missing: ({ ecfType }) => `There is no ${ecfType} range. An administrator must enter one.`,
    sequence_exhausted: ({ ecfType }) => `The ${ecfType} range is used up. An administrator must enter a new one.`,
    sequence_expired: ({ ecfType }) => `The ${ecfType} range has expired. An administrator must enter a new one.`,
    dgii_sign_in_refused: ({ reason }) =>
      `DGII did not take the certificate: "${reason}". Check the signer's role in its virtual office.`,
    dgii_unreachable: ({ reason }) => `DGII could not be reached: "${reason}". Try later.`,
  },
};

export function refusalText(refusal: Refusal): string {
  const t = textOf(wording);
  // A newer server may have reasons that this app has no words for.
  const words = (t[refusal.code] ?? t.unexpected) as string | ((facts: Refusal) => string);
  return typeof words === 'string' ? words : words(refusal);
}

/** What happened and what to do, for anything thrown. */
export function errorText(error: unknown): string {
  if (error instanceof Refused) return refusalText(error.problem);
  if (error instanceof Unreachable) {
    const { reason } = error;
    if (reason === 'storage_full' || reason === 'database_unavailable') return refusalText({ code: reason });
    return reason === 'server_error' ? refusalText({ code: 'internal_error' }) : textOf(wording).unreachable;
  }
  if (error instanceof StoreFailed) return textOf(wording).storeFailed;
  console.error(error);
  return textOf(wording).unexpected;
}
