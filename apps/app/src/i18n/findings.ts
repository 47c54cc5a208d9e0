import type { FindingName } from '@pos/core';
import type { Catalogue } from './text';

export const findingsText: Catalogue<Record<FindingName, { title: string; help: string }>> = {
  es: {
    supplierWithoutTaxId: {
      title: 'Compras sin RNC ni cédula del suplidor',
      help: 'Póngale el RNC al suplidor y corrija la compra.',
    },
    informalWithoutCedula: {
      title: 'Comprobantes de compras sin cédula',
      help: 'Un B11 o E41 solo se emite a una persona con cédula.',
    },
    informalIsRegistered: {
      title: 'Comprobantes de compras a un contribuyente registrado',
      help: 'El padrón lo da como activo: pídale su propia factura con NCF.',
    },
    supplierInactive: {
      title: 'Suplidores que no están activos en la DGII',
      help: 'Así figuran en el padrón cargado. Confírmelo con el suplidor.',
    },
    itbisNotWithheld: {
      title: 'Pagos sin la retención de ITBIS que la DGII espera',
      help: 'Servicios de una persona, comprobantes de compras o servicios de un mes anterior. Anule el pago y regístrelo con su retención.',
    },
    withheldOverItbis: {
      title: 'ITBIS retenido mayor que el facturado',
      help: 'Anule el pago y regístrelo con la retención correcta.',
    },
    isrWithoutType: {
      title: 'Retenciones de ISR sin tipo',
      help: 'Anule el pago y regístrelo con el tipo de retención.',
    },
    paidBeforeIssue: { title: 'Pagos anteriores a su factura', help: 'Corrija la fecha de la compra o la del pago.' },
    duplicateNcf: { title: 'NCF registrados dos veces para un mismo RNC', help: 'Anule la compra repetida.' },
    noteWithoutInvoice: {
      title: 'Notas cuya factura no está en ningún 606',
      help: 'Corrija la factura a la que modifican, o anule la nota.',
    },
    buyerMissing: {
      title: 'Ventas sin el comprador que su tipo exige',
      help: 'Falta el RNC, la cédula o el pasaporte.',
    },
    paymentsMissTotal: {
      title: 'Ventas cuyos pagos no suman su total',
      help: 'Se cobraron así sin conexión. Complete esa línea del archivo a mano.',
    },
    amountTooLong: {
      title: 'Montos que no caben en el archivo',
      help: 'El formato admite hasta 999,999,999.99. Revise si es un error de digitación.',
    },
    voidedNumberUsed: {
      title: 'NCF anulados que sí se usaron',
      help: 'Están en una venta o una compra. Quítelos del 608.',
    },
    ecfRejected: {
      title: 'Rechazados por la DGII',
      help: 'No van en los archivos hasta que se corrijan y reemitan. El ITBIS cobrado se debe igual. Si reemplazaban a un E32 o a un NCF de papel, en el 607 va ese.',
    },
    ecfUnnumbered: {
      title: 'Ventas que esperan su e-NCF',
      help: 'No van en el 607 hasta tener número. Falta una secuencia, el certificado o el comprador.',
    },
    ecfUnsent: {
      title: 'Sin enviar o sin respuesta de la DGII',
      help: 'Son válidos y van en los archivos, pero la DGII aún podría rechazarlos.',
    },
    unbilledDeliveries: {
      title: 'Conduces sin facturar',
      help: 'El ITBIS nace al entregar la mercancía. Factúrelos o anúlelos.',
    },
    unrecordedEcf: {
      title: 'e-CF recibidos sin registrar',
      help: 'No van en el 606 ni dan crédito hasta registrarlos como compra.',
    },
    changedSinceClosing: {
      title: 'Llegaron o cambiaron después del cierre',
      help: 'Ventas tardías, rechazos y reemisiones que los archivos guardados no reflejan.',
    },
    taxIdFailsCheck: {
      title: 'RNC o cédulas con el dígito verificador inválido',
      help: 'Alguien los confirmó como reales. Si el prevalidador los rechaza, consulte a la DGII.',
    },
    seriesB: {
      title: 'Compras con NCF de serie B',
      help: 'La DGII los rechaza si el suplidor ya está obligado a emitir e-CF.',
    },
    cashOverLimit: {
      title: 'Más de RD$50,000 pagados en efectivo',
      help: 'Ese pago no sustenta el gasto ni el crédito de ITBIS (Norma 06-10).',
    },
    withheldOutside606: {
      title: 'Retenciones en compras que no van en el 606',
      help: 'Lo retenido se paga igual, y ya cuenta en el ITBIS del mes.',
    },
    withheldOnOpeningBalance: {
      title: 'Retenciones sobre un saldo inicial',
      help: 'Ya cuentan en el ITBIS del mes. Su factura no está registrada aquí: agregue su línea al 606 o al 607 a mano.',
    },
    soldWithoutNcf: {
      title: 'Ventas y notas sin comprobante fiscal',
      help: 'No van en el 607. Su ITBIS se debe igual, y ya cuenta en el del mes.',
    },
    replacedLater: {
      title: 'Comprobantes reemplazados en un mes posterior',
      help: 'Cuentan aquí con el número que tenían al fin del mes, y no se repiten después.',
    },
  },
  en: {
    supplierWithoutTaxId: {
      title: 'Purchases with no RNC or cédula',
      help: 'Give the supplier its RNC, and correct the purchase.',
    },
    informalWithoutCedula: {
      title: 'Purchase receipts with no cédula',
      help: 'A B11 or E41 is issued only to a person with a cédula.',
    },
    informalIsRegistered: {
      title: 'Purchase receipts for a registered taxpayer',
      help: 'The registry lists them as active: ask for their own invoice with an NCF.',
    },
    supplierInactive: {
      title: 'Suppliers who are not active at DGII',
      help: 'So says the registry that was loaded. Confirm it with the supplier.',
    },
    itbisNotWithheld: {
      title: 'Payments without the ITBIS withholding that DGII expects',
      help: "A person's services, purchase receipts, or services of an earlier month. Reverse the payment and record it with its withholding.",
    },
    withheldOverItbis: {
      title: 'More ITBIS withheld than invoiced',
      help: 'Reverse the payment and record it with the right withholding.',
    },
    isrWithoutType: {
      title: 'Income tax withheld with no type',
      help: 'Reverse the payment and record it with the type of withholding.',
    },
    paidBeforeIssue: {
      title: 'Payments dated before their invoice',
      help: 'Correct the date of the purchase or of the payment.',
    },
    duplicateNcf: { title: 'An NCF recorded twice for one RNC', help: 'Void the repeated purchase.' },
    noteWithoutInvoice: {
      title: 'Notes whose invoice is in no 606',
      help: 'Correct the invoice that they modify, or void the note.',
    },
    buyerMissing: {
      title: 'Sales without the buyer that their type needs',
      help: 'The RNC, cédula or passport is missing.',
    },
    paymentsMissTotal: {
      title: 'Sales whose payments miss their total',
      help: 'They were charged so while offline. Complete that line of the file by hand.',
    },
    amountTooLong: {
      title: 'Amounts too long for the file',
      help: 'The format takes up to 999,999,999.99. Check for a typing mistake.',
    },
    voidedNumberUsed: {
      title: 'Voided NCF that were used',
      help: 'They are on a sale or a purchase. Remove them from the 608.',
    },
    ecfRejected: {
      title: 'Rejected by DGII',
      help: 'They are in no file until corrected and reissued. The ITBIS collected is still owed. If one replaced an E32 or a paper NCF, the 607 has that.',
    },
    ecfUnnumbered: {
      title: 'Sales waiting for their e-NCF',
      help: 'They are not in the 607 until numbered. A range, the certificate or the buyer is missing.',
    },
    ecfUnsent: {
      title: 'Unsent, or with no answer from DGII',
      help: 'They are valid and in the files, but DGII may yet reject them.',
    },
    unbilledDeliveries: {
      title: 'Unbilled delivery notes',
      help: 'ITBIS arises when the goods are delivered. Bill them or void them.',
    },
    unrecordedEcf: {
      title: 'Received e-CF not yet recorded',
      help: 'They are not in the 606, and give no credit, until recorded as purchases.',
    },
    changedSinceClosing: {
      title: 'Arrived or changed after closing',
      help: 'Late sales, rejections and reissues that the kept files do not show.',
    },
    taxIdFailsCheck: {
      title: 'RNC or cédulas that fail their check digit',
      help: 'Someone confirmed them as real. If the pre-validator refuses them, ask DGII.',
    },
    seriesB: {
      title: 'Purchases with a series-B NCF',
      help: 'DGII refuses them if the supplier is already obliged to issue e-CF.',
    },
    cashOverLimit: {
      title: 'More than RD$50,000 paid in cash',
      help: 'Such a payment supports neither the expense nor the ITBIS credit (Norma 06-10).',
    },
    withheldOutside606: {
      title: 'Withholding on purchases that are not in the 606',
      help: "What was withheld is still payable, and counts in the month's ITBIS.",
    },
    withheldOnOpeningBalance: {
      title: 'Withholding on an opening balance',
      help: "It already counts in the month's ITBIS. Its invoice is not recorded here: add its line to the 606 or 607 by hand.",
    },
    soldWithoutNcf: {
      title: 'Non-fiscal sales and notes',
      help: "They are not in the 607. Their ITBIS is still owed, and counts in the month's.",
    },
    replacedLater: {
      title: 'Receipts replaced in a later month',
      help: "They count here under the number that they had at the month's end, and are not repeated later.",
    },
  },
};
