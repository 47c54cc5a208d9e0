import { randomUUID } from 'node:crypto';
import { commands, dayOf, queries } from '@pos/core';

/** A shop's accountant at work with one supplier. */
export async function buyerOf(shop, server) {
  const { accountant } = shop;
  const addSupplier = (changes = {}) =>
    accountant.call(commands.saveSupplier, { id: randomUUID(), name: 'Cementos del Caribe SRL', ...changes });
  const supplier = await addSupplier({ taxId: '199999012' });
  let numbers = 0;
  const ncf = (type) => `${type}${String(++numbers + 9000).padStart(10, '0')}`;
  const today = () => dayOf(server.now());

  /** On credit. By amount, goods of 10,000 with ITBIS of 1,800, unless lines or amounts are given. */
  const input = (changes: Record<string, unknown> = {}) => ({
    id: randomUUID(),
    supplierId: supplier.id,
    ncf: ncf('E31'),
    day: today(),
    expenseCode: '09',
    ...(!changes.lines && !changes.goods && !changes.services && { goods: '10000', tax: '1800' }),
    ...changes,
  });
  const noteInput = (purchase, changes = {}) => ({
    id: randomUUID(),
    purchaseId: purchase.id,
    ncf: ncf('E34'),
    day: today(),
    ...changes,
  });
  const correction = ({ id, revision, supplier: { id: supplierId }, ncf: number, day }, changes = {}) =>
    input({ id, revision, supplierId, ncf: number, day, ...changes });
  const voiding = ({ id, revision }, changes = {}) => ({ id, revision, reason: 'Digitada por error', ...changes });

  return {
    supplier,
    addSupplier,
    input,
    noteInput,
    correction,
    voiding,
    buy: (changes = {}) => accountant.call(commands.recordPurchase, input(changes)),
    credit: (purchase, changes = {}) => accountant.call(commands.recordSupplierNote, noteInput(purchase, changes)),
    correct: (purchase, changes = {}) => accountant.call(commands.correctPurchase, correction(purchase, changes)),
    void: (purchase, changes = {}) => accountant.call(commands.voidPurchase, voiding(purchase, changes)),
    read: ({ id }) => accountant.call(queries.getPurchase, { id }),
    owed: async ({ id } = supplier) => (await accountant.call(queries.getSupplier, { id })).balance,
    costOf: async ({ id }) => (await shop.everything()).products.find((product) => product.id === id).cost,
  };
}
