import {
  addDays,
  type Day,
  dayOf,
  formatFiscalTime,
  formatSpan,
  formatTaxId,
  fromCents,
  monthRange,
  startOfDay,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { PRODUCTION } from '../fiscal';
import { CSV_HEAD, csvLine, type IndexLine, messageWords, STATUS_WORDS } from './archive-index';
import { Spool } from './spool';
import { voidingFileName } from './voidings';
import { type ZipFile, ZipWriter } from './zip';

/** Few enough that a sale never waits long behind one slice. */
export const ARCHIVE_SLICE = 12;
const NO_ID = '00000000-0000-0000-0000-000000000000';

interface Period {
  from: Day;
  to: Day;
}

/** Files of the archive, and their lines in its index. */
interface Part {
  files: ZipFile[];
  lines: IndexLine[];
}

type Ecf = Pick<Row<'ecfs'>, 'encf' | 'xml' | 'summary_xml' | 'security_code' | 'signed_at' | 'ending' | 'verdict'>;
type Filed = Omit<Row<'documents'>, 'encf'> & (Ecf | Record<keyof Ecf, null>) & { turn: number };

/** One row for each e-CF of the next few documents, or one for a document that has none. */
async function nextDocuments(tx: Tx, { from, to }: Period, last: Filed | undefined): Promise<Filed[]> {
  const { rows } = await sql<Filed>`
    select d.*, e.* from (
      select id, day, position, environment, buyer_tax_id, buyer_foreign_id, buyer_name, tax_cents, total_cents,
        fiscal_status, undelivered, track_id, fiscal_messages
      from documents
      where (day, position, id) > (${last?.day ?? from}, ${last?.position ?? -1}, ${last?.id ?? NO_ID}) and day <= ${to}
      order by day, position, id limit ${sql.lit(ARCHIVE_SLICE)}
    ) as d left join lateral (
      select encf, xml, summary_xml, security_code, signed_at, ending, verdict,
        row_number() over (order by ending is null, version) as turn
      from (
        select * from ecfs where document_id = d.id and ending is null
        union all select * from ecfs where document_id = d.id and ending is not null
      ) as own
    ) as e on true
    order by day, position, id, turn`.execute(tx);
  return rows;
}

function addDocument({ files, lines }: Part, row: Filed, rnc: string): void {
  const sale: IndexLine = {
    day: row.day,
    buyerId: row.buyer_tax_id ? formatTaxId(row.buyer_tax_id) : row.buyer_foreign_id,
    buyerName: row.buyer_name,
    tax: fromCents(row.tax_cents),
    total: fromCents(row.total_cents),
  };
  if (row.xml === null) return void lines.push({ ...sale, status: STATUS_WORDS.queued, role: 'Espera número' });

  const { encf, verdict, signed_at: at } = row;
  const name = `${row.day}/${rnc}${encf}${row.ending ? `-${row.turn}` : ''}.xml`;
  const shelf = row.ending ? 'anteriores/' : '';
  const file = `${shelf}e-CF/${name}`;
  const summaryFile = row.summary_xml && `${shelf}resumenes/${name}`;
  files.push({ name: file, at, text: row.xml });
  if (summaryFile && row.summary_xml) files.push({ name: summaryFile, at, text: row.summary_xml });
  lines.push({
    // The buyer and the amounts are those of the e-CF in force, so that a column's sum counts each sale once.
    ...(row.ending ? { day: row.day } : sale),
    encf,
    signedAt: formatFiscalTime(at),
    securityCode: row.security_code,
    status: STATUS_WORDS[verdict?.status ?? (row.undelivered ? 'undelivered' : row.fiscal_status)],
    role: row.ending ? 'Sustituido' : 'Actual',
    trackId: verdict ? verdict.trackId : row.track_id,
    messages: messageWords(verdict?.messages ?? row.fiscal_messages),
    file,
    summaryFile,
  });
}

async function voidingsPart(tx: Tx, { from, to }: Period): Promise<Part> {
  const rows = await tx
    .selectFrom('voidings')
    .selectAll()
    .where('signed_at', '>=', startOfDay(from))
    .where('signed_at', '<', startOfDay(addDays(to, 1)))
    .orderBy('position')
    .execute();
  const pathOf = (id: string): string => `anulaciones/${voidingFileName(id)}`;
  return {
    files: rows.map(({ id, signed_at, xml }) => ({ name: pathOf(id), at: signed_at, text: xml })),
    lines: rows.map((row) => ({
      encf: row.spans.map(formatSpan).join(' | '),
      day: dayOf(row.signed_at),
      signedAt: formatFiscalTime(row.signed_at),
      status: STATUS_WORDS[row.status],
      role: 'Anulación de secuencias',
      messages: messageWords(row.messages),
      file: pathOf(row.id),
    })),
  };
}

async function* partsOf(slice: Slice, period: Period, rnc: string): AsyncGenerator<Part> {
  let last: Filed | undefined;
  do {
    const rows = await slice((tx) => nextDocuments(tx, period, last));
    const part: Part = { files: [], lines: [] };
    for (const row of rows) {
      if (row.environment === PRODUCTION && row.fiscal_status !== 'not_fiscal') addDocument(part, row, rnc);
    }
    yield part;
    last = rows.at(-1);
  } while (last);
  yield await slice((tx) => voidingsPart(tx, period));
}

/** A slice is read only when the download has taken the one before. */
async function* zipOf(parts: AsyncIterable<Part>, now: Date): AsyncGenerator<Buffer> {
  const directory = await Spool.open();
  let index: Spool | undefined;
  try {
    index = await Spool.open();
    const zip = new ZipWriter(directory);
    await index.append(Buffer.from(CSV_HEAD));
    for await (const { files, lines } of parts) {
      await index.append(Buffer.from(lines.map(csvLine).join('')));
      if (files.length > 0) yield await zip.add(files);
    }
    yield* zip.addSpooled('indice.csv', now, index);
    yield* zip.end();
  } finally {
    await Promise.all([directory.close(), index?.close()]);
  }
}

export const getArchive: QueryHandler<'getArchive'> = async ({ month }, { tx, actor, services }) => {
  const { rnc } = await loadBusiness(tx, actor.businessId);
  return async (slice) => ({
    name: `e-CF-${rnc}-${month}.zip`,
    content: zipOf(partsOf(slice, monthRange(month), rnc), services.now()),
  });
};

export const listArchiveMonths: QueryHandler<'listArchiveMonths'> = async (_input, { tx }) => {
  const { rows } = await sql<{ month: string; valid: number }>`
    select to_char(day, 'YYYY-MM') as month, sum(count)::bigint as valid from (
      select month as day, count from fiscal_tallies
      union all select day, 0 from documents where environment = ${PRODUCTION} and fiscal_status in ('queued', 'sent', 'rejected')
      union all select (signed_at at time zone 'UTC' - interval '4 hours')::date, 0 from voidings
    ) as days group by 1 order by 1 desc`.execute(tx);
  return { items: rows };
};
