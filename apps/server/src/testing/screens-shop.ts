// A process of its own, for the app's test of every screen: the real server with a shop that has one of everything.
import { randomUUID } from 'node:crypto';
import { commands, dayOf, queries } from '@pos/core';
import { buyerOf } from './purchases';
import { listInDirectory } from './receiving';
import { startTestServer } from './test-server';
import { createTestShop, freeTextSale, PASSWORD } from './test-shop';

const server = await startTestServer();
process.once('disconnect', () => server.close());
const shop = await createTestShop(server);
const wholesaler = await createTestShop(server, { legalName: 'Distribuidora del Cibao SRL' });
await shop.authorize([
  { ecfType: 'E31' },
  { ecfType: 'E32' },
  { ecfType: 'E33', expiresOn: '2048-12-31' },
  { ecfType: 'E34' },
]);
await wholesaler.authorize();
for (const business of [shop, wholesaler]) listInDirectory(server.simulator, server, business);

const save = (command, input) => shop.admin.call(command, { id: randomUUID(), ...input });
const category = await save(commands.saveCategory, { name: 'Construcción' });
const product = await shop.addProduct({ stock: 100, cost: '300', barcode: '7460000000017', categoryId: category.id });
const customer = await shop.addCustomer({ taxId: wholesaler.profile.rnc, creditLimit: '50000' });
const lines = [{ productId: product.id, qty: '2' }];
const { total, ...quote } = await save(commands.saveDocument, { type: 'quote', customerId: customer.id, lines });

const shift = await shop.openShift(shop.admin);
const sale = await save(commands.issueInvoice, freeTextSale());
const invoice = await save(commands.issueInvoice, {
  ...{ customerId: customer.id, ecfType: 'E31', lines },
  payments: [{ method: 'credit', amount: total }],
});
const payment = await save(commands.recordPayment, { partyId: customer.id, method: 'transfer', amount: '300' });

const branch = await save(commands.saveWarehouse, { name: 'Sucursal Villa Mella' });
const { warehouseId } = shop.register;
const transfer = await save(commands.transferStock, { warehouseId, toWarehouseId: branch.id, lines });

const buyer = await buyerOf(shop, server);
const purchase = await buyer.buy({ lines: [{ productId: product.id, qty: '24', unitCost: '310' }] });
const bill = await wholesaler.admin.call(
  commands.issueInvoice,
  freeTextSale({ ecfType: 'E31', buyer: { taxId: shop.profile.rnc, name: shop.profile.legalName } }),
);
const file = await wholesaler.admin.call(queries.getDocumentXml, { id: bill.id });
const received = await shop.admin.call(queries.uploadReceived, { file });

/** What stands for the [parameter] of every route under a path. The longest path that fits is taken. */
const parameters = {
  '/accounts': customer.id,
  '/accounts/payments': payment.id,
  '/customers': customer.id,
  '/documents': invoice.id,
  '/documents/edit': quote.id,
  '/documents/upgrade': sale.id,
  '/inbox': received.id,
  '/products': product.id,
  '/purchases': purchase.id,
  '/returns': invoice.id,
  '/shifts': shift.id,
  '/stock/entries': transfer.id,
  '/stock/moves': product.id,
  '/suppliers': buyer.supplier.id,
};

const today = dayOf(server.now());
/** For the routes that show nothing without a query string. */
const searches = {
  '/taxes/entries': `?of=lines606&from=${today}&to=${today}`,
};

process.send({ searches, url: server.url, email: shop.admin.email, password: PASSWORD, product, parameters });
