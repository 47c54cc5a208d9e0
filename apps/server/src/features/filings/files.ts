import { type ConsumerMode, type FileFormat, filingFileName, type MonthFile, monthRange } from '@pos/core';
import { lines608, refuseTooManyRecords, returnFile } from '@pos/dgii';
import { itbisList, itbisRowsOf, type Language, returnList } from '@pos/sheets';
import { type File, found, type QueryContext, type QueryHandler, type Slice } from '../../requests/handlers';
import { exportList } from '../spreadsheets';
import { closingsOf } from './closings';
import { linesFor, unpackLines } from './lines';
import { itbisOf, taxIdOf } from './month';
import { voidedPapersOf } from './voided-papers';
import { walk } from './walk';

const LINES_PER_PAGE = 50;

interface FileInput {
  month: string;
  closingId: string | null;
  consumers?: ConsumerMode;
}

/** A closed month's lines are those that were kept. `onCount` can stop the reading by throwing. */
async function linesOf(
  slice: Slice,
  format: FileFormat,
  { month, closingId, consumers }: FileInput,
  onCount?: (count: number) => void,
): Promise<{ taxId: string; lines: string[] }> {
  const file: MonthFile = format === '607' && consumers === 'summary' ? '607-summary' : format;
  const closings = await slice((tx) => closingsOf(tx, month));
  const closing = closingId
    ? found(closings.find(({ id }) => id === closingId))
    : closings.find(({ reopened }) => !reopened);
  if (closing) {
    const { lines } = await slice((tx) =>
      tx
        .selectFrom('month_files')
        .select('lines')
        .where('closing_id', '=', closing.id)
        .where('file', '=', file)
        .executeTakeFirstOrThrow(),
    );
    return { taxId: closing.figures.taxId, lines: await unpackLines(lines) };
  }
  const taxId = await slice(taxIdOf);
  if (file === '608') return { taxId, lines: (await slice((tx) => voidedPapersOf(tx, month))).flatMap(lines608) };
  const gathered = linesFor(file, taxId);
  for await (const batch of walk(slice, monthRange(month), { only: file === '606' ? 'purchase' : 'sale' })) {
    for (const { record } of batch) gathered.add(record);
    onCount?.(gathered.count());
  }
  return { taxId, lines: gathered.all() };
}

export const textFile =
  (format: FileFormat) =>
  async (input: FileInput) =>
  async (slice: Slice): Promise<File> => {
    const { taxId, lines } = await linesOf(slice, format, input, (count) => refuseTooManyRecords(format, count));
    return { name: filingFileName(format, taxId, input.month), content: returnFile(format, taxId, input.month, lines) };
  };

async function* pagesOf(lines: readonly string[]): AsyncGenerator<string[][]> {
  for (let start = 0; start < lines.length; start += LINES_PER_PAGE) {
    yield lines.slice(start, start + LINES_PER_PAGE).map((line) => line.split('|'));
  }
}

/** Not for upload, so it is not held to the text file's limit. */
export const sheetFile =
  (format: FileFormat) =>
  async (input: FileInput & { language: Language }, { services }: QueryContext) =>
  async (slice: Slice): Promise<File> => {
    const { taxId, lines } = await linesOf(slice, format, input);
    const { content } = await exportList(returnList(format), pagesOf(lines), input.language, services.now());
    return { name: `${format}-${taxId}-${input.month}.xlsx`, content };
  };

export const exportItbis: QueryHandler<'exportItbis'> =
  async ({ language, ...period }, { services }) =>
  async (slice) => {
    const { content } = await exportList(
      itbisList,
      [itbisRowsOf(await itbisOf(slice, period))],
      language,
      services.now(),
    );
    return { name: `itbis-${period.from}-${period.to}.xlsx`, content };
  };
