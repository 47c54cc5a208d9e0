import type { Business, Customer, Product } from '@pos/core';

let idCount = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const ANA = { id: newId(), name: 'Ana' };
export const WAREHOUSE = { id: newId(), name: 'Principal', active: true, main: true };
export const REGISTER = { id: newId(), name: 'Caja 1', warehouseId: WAREHOUSE.id, active: true };

export const BUSINESS: Business = {
  id: newId(),
  ...{ rnc: '131880681', legalName: 'Ferretería Sol SRL', tradeName: null, address: 'Calle 1', phone: null },
  ...{ rncConfirmed: false, pricesIncludeTax: true, defaultTax: '18', allowNegativeStock: true, receiptPaper: '80mm' },
  ...{
    roundChange: false,
    legalTip: false,
    cashierReturns: false,
    cashierDiscountCap: null,
    sellerDiscountCap: null,
    scaleDecimals: null,
    publicUrl: null,
  },
  ...{ rncConfirmation: null, logoId: null },
  ...{ certStatus: 'none', certificateExpiresAt: null, authorizedAt: null, simulated: false },
};

export const aProduct = (fields: Partial<Product>): Product => ({
  id: newId(),
  ...{ name: 'Cemento', sku: null, barcode: null, categoryId: null, kind: 'goods', unit: 'unit' },
  ...{ price: '100.00', cost: null, tax: '18', tracksStock: true, minStock: null, active: true },
  ...fields,
});
export const CEMENT = aProduct({});

export const MARIA: Customer = {
  id: newId(),
  ...{
    name: 'María Peña',
    taxId: '101000007',
    taxIdConfirmed: false,
    foreignId: null,
    ecfType: null,
    taxIdConfirmation: null,
    emailInvalid: false,
    phone: '809-555-0123',
    email: null,
  },
  ...{ creditLimit: null, balance: '0.00', agreedPrices: [], active: true },
};

/** Cement at RD$100 a bag, tax included. */
export const cart = (qty = 1, method = 'cash', fields = {}) => ({
  id: newId(),
  lines: [{ productId: CEMENT.id, qty: String(qty) }],
  payments: [{ method, amount: String(qty * 100) }],
  ...fields,
});
export const creditCart = (qty = 1) => cart(qty, 'credit', { customerId: MARIA.id });
