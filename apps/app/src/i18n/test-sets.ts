import type { ExpectedValue } from '@pos/core';
import { defineText } from './text';

function esperado(expected: ExpectedValue): string {
  if (expected.kind === 'text') return `un texto de ${expected.min} a ${expected.max} caracteres`;
  if (expected.kind === 'words') return `un texto sin números, de hasta ${expected.max} caracteres`;
  if (expected.kind === 'whole') return `un entero de ${expected.min} a ${expected.max}`;
  if (expected.kind === 'code') return `uno de: ${expected.choices}`;
  if (expected.kind === 'like') return `como ${expected.example}`;
  if (expected.kind === 'place') return 'un código de provincia o municipio, de seis dígitos';
  const { positive, padded, places, digits } = expected;
  return `un número${positive ? ' mayor que cero' : ''} sin comas, con hasta ${digits} enteros y ${padded ? '' : 'hasta '}${places} decimales`;
}

function expectation(expected: ExpectedValue): string {
  if (expected.kind === 'text') return `text of ${expected.min} to ${expected.max} characters`;
  if (expected.kind === 'words') return `text without digits, of up to ${expected.max} characters`;
  if (expected.kind === 'whole') return `a whole number from ${expected.min} to ${expected.max}`;
  if (expected.kind === 'code') return `one of: ${expected.choices}`;
  if (expected.kind === 'like') return `like ${expected.example}`;
  if (expected.kind === 'place') return 'a six-digit code of a province or municipality';
  const { positive, padded, places, digits } = expected;
  return `a number${positive ? ' above zero' : ''} without commas, with up to ${digits} digits and ${padded ? '' : 'up to '}${places} decimals`;
}

export const testSetsText = defineText({
  es: {
    load: 'Cargar el Excel',
    loadAnother: 'Cargar otro Excel',
    prepare: 'Preparar la simulación',
    prepareAgain: 'Preparar de nuevo',
    firstNumber: 'Primer número de cada tipo',
    firstNumberHelp: 'En blanco, sigue después de los que ya se enviaron desde aquí.',
    expiry: 'Vencimiento de las secuencias',
    expiryHelp: 'En blanco, el mismo de la prueba anterior.',
    detail: (reason: string) => `Detalle técnico: ${reason}`,
    send: 'Enviar a la DGII',
    pause: 'Pausar',
    resume: 'Continuar',
    restart: 'Empezar de nuevo',
    restartQuestion:
      'Se firmará y enviará todo desde el primero. Hágalo solo si el portal muestra que el set se reinició.',
    replace: 'Reemplazar el set',
    replaceQuestion: 'Este set ya se envió, y sus XML y PDF dejarán de estar aquí.',
    downloadAll: 'Descargar todo (ZIP)',
    download: (format: string, encf: string) => `Descargar ${format} de ${encf}`,
    accepted: (passed: number, total: number) => `${passed} de ${total} aceptados`,
    ready: (total: number) =>
      `${total === 1 ? '1 documento revisado' : `${total} documentos revisados`}, sin problemas. Aún no se ha enviado nada.`,
    paused: 'En pausa.',
    retrying: (reason: string) => `La DGII no responde (${reason}). Se intentará de nuevo solo.`,
    stopped: (reason: string) =>
      `El envío se detuvo: ${reason}. Revise el certificado y que el firmante esté delegado.`,
    rejectedTitle: (encf: string) => `La DGII rechazó ${encf}`,
    rejected: 'Un rechazo reinicia el set. Corrija la causa y empiece de nuevo.',
    unconfirmedTitle: (encf: string) => `No se sabe si ${encf} llegó`,
    unconfirmed: (passed: number) =>
      `Se perdió la respuesta, y enviarlo dos veces reiniciaría el set. Mire el portal: antes de este había ${passed} aceptados, sin contar resúmenes.`,
    arrived: 'El portal ya lo cuenta',
    notArrived: 'No llegó: enviarlo',
    allAccepted: 'La DGII aceptó todo el set.',
    uploadsTitle: 'Facturas para subir al portal',
    uploads: 'La DGII recibió solo sus resúmenes. Descargue estos XML y súbalos en el portal.',
    documents: 'Documentos, en orden de envío',
    asSummary: 'Resumen',
    statuses: {
      waiting: 'Por enviar',
      sending: 'Sin respuesta',
      sent: 'En proceso',
      accepted: 'Aceptado',
      conditional: 'Condicional',
      vouched: 'Visto en el portal',
      rejected: 'Rechazado',
    },
    problemsTitle: (count: number, file: string) => `${file}: ${count === 1 ? '1 problema' : `${count} problemas`}`,
    problemsHelp: 'No se cargó ni se envió nada. Si abrió y guardó el archivo, descárguelo de nuevo del portal.',
    moreProblems: (count: number) => `Y ${count} más.`,
    where: (sheet: string, row: number, column: string | null) =>
      `Hoja ${sheet}, fila ${row}${column ? `, columna ${column}` : ''}`,
    mustBe: (expected: ExpectedValue) => `Debe ser ${esperado(expected)}.`,
    problems: {
      unknown_column: 'Esta columna no es un campo del formato de la DGII.',
      repeated_column: 'Otra columna ya da este campo.',
      missing: 'Falta este valor, que es obligatorio.',
      not_in_type: 'Este tipo de comprobante no admite el campo.',
      too_many: 'Pasa de las repeticiones que admite el formato.',
      bad_value: 'El valor no es válido.',
      date_cell: 'Excel convirtió la celda en fecha y pudo cambiar el día por el mes. Debe ser texto.',
      other_rnc: 'No es el RNC de este negocio. Cada negocio recibe su propio set.',
      number_of_other_type: 'Debe ser E, el tipo de la fila y diez dígitos.',
      repeated_number: 'Otra fila ya tiene este e-NCF.',
      no_invoice: 'No hay una factura de consumo menor de RD$250,000 con este e-NCF.',
      other_total: 'No es el total de su factura.',
    },
  },
  en: {
    load: 'Load the Excel file',
    loadAnother: 'Load another file',
    prepare: 'Prepare the simulation',
    prepareAgain: 'Prepare again',
    firstNumber: 'First number of each type',
    firstNumberHelp: 'If blank, it follows those already sent from here.',
    expiry: 'Expiry of the ranges',
    expiryHelp: 'If blank, that of the previous test.',
    detail: (reason) => `Technical detail: ${reason}`,
    send: 'Send to DGII',
    pause: 'Pause',
    resume: 'Continue',
    restart: 'Start again',
    restartQuestion:
      'Everything will be signed and sent from the first. Do so only if the portal shows that the set has restarted.',
    replace: 'Replace the set',
    replaceQuestion: 'This set has been sent, and its XML and PDF files will no longer be here.',
    downloadAll: 'Download all (ZIP)',
    download: (format, encf) => `Download ${format} of ${encf}`,
    accepted: (passed, total) => `${passed} of ${total} accepted`,
    ready: (total) =>
      `${total === 1 ? '1 document' : `${total} documents`} checked, with no problems. Nothing has been sent yet.`,
    paused: 'Paused.',
    retrying: (reason) => `DGII does not answer (${reason}). It will be tried again by itself.`,
    stopped: (reason) =>
      `Sending stopped: ${reason}. Check the certificate, and that its holder is a delegated signer.`,
    rejectedTitle: (encf) => `DGII rejected ${encf}`,
    rejected: 'A rejection restarts the set. Put the cause right and start again.',
    unconfirmedTitle: (encf) => `${encf} may or may not have arrived`,
    unconfirmed: (passed) =>
      `The reply was lost, and sending it twice would restart the set. Look at the portal: ${passed} were accepted before this one, summaries aside.`,
    arrived: 'The portal counts it',
    notArrived: 'It did not arrive: send it',
    allAccepted: 'DGII accepted the whole set.',
    uploadsTitle: 'Invoices to upload in the portal',
    uploads: 'DGII has only their summaries. Download these XML files and upload them in the portal.',
    documents: 'Documents, in sending order',
    asSummary: 'Summary',
    statuses: {
      waiting: 'To send',
      sending: 'No reply',
      sent: 'In process',
      accepted: 'Accepted',
      conditional: 'Conditional',
      vouched: 'Seen in the portal',
      rejected: 'Rejected',
    },
    problemsTitle: (count, file) => `${file}: ${count === 1 ? '1 problem' : `${count} problems`}`,
    problemsHelp: 'Nothing was loaded or sent. If you opened and saved the file, download it from the portal again.',
    moreProblems: (count) => `And ${count} more.`,
    where: (sheet, row, column) => `Sheet ${sheet}, row ${row}${column ? `, column ${column}` : ''}`,
    mustBe: (expected) => `It must be ${expectation(expected)}.`,
    problems: {
      unknown_column: "This column is no field of DGII's format.",
      repeated_column: 'Another column already gives this field.',
      missing: 'This value is required, and missing.',
      not_in_type: 'This type of document does not admit the field.',
      too_many: 'It is past the repeats that the format admits.',
      bad_value: 'The value is not valid.',
      date_cell: 'Excel made a date of this cell, and may have swapped its day and month. It must be text.',
      other_rnc: "It is not this business's RNC. Each business is given its own set.",
      number_of_other_type: "It must be E, the row's type and ten digits.",
      repeated_number: 'Another row already has this e-NCF.',
      no_invoice: 'There is no consumer invoice under RD$250,000 with this e-NCF.',
      other_total: "It is not its invoice's total.",
    },
  },
});
