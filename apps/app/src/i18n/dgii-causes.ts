import type { MessageCause } from '@pos/core';
import type { Catalogue } from './text';

const says = (meaning: string, action: string): { meaning: string; action: string } => ({ meaning, action });

export const dgiiCausesText: Catalogue<Record<MessageCause, ReturnType<typeof says>>> = {
  es: {
    number_used: says(
      'La DGII ya tiene un comprobante con este número',
      'Si otro sistema usó esta secuencia, adelante el próximo número en Ajustes. Luego reemita: antes comprobamos que el de la DGII no sea este mismo.',
    ),
    late_note: says(
      'El plazo de 30 días de la nota no coincide con las fechas',
      'Compruebe la fecha de la factura con su contador y la hora del servidor, y reemita.',
    ),
    replacement: says(
      'Un e-CF no puede reemplazar a otro e-CF',
      'Solo se reemplazan comprobantes de papel. Consulte con su contador el comprobante de origen.',
    ),
    original_unknown: says(
      'La DGII no tiene la factura que esta nota modifica',
      'Cuando la factura esté aceptada, reemita la nota: tomará el número actual de la factura.',
    ),
    note_mismatch: says(
      'La nota pasa del saldo de la factura o nombra a otro cliente',
      'Si corrigió el cliente de la factura, reemita la nota. Si no, revise qué otras notas tiene esa factura.',
    ),
    unreachable: says(
      'La DGII no responde',
      'Siga vendiendo: se reintenta solo. Si dura horas, revise el internet del servidor.',
    ),
    signer: says(
      'El titular del certificado no está delegado para este RNC',
      'Asígnele el rol de Firmante en la Oficina Virtual, o suba en Ajustes el certificado de quien lo tenga.',
    ),
    certificate: says(
      'El certificado digital o la firma no son válidos',
      'Suba un certificado vigente en Ajustes. Lo que está en cola se envía solo; lo rechazado hay que reemitirlo.',
    ),
    number_expired: says(
      'La secuencia está vencida, o su fecha no es la autorizada',
      'Compare la fecha con la autorización de la DGII. Corríjala o registre una secuencia nueva en Ajustes, y reemita.',
    ),
    number_not_granted: says(
      'Este número no está autorizado para su negocio',
      'Compare sus secuencias con las de la Oficina Virtual, corríjalas en Ajustes y reemita con un número nuevo.',
    ),
    buyer: says(
      'Hay un problema con los datos del cliente',
      'Confirme con el cliente su RNC o cédula y su nombre, y corríjalos al reemitir.',
    ),
    issuer: says(
      'Hay un problema con los datos o el estado de su negocio',
      'Revise los datos del negocio en Ajustes y que su RNC esté activo como emisor electrónico. Luego reemita.',
    ),
    format: says(
      'El archivo no tiene el formato que pide la DGII',
      'Revise los datos del negocio y del cliente, y reemita. Si se repite, pase el mensaje a quien le da soporte.',
    ),
    amounts: says(
      'Los montos no cuadran con el cálculo de la DGII',
      'Reemitir no cambia los montos. Pase el mensaje y el XML a quien le da soporte.',
    ),
    date: says('La DGII no admite una fecha', 'Revise la fecha y la hora del servidor, y reemita.'),
    unknown: says('Mensaje de la DGII', 'Corrija lo que indica y reemita. Si no está claro, consulte a su contador.'),
  },
  en: {
    number_used: says(
      'DGII already has a receipt with this number',
      "If another system used this range, move the next number on in Settings. Then reissue: we first check that DGII's copy is not this one.",
    ),
    late_note: says(
      "The note's 30-day mark does not match the dates",
      "Check the invoice's date with your accountant, and the server's clock, then reissue.",
    ),
    replacement: says(
      'One e-CF cannot replace another',
      'Only paper receipts are replaced. Ask your accountant about the original receipt.',
    ),
    original_unknown: says(
      'DGII does not have the invoice that this note modifies',
      "Once the invoice is accepted, reissue the note: it will take the invoice's current number.",
    ),
    note_mismatch: says(
      "The note exceeds the invoice's balance or names another customer",
      "If you corrected the invoice's customer, reissue the note. Otherwise check that invoice's other notes.",
    ),
    unreachable: says(
      'DGII is not answering',
      "Keep selling: it is retried by itself. If it lasts for hours, check the server's internet connection.",
    ),
    signer: says(
      "The certificate's holder is not delegated for this RNC",
      'Give them the Firmante role in the Oficina Virtual, or upload in Settings the certificate of someone who has it.',
    ),
    certificate: says(
      'The digital certificate or the signature is not valid',
      'Upload a current certificate in Settings. What is queued goes by itself; what was rejected must be reissued.',
    ),
    number_expired: says(
      'The range has expired, or its date is not the one granted',
      "Compare the date with DGII's grant. Correct it or enter a new range in Settings, then reissue.",
    ),
    number_not_granted: says(
      'This number is not granted to your business',
      'Compare your ranges with the Oficina Virtual, correct them in Settings, and reissue with a new number.',
    ),
    buyer: says(
      "There is a problem with the customer's details",
      'Confirm their RNC or cédula and name, and correct them when you reissue.',
    ),
    issuer: says(
      "There is a problem with your business's details or status",
      "Check the business's details in Settings, and that your RNC is active as an electronic issuer. Then reissue.",
    ),
    format: says(
      "The file is not in DGII's format",
      "Check the business's and the customer's details, and reissue. If it recurs, pass the message to your support.",
    ),
    amounts: says(
      "The amounts do not match DGII's arithmetic",
      'Reissuing does not change amounts. Pass the message and the XML to your support.',
    ),
    date: says('DGII does not accept a date', "Check the server's date and time, then reissue."),
    unknown: says("DGII's message", 'Correct what it points to and reissue. If it is unclear, ask your accountant.'),
  },
};
