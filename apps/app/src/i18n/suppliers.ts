import { defineText } from './text';

export const suppliersText = defineText({
  es: {
    title: 'Suplidores',
    supplier: 'Suplidor',
    add: 'Agregar suplidor',
    newSupplier: 'Nuevo suplidor',
    none: 'Aún no hay suplidores',
    noneHelp: 'Agregue a quienes le venden mercancía o servicios, para registrar sus facturas y saber cuánto les debe.',
    balance: 'Por pagar',
    creditLimitHelp: 'Hasta cuánto le fía. Solo avisa; vacío, no hay aviso.',
    agreedPricesHelp: 'Sin ITBIS. Llenan el costo al registrar una compra de este suplidor.',
    activeHelp: 'Apagado, deja de salir al registrar una compra',
    currentCost: (amount: string) => `Costo actual ${amount}`,
    seePurchases: 'Ver compras',
  },
  en: {
    title: 'Suppliers',
    supplier: 'Supplier',
    add: 'Add supplier',
    newSupplier: 'New supplier',
    none: 'There are no suppliers yet',
    noneHelp: 'Add those who sell you goods or services, to record their invoices and know what you owe them.',
    balance: 'To pay',
    creditLimitHelp: 'How much credit they give you. It only warns; empty, it never does.',
    agreedPricesHelp: 'Before ITBIS. They fill in the cost when a purchase from this supplier is recorded.',
    activeHelp: 'When off, they are no longer offered for a purchase',
    currentCost: (amount) => `Current cost ${amount}`,
    seePurchases: 'See purchases',
  },
});
