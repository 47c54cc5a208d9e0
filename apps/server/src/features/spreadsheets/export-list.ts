import { setImmediate } from 'node:timers/promises';
import { can, dayOf, foldText, MAX_IMPORT_ROWS, type PartyKind, Refused } from '@pos/core';
import {
  inLanguage,
  type Language,
  type ListFormat,
  partyList,
  productList,
  type TableRow,
  toTableColumns,
  toTableRow,
  writeXlsx,
} from '@pos/sheets';
import type { File, QueryContext, Slice } from '../../requests/handlers';
import { partyPages, readShop, recordPages } from './records';

/** Other requests are served between them. */
const ROWS_AT_ONCE = 50;

export type ExportHandler<Filters = unknown> = (
  input: Filters & { language: Language },
  context: QueryContext,
) => Promise<(slice: Slice) => Promise<File>>;

export async function exportList<Item>(
  format: ListFormat<Item>,
  itemPages: AsyncIterable<Item[]> | Item[][],
  language: Language,
  now: Date,
): Promise<File> {
  async function* pages(): AsyncGenerator<TableRow[]> {
    let count = 0;
    for await (const items of itemPages) {
      count += items.length;
      if (count > MAX_IMPORT_ROWS) throw new Refused({ code: 'export_too_large' });
      for (let start = 0; start < items.length; start += ROWS_AT_ONCE) {
        yield items.slice(start, start + ROWS_AT_ONCE).map((item) => toTableRow(format, item, language));
        await setImmediate();
      }
    }
  }
  const name = inLanguage(format.name, language);
  return {
    name: `${foldText(name).replace(/ /g, '-')}-${dayOf(now)}.xlsx`,
    content: await writeXlsx({ name, columns: toTableColumns(format, language), pages: pages() }),
  };
}

export const exportProducts: ExportHandler = async ({ language }, { tx, actor, services }) => {
  const format = productList(await readShop(tx), can(actor.role, 'costs.read'));
  return (slice) => exportList(format, recordPages(slice, 'products'), language, services.now());
};

export const exportParties =
  (kind: PartyKind): ExportHandler =>
  async ({ language }, { services }) =>
  (slice) =>
    exportList(partyList(kind), partyPages(slice, kind), language, services.now());
