import { breakdownLists, type ListFormat, methodList, salesList, stockValueList } from '@pos/sheets';
import type { File, QueryHandler } from '../../requests/handlers';
import { exportList } from '../spreadsheets';
import { breakDown } from './breakdowns';
import { daysWithMargin } from './days';
import { salesByMethod } from './methods';
import { valueStock } from './stock-value';

export const exportSales: QueryHandler<'exportSales'> =
  async ({ by, language, ...input }, { services }) =>
  async (slice) => {
    async function file<Row>(format: ListFormat<Row>, rows: Row[]): Promise<File> {
      const { name, content } = await exportList(format, [rows], language, services.now());
      // Named for its period, not for the day on which it was made.
      return { name: name.replace(/[\d-]{10}\.xlsx$/, `${input.from}_${input.to}.xlsx`), content };
    }
    if (by === 'day') return file(salesList, (await daysWithMargin(slice, input)).days);
    if (by === 'method') return file(methodList, (await salesByMethod(slice, input)).rows);
    return file(breakdownLists[by], (await breakDown(slice, { ...input, by, order: 'total' }, Infinity)).rows);
  };

export const exportStockValue: QueryHandler<'exportStockValue'> =
  async ({ warehouseId, language }, { services }) =>
  async (slice) => {
    const { rows } = await valueStock(slice, warehouseId, Infinity);
    return exportList(stockValueList, [rows], language, services.now());
  };
