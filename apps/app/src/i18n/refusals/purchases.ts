import type { PurchasesRefusals, purchasesFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const purchasesRefusalText: Catalogue<RefusalWording<PurchasesRefusals>> = {
  es: {
    purchase_changed: ({ authorName }) =>
      `${authorName} corrigió este comprobante mientras usted lo tenía abierto. Ábralo de nuevo para ver sus cambios.`,
    purchase_voided: 'Este comprobante ya fue anulado.',
    purchase_has_notes:
      'Tiene notas de crédito o de débito. Anúlelas antes de anularlo o de cambiar su suplidor o su tipo de NCF.',
    purchase_below_notes: 'Quedaría por debajo de sus notas de crédito. Corríjalas o anúlelas primero.',
    purchase_withheld: ({ number }) =>
      `El pago ${number} retuvo impuestos que este comprobante ya no tendría. Anule ese pago primero.`,
    purchase_paid_earlier: ({ number }) =>
      `La fecha quedaría después de la del pago ${number}. Anule ese pago primero.`,
  },
  en: {
    purchase_changed: ({ authorName }) =>
      `${authorName} corrected this record while you had it open. Open it again to see their changes.`,
    purchase_voided: 'This record has already been voided.',
    purchase_has_notes:
      'It has credit or debit notes. Void them before voiding it or changing its supplier or its type of NCF.',
    purchase_below_notes: 'Its credit notes would exceed it. Correct or void them first.',
    purchase_withheld: ({ number }) =>
      `Payment ${number} withheld taxes that this record would no longer have. Reverse that payment first.`,
    purchase_paid_earlier: ({ number }) =>
      `The date would be after that of payment ${number}. Reverse that payment first.`,
  },
};

export const purchasesFieldText: Catalogue<Record<keyof typeof purchasesFieldErrors, string>> = {
  es: {
    ncf_format: 'Escriba B y 10 dígitos, o E y 12, como B0100000123.',
    ncf_type: 'Ese tipo de comprobante no sirve aquí. Revise los dos dígitos que siguen a la letra.',
    ncf_is_credit_note: 'Es una nota de crédito. Abra la compra que modifica y regístrela allí.',
    ncf_not_credit_note: 'Una nota de crédito empieza con B04 o E34.',
    ncf_recorded: 'Este NCF ya está registrado. Búsquelo en Compras y gastos.',
    ncf_not_recorded: 'No hay una compra de este suplidor con ese NCF. Regístrela primero.',
    not_on_this_ncf: 'No aplica a este tipo de comprobante.',
    supplier_needs_tax_id: 'Este NCF exige un suplidor con RNC o cédula. Agréguelo en su ficha.',
    supplier_needs_cedula: 'Un comprobante de compras (B11 o E41) exige un suplidor con cédula.',
    purchase_amount_missing: 'Falta el monto: los bienes y servicios deben sumar más de cero.',
    purchase_amount_with_lines: 'Con líneas, el monto sale de ellas.',
    before_its_purchase: 'No puede ser anterior a la fecha de la compra.',
    after_its_notes: 'No puede ser posterior a la fecha de sus notas.',
    itbis_too_high: 'Es más ITBIS del que dan los montos y sus tasas. Revíselos.',
    itbis_not_charged: 'Este tipo de comprobante no lleva ITBIS.',
    itbis_parts_exceed: 'Lo llevado al costo y lo sujeto a proporcionalidad no pueden pasar del ITBIS facturado.',
    withheld_over_total: 'Las retenciones pasan de lo que hay que pagar.',
    return_over_stock: 'Es más de lo que hay en ese almacén.',
    exceeds_purchase: 'Pasa de lo que queda por acreditar.',
  },
  en: {
    ncf_format: 'Enter B and 10 digits, or E and 12, like B0100000123.',
    ncf_type: 'That type of receipt cannot be used here. Check the two digits after the letter.',
    ncf_is_credit_note: 'This is a credit note. Open the purchase that it modifies and record it there.',
    ncf_not_credit_note: 'A credit note starts with B04 or E34.',
    ncf_recorded: 'This NCF is already recorded. Look for it in Purchases and expenses.',
    ncf_not_recorded: 'There is no purchase from this supplier with that NCF. Record it first.',
    not_on_this_ncf: 'This does not apply to this type of receipt.',
    supplier_needs_tax_id: 'This NCF needs a supplier with an RNC or cédula. Add it to their record.',
    supplier_needs_cedula: 'A purchase receipt (B11 or E41) needs a supplier with a cédula.',
    purchase_amount_missing: 'The amount is missing: goods and services must come to more than zero.',
    purchase_amount_with_lines: 'With lines, the amount comes from them.',
    before_its_purchase: "It cannot be before the purchase's date.",
    after_its_notes: 'It cannot be after the date of its notes.',
    itbis_too_high: 'That is more ITBIS than the amounts and their rates give. Check them.',
    itbis_not_charged: 'This type of receipt carries no ITBIS.',
    itbis_parts_exceed: 'What is carried to cost and what is prorated cannot exceed the ITBIS billed.',
    withheld_over_total: 'What is withheld is more than there is to pay.',
    return_over_stock: 'That is more than the warehouse holds.',
    exceeds_purchase: 'That is more than is left to credit.',
  },
};
