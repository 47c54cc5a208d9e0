import type { BackupsRefusals, backupsFieldErrors, LostRecord } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

const lostText: Catalogue<Record<LostRecord, string>> = {
  es: {
    product: 'Un producto suyo no está en la copia: quedó como texto y no movió inventario.',
    customer: 'Su cliente no está en la copia y se creó de nuevo: revise sus datos y su crédito.',
    shift: 'Su turno no está en la copia, así que no cuenta en ningún cuadre.',
    storeCredit: 'El saldo a favor con que se pagó no está en la copia: esa parte figura como deuda.',
  },
  en: {
    product: 'One of its products is not in the backup: it was kept as text and moved no stock.',
    customer: 'Its customer is not in the backup and was made again: check their details and credit.',
    shift: 'Its shift is not in the backup, so it counts in no cash-up.',
    storeCredit: 'The store credit that paid for it is not in the backup: that part shows as owed.',
  },
};

export const backupsRefusalText: Catalogue<RefusalWording<BackupsRefusals>> = {
  es: {
    server_restored: 'El servidor se restauró. Espere a que este equipo le devuelva sus ventas e inténtelo de nuevo.',
    numbering_held:
      'Se restauró una copia de seguridad. No se emiten e-CF hasta que un administrador confirme dónde sigue cada secuencia; la caja vende con comprobantes provisionales.',
    replay_unproven:
      'Llegó de una caja tras la restauración, pero no se pudo comprobar. Si es una venta, consulte en la DGII si ya tiene e-CF antes de registrarla.',
    replay_incomplete: ({ lost }) => `Venta recuperada tras la restauración. ${lostText.es[lost]}`,
    encf_issued_again: ({ encf }) =>
      `Esta venta tenía el ${encf}, que tras la restauración se dio a otro documento. Consulte en la DGII cuál de los dos vale.`,
    dgii_not_asked: 'Falta consultar alguna secuencia en la DGII.',
    nothing_to_resume: 'La numeración ya se reanudó.',
    storage_full: 'El disco del servidor está lleno y no se guardó nada. Libere espacio e inténtelo de nuevo.',
    database_unavailable: 'El servidor no puede usar su base de datos. Inténtelo de nuevo en un momento.',
  },
  en: {
    server_restored: 'The server was restored. Wait for this device to give it back its sales, and try again.',
    numbering_held:
      'A backup was restored. No e-CF is issued until an administrator confirms where each range resumes; the till sells on provisional slips.',
    replay_unproven:
      'It came from a till after the restore, but could not be checked. If it is a sale, see whether DGII has its e-CF before recording it.',
    replay_incomplete: ({ lost }) => `Sale recovered after the restore. ${lostText.en[lost]}`,
    encf_issued_again: ({ encf }) =>
      `This sale had ${encf}, which was given to another document after the restore. See which of the two DGII holds.`,
    dgii_not_asked: 'DGII has not been asked about every range.',
    nothing_to_resume: 'Numbering has already resumed.',
    storage_full: "The server's disk is full, and nothing was saved. Free some space and try again.",
    database_unavailable: 'The server cannot use its database. Try again in a moment.',
  },
};

export const backupsFieldText: Catalogue<Record<keyof typeof backupsFieldErrors, string>> = { es: {}, en: {} };
