import { defineText } from './text';

/** Debit notes, and a tax-credit invoice in place of a consumer one. */
export const correctionsText = defineText({
  es: {
    charges: '¿Qué se cobra de más?',
    chargesHelp: 'Flete, intereses o una diferencia de precio. No mueve inventario.',
    chargesUntaxed: 'Flete, intereses o una diferencia de precio. Va sin ITBIS, como su factura.',
    charge: (number: number) => `Cargo ${number}`,
    concept: 'Concepto',
    amount: 'Monto sin ITBIS',
    addCharge: 'Agregar otro cargo',
    removeCharge: (number: number) => `Quitar cargo ${number}`,
    howPaid: '¿Cómo se paga?',
    issueDebit: 'Emitir nota de débito',
    debitQuestion: (total: string, invoice: string) => `Se cargan ${total} a ${invoice}. No se puede deshacer.`,
    upgrade: 'Cambiar por crédito fiscal',
    upgradeHelp: 'La misma venta recibe un comprobante de crédito fiscal. No se cobra ni sale mercancía otra vez.',
    ownSalesOnly: 'Aquí encuentra las ventas que hizo usted. La de otra persona la cambia un administrador.',
    newBuyer: '¿A nombre de quién?',
    fromCustomer: 'Tomar los datos de un cliente',
    issueUpgrade: 'Emitir crédito fiscal',
    upgradeQuestion: (encf: string, buyer: string) =>
      `${encf} se reemplaza por un crédito fiscal a nombre de ${buyer}. No se puede deshacer.`,
  },
  en: {
    charges: 'What else is charged?',
    chargesHelp: 'Freight, interest or a difference in price. It moves no stock.',
    chargesUntaxed: 'Freight, interest or a difference in price. It carries no ITBIS, like its invoice.',
    charge: (number) => `Charge ${number}`,
    concept: 'Description',
    amount: 'Amount before ITBIS',
    addCharge: 'Add another charge',
    removeCharge: (number) => `Remove charge ${number}`,
    howPaid: 'How is it paid?',
    issueDebit: 'Issue debit note',
    debitQuestion: (total, invoice) => `${total} is added to ${invoice}. This cannot be undone.`,
    upgrade: 'Change to a tax-credit invoice',
    upgradeHelp: 'The same sale gets a tax-credit receipt. Nothing is charged, and no goods leave, a second time.',
    ownSalesOnly: "This finds the sales that you made. An administrator changes someone else's.",
    newBuyer: 'In whose name?',
    fromCustomer: "Use a customer's details",
    issueUpgrade: 'Issue tax-credit invoice',
    upgradeQuestion: (encf, buyer) =>
      `${encf} is replaced by a tax-credit invoice in the name of ${buyer}. This cannot be undone.`,
  },
});
