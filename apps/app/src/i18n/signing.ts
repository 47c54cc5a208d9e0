import { defineText } from './text';

export const signingText = defineText({
  es: {
    title: 'Cajas que firman',
    about: 'Comprobantes completos aunque no haya internet',
    pitch:
      'Sin conexión, una caja normal entrega un recibo provisional. Una caja que firma entrega el e-CF completo, con número y QR, y lo envía a la DGII al volver la conexión.',
    suggestion: 'Entregue comprobantes aunque se vaya el internet',
    afterSlip: (when: string) => `El ${when} una caja sin conexión entregó un recibo provisional en vez del e-CF.`,
    seeHow: 'Ver cómo',
    notNow: 'Ahora no',
    thisDevice: 'Este equipo',
    steps: {
      obtain:
        'Consiga un certificado digital a nombre de otra persona, como el encargado. Así, si se pierde el equipo, revoca solo ese y el del negocio sigue sirviendo.',
      delegate: 'En la Oficina Virtual de la DGII, delegue en esa persona el rol de Firmante.',
      load: 'Cargue aquí su archivo .p12. Ni el archivo ni su contraseña salen de este equipo.',
    },
    enrol: 'Firmar en este equipo',
    change: 'Cambiar certificado o reserva',
    activate: 'Comprobar y activar',
    enrolled: 'La DGII aceptó el certificado. Este equipo ya firma.',
    keepsCertificate: 'Sin elegir otro, sigue con el actual.',
    register: 'Caja',
    reserveOf: (type: string) => `Reserva de ${type}`,
    reserveHelp:
      'Los números que el equipo guarda para vender sin conexión: calcule tres días de ventas. Se reponen solos, y nunca pasan de la cuarta parte de lo que queda en la secuencia.',
    holder: 'Firmante',
    expires: 'Vence el certificado',
    numbersOf: (type: string) => `Números ${type} en el equipo`,
    sharesCertificate:
      'Este es el mismo certificado del negocio. Si se pierde el equipo tendrá que revocarlo, y nadie podrá facturar hasta cargar otro. Use mejor uno aparte.',
    retire: 'Dejar de firmar aquí',
    retireQuestion:
      'Se borra el certificado de este equipo y se anulan ante la DGII los números que no usó. Las ventas que falten por enviar se envían igual.',
    retired: (count: string) => `Este equipo ya no firma. Números anulados: ${count}.`,
    retiring: 'Este equipo dejó de firmar, pero falta anular sus números. Repítalo con conexión.',
    finishRetiring: 'Anular sus números',
    understood: 'Entendido',
    endedHere: {
      revoked: 'Un administrador dio este equipo por perdido, así que ya no firma.',
      copied: 'Este equipo dejó de firmar porque parece haber una copia suya en otro lugar.',
      unknown: 'Este equipo dejó de firmar porque el servidor ya no lo reconoce.',
    },
    all: 'Todos los equipos',
    allHelp: 'Si uno se pierde o se daña, ábralo y delo por perdido.',
    states: {
      active: 'Firma',
      awaited: 'Falta conectarlo',
      retired: 'Retirado',
      revoked: 'Perdido',
      copied: 'Copiado',
    },
    awaited:
      'El servidor se restauró y este equipo aún no ha dicho qué números tiene. Hasta que se conecte o lo dé por perdido, ninguna caja recibe más.',
    since: 'Firma desde',
    until: 'Hasta',
    account: { used: 'Usados', held: 'En el equipo', voided: 'Anulados', setAside: 'Fuera de uso' },
    setAsideHelp: 'Los números fuera de uso no se repiten nunca. No se anulan, porque un cliente puede tener alguno.',
    revoke: 'Dar por perdido',
    revokeQuestion:
      'El equipo pierde el acceso al negocio, y sus números no se usarán nunca más. Revoque también su certificado con quien lo emitió y quite la delegación en la Oficina Virtual.',
    givesSlips: 'Sin conexión entrega recibos provisionales.',
    noNumbers: (types: string) => `Esta caja no tiene números ${types} para firmar.`,
    fewNumbers: (left: number, type: string) =>
      `A esta caja ${left === 1 ? 'le queda 1 número' : `le quedan ${left} números`} ${type}. Conéctela para recibir más.`,
    certificateExpired: 'El certificado de esta caja venció.',
    keyMissing: 'Este equipo perdió el certificado de la caja.',
    certificateExpiring: (name: string, day: string) => `El certificado con que firma ${name} vence el ${day}.`,
    unsent: (waited: string) =>
      `Este equipo tiene comprobantes sin enviar desde hace ${waited}. La DGII da 72 horas: conéctelo, aunque sea con los datos de un celular.`,
    parked: (encf: string) =>
      `El cliente ya tiene el comprobante ${encf}. La DGII solo lo recibirá si registra la venta.`,
    see: 'Revisar',
    leased: 'El final de una secuencia baja cuando se apartan números para una caja que firma.',
  },
  en: {
    title: 'Signing registers',
    about: 'Complete receipts even with no internet',
    pitch:
      'Offline, an ordinary register hands over a provisional slip. A signing register hands over the complete e-CF, with its number and QR, and sends it to DGII when the connection returns.',
    suggestion: 'Hand over tax receipts when the internet is down',
    afterSlip: (when: string) => `On ${when} an offline register gave a provisional slip in place of the e-CF.`,
    seeHow: 'See how',
    notNow: 'Not now',
    thisDevice: 'This device',
    steps: {
      obtain:
        "Get a digital certificate in someone else's name, such as the manager's. If the device is lost you revoke only that one, and the business's goes on working.",
      delegate: "In DGII's Oficina Virtual, delegate the Firmante role to that person.",
      load: 'Load their .p12 file here. Neither the file nor its password leaves this device.',
    },
    enrol: 'Sign on this device',
    change: 'Change certificate or reserve',
    activate: 'Check and turn on',
    enrolled: 'DGII took the certificate. This device now signs.',
    keepsCertificate: 'Unless you choose another, it keeps the current one.',
    register: 'Register',
    reserveOf: (type: string) => `${type} reserve`,
    reserveHelp:
      'The numbers that the device keeps for selling offline: allow three days of sales. They are topped up by themselves, and never exceed a quarter of what the sequence has left.',
    holder: 'Signer',
    expires: 'Certificate expires',
    numbersOf: (type: string) => `${type} numbers on the device`,
    sharesCertificate:
      "This is the business's own certificate. If the device is lost you will have to revoke it, and nobody can invoice until another is loaded. A separate one is safer.",
    retire: 'Stop signing here',
    retireQuestion:
      'The certificate is erased from this device and its unused numbers are voided with DGII. Sales that are still unsent are sent all the same.',
    retired: (count: string) => `This device no longer signs. Numbers voided: ${count}.`,
    retiring: 'This device has stopped signing, but its numbers are yet to be voided. Repeat it when online.',
    finishRetiring: 'Void its numbers',
    understood: 'Understood',
    endedHere: {
      revoked: 'An administrator reported this device lost, so it no longer signs.',
      copied: 'This device stopped signing because there seems to be a copy of it elsewhere.',
      unknown: 'This device stopped signing because the server no longer knows it.',
    },
    all: 'All devices',
    allHelp: 'If one is lost or broken, open it and report it lost.',
    states: { active: 'Signs', awaited: 'Must connect', retired: 'Retired', revoked: 'Lost', copied: 'Copied' },
    awaited:
      'The server was restored and this device has not said yet which numbers it has. Until it connects or is reported lost, no register gets more.',
    since: 'Signing since',
    until: 'Until',
    account: { used: 'Used', held: 'On the device', voided: 'Voided', setAside: 'Set aside' },
    setAsideHelp: 'Numbers set aside are never used again. They are not voided, since a customer may hold one.',
    revoke: 'Report lost',
    revokeQuestion:
      'The device is signed out of the business, and its numbers will never be used again. Also revoke its certificate with the issuer, and remove the delegation in the Oficina Virtual.',
    givesSlips: 'Offline, it hands over provisional slips.',
    noNumbers: (types: string) => `This register has no ${types} numbers to sign with.`,
    fewNumbers: (left: number, type: string) =>
      `This register has ${left} ${type} ${left === 1 ? 'number' : 'numbers'} left. Connect it to get more.`,
    certificateExpired: "This register's certificate has expired.",
    keyMissing: "This device has lost the register's certificate.",
    certificateExpiring: (name: string, day: string) => `The certificate that ${name} signs with expires on ${day}.`,
    unsent: (waited: string) =>
      `This device has had unsent receipts for ${waited}. DGII allows 72 hours: connect it, even through a phone's data.`,
    parked: (encf: string) => `The customer already has receipt ${encf}. DGII gets it only if you record the sale.`,
    see: 'Check',
    leased: 'The end of a sequence moves down when numbers are leased to a signing register.',
  },
});
