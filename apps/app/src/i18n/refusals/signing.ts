import type { SignedEcfFault, SigningRefusals, signingFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

const faults: Catalogue<Record<SignedEcfFault, string>> = {
  es: {
    lease: 'lleva un número que no era de esa caja',
    number_taken: 'lleva un número ya usado o anulado',
    certificate: 'lleva un certificado vencido o que no es el de esa caja',
    signature: 'tiene una firma que no es válida',
    time: 'lleva una fecha de varios días adelante',
    content: 'no dice lo mismo que la venta',
  },
  en: {
    lease: "has a number that was not that register's",
    number_taken: 'has a number that was already used or voided',
    certificate: "has a certificate that had expired or is not that register's",
    signature: 'has a signature that is not valid',
    time: 'is dated days ahead',
    content: 'does not say what the sale says',
  },
};

export const signingRefusalText: Catalogue<RefusalWording<SigningRefusals>> = {
  es: {
    signing_unauthorized: 'Una caja puede firmar cuando haya registrado la autorización de la DGII.',
    signing_needs_app: 'Esto se hace en la aplicación, en el equipo que va a firmar.',
    signing_register_ended: 'Esta caja ya no firma. Actívela de nuevo con su certificado.',
    no_numbers_to_lease: 'Ahora no hay más números para esta caja. Revise las secuencias.',
    signing_needs_https:
      'El navegador solo puede firmar si la dirección empieza por https://. Pida a quien instaló el servidor que active HTTPS.',
    storage_not_persistent:
      'Este navegador podría borrar las ventas firmadas si le falta espacio. Instale la aplicación desde el menú del navegador, o permita el almacenamiento persistente, e inténtelo de nuevo.',
    till_locked: 'La caja está bloqueada. Desbloquéela con su PIN para cobrar.',
    signed_ecf_replaced: ({ encf, fault }) =>
      `El comprobante ${encf} que entregó la caja ${faults.es[fault]}. La venta se guardó y el servidor le emite otro: hágaselo llegar al cliente.`,
    signed_by_revoked: ({ encf }) =>
      `El comprobante ${encf} llegó de un equipo dado por perdido. Compruebe que la venta es real.`,
  },
  en: {
    signing_unauthorized: "A register can sign once you have recorded DGII's authorisation.",
    signing_needs_app: 'This is done in the app, on the device that will sign.',
    signing_register_ended: 'This register no longer signs. Turn it on again with its certificate.',
    no_numbers_to_lease: 'There are no more numbers for this register now. Check the ranges.',
    signing_needs_https:
      'A browser can sign only at an address that starts with https://. Ask whoever installed the server to turn on HTTPS.',
    storage_not_persistent:
      "This browser could delete signed sales when it runs short of space. Install the app from the browser's menu, or allow persistent storage, and try again.",
    till_locked: 'The till is locked. Unlock it with your PIN to charge.',
    signed_ecf_replaced: ({ encf, fault }) =>
      `Receipt ${encf}, which the register handed over, ${faults.en[fault]}. The sale was kept and the server issues another for it: get that to the customer.`,
    signed_by_revoked: ({ encf }) => `Receipt ${encf} came from a device reported lost. Check that the sale is real.`,
  },
};

export const signingFieldText: Catalogue<Record<keyof typeof signingFieldErrors, string>> = {
  es: { number_leased: 'El rango incluye números apartados para una caja que firma. Termínelo antes de ellos.' },
  en: { number_leased: 'The range takes in numbers leased to a signing register. End it before them.' },
};
