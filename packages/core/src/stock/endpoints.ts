import { z } from 'zod';
import { register, warehouse } from '../api/business';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import {
  adjustmentInput,
  countInput,
  countPreviewInput,
  countPreviewLine,
  STOCK_ENTRY_KINDS,
  stockEntry,
  stockEntryLine,
  transferInput,
} from './entries';
import { moveListInput, productStock, stockListInput, stockMove } from './levels';
import { registerInput, warehouseInput } from './places';
import { repricing, repricingInput } from './repricing';

const makesEntry = { method: 'PUT', permission: 'stock.write', output: stockEntry, createsOnce: true } as const;
const readsStock = { method: 'GET', permission: 'stock.read' } as const;

export const stockCommands = {
  saveWarehouse: {
    method: 'PUT',
    path: 'warehouses/:id',
    permission: 'business.manage',
    summary: 'Create or rename a warehouse, make it the main one, or deactivate an empty one',
    input: warehouseInput,
    output: warehouse,
  },
  saveRegister: {
    method: 'PUT',
    path: 'registers/:id',
    permission: 'business.manage',
    summary: 'Create or replace a register',
    input: registerInput,
    output: register,
  },
  adjustStock: {
    ...makesEntry,
    path: 'stock-adjustments/:id',
    summary: 'Take stock out or put it in, with a reason',
    input: adjustmentInput,
  },
  transferStock: {
    ...makesEntry,
    path: 'stock-transfers/:id',
    summary: 'Move stock from one warehouse to another',
    input: transferInput,
  },
  applyCount: {
    ...makesEntry,
    path: 'stock-counts/:id',
    summary: 'Adjust stock to what was counted, keeping whatever moved since',
    input: countInput,
  },
  repriceCategory: {
    method: 'PUT',
    path: 'repricings/:id',
    permission: 'products.write',
    summary: "Change a category's prices by a percentage, a slice at a time: repeat the request until it is done",
    input: repricingInput,
    output: repricing,
  },
} as const satisfies Record<string, Command>;

export const stockQueries = {
  listStock: {
    ...readsStock,
    path: 'stock',
    summary: "Products' stock by warehouse, or only what is running low",
    input: stockListInput,
    output: field.page(productStock),
  },
  listStockMoves: {
    ...readsStock,
    path: 'products/:id/moves',
    summary: "A product's moves, the last recorded first",
    input: moveListInput,
    output: field.page(stockMove),
  },
  listStockEntries: {
    ...readsStock,
    path: 'stock-entries',
    summary: 'Search transfers, adjustments and counts by number, note or author, newest first',
    input: field.search.extend({ kind: z.enum(STOCK_ENTRY_KINDS).optional() }),
    output: field.page(stockEntry),
  },
  getStockEntry: {
    ...readsStock,
    path: 'stock-entries/:id',
    summary: 'A transfer, adjustment or count with its lines',
    input: field.byId,
    output: stockEntry.extend({ lines: z.array(stockEntryLine) }),
  },
  previewCount: {
    method: 'POST',
    path: 'stock-count-preview',
    permission: 'stock.write',
    summary: 'What applying a count would change. It saves nothing',
    input: countPreviewInput,
    output: z.object({ lines: z.array(countPreviewLine) }),
  },
  listRepricings: {
    method: 'GET',
    path: 'repricings',
    permission: 'products.write',
    summary: 'The latest repricings, unfinished ones first',
    input: field.nothing,
    output: z.object({ items: z.array(repricing) }),
  },
} as const satisfies Record<string, BusinessEndpoint>;
