import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { type FilingRecord, isIn607, type MonthFile } from '@pos/core';
import { line606, line607 } from '@pos/dgii';

type RecordFile = Exclude<MonthFile, '608'>;

/** Gathers a file's lines. A repeated one stands on the day of its withholding. */
export function linesFor(
  file: RecordFile,
  taxId: string,
): { add(record: FilingRecord): void; count(): number; all(): string[] } {
  const byDay = new Map<string, string[]>();
  let count = 0;
  function lineOf(record: FilingRecord): string | false {
    if (record.side === 'purchase') return file === '606' && record.isReported && line606(record, taxId);
    return file !== '606' && isIn607(record, file === '607' ? 'lines' : 'summary') && line607(record);
  }
  return {
    add(record) {
      const line = lineOf(record);
      if (!line) return;
      const day = (record.isRepeat && record.withheld?.day) || record.day;
      const lines = byDay.get(day) ?? [];
      lines.push(line);
      byDay.set(day, lines);
      count += 1;
    },
    count: () => count,
    all: () => [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []),
  };
}

export const packLines = async (lines: readonly string[]): Promise<string> =>
  (await promisify(gzip)(lines.join('\n'))).toString('base64');

export async function unpackLines(packed: string): Promise<string[]> {
  const text = (await promisify(gunzip)(Buffer.from(packed, 'base64'))).toString();
  return text ? text.split('\n') : [];
}
