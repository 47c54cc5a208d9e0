import { defineText } from './text';

/** What the list, the detail and the editor all call things. */
export const documentTypesText = defineText({
  es: {
    type: 'Tipo de documento',
    types: {
      quote: 'Cotización',
      order: 'Pedido',
      delivery: 'Conduce',
      invoice: 'Factura',
      credit_note: 'Nota de crédito',
    },
    newOf: { quote: 'Nueva cotización', order: 'Nuevo pedido', delivery: 'Nuevo conduce', invoice: 'Nueva factura' },
    draft: 'Borrador',
    confirmed: { quote: 'Abierta', order: 'Por entregar', delivery: 'Por facturar' },
    converted: { quote: 'Usada', order: 'Entregado', delivery: 'Facturado' },
    void: { quote: 'Anulada', order: 'Anulado', delivery: 'Anulado' },
    dueOn: { quote: 'Válida hasta', order: 'Entrega prevista', invoice: 'Vence' },
    warehouse: 'Almacén',
    description: 'Descripción',
    qty: 'Cantidad',
    price: 'Precio',
    value: 'Importe',
  },
  en: {
    type: 'Document type',
    types: {
      quote: 'Quote',
      order: 'Order',
      delivery: 'Delivery note',
      invoice: 'Invoice',
      credit_note: 'Credit note',
    },
    newOf: { quote: 'New quote', order: 'New order', delivery: 'New delivery note', invoice: 'New invoice' },
    draft: 'Draft',
    confirmed: { quote: 'Open', order: 'To deliver', delivery: 'To bill' },
    converted: { quote: 'Used', order: 'Delivered', delivery: 'Billed' },
    void: { quote: 'Void', order: 'Void', delivery: 'Void' },
    dueOn: { quote: 'Valid until', order: 'Delivery due', invoice: 'Due' },
    warehouse: 'Warehouse',
    description: 'Description',
    qty: 'Quantity',
    price: 'Price',
    value: 'Amount',
  },
});
