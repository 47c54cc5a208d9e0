import type { FilingRecord, Period } from '@pos/core';
import type { Slice } from '../../requests/handlers';
import { withheldOnOpenings } from './openings';
import { annulmentsOfPeriod, purchasesOfPeriod, purchasesWithheldLater } from './purchases';
import { salesOfPeriod, salesWithheldLater } from './sales';
import { FIRST_KEY, type Key, RECORDS_PER_SLICE } from './source';

const SOURCES = [
  { side: 'purchase', read: purchasesOfPeriod },
  { side: 'purchase', read: annulmentsOfPeriod },
  { side: 'purchase', read: purchasesWithheldLater },
  { side: 'purchase', read: withheldOnOpenings('supplier') },
  { side: 'sale', read: salesOfPeriod },
  { side: 'sale', read: salesWithheldLater },
  { side: 'sale', read: withheldOnOpenings('customer') },
] as const;

type Place = readonly [source: number, key: Key];

interface Walk {
  only?: FilingRecord['side'] | undefined;
  after?: Place | undefined;
}

/** Every record of a period once, a slice at a time and behind any sale that is waiting. */
export async function* walk(
  slice: Slice,
  period: Period,
  { only, after: [start, startKey] = [0, FIRST_KEY] }: Walk = {},
): AsyncGenerator<{ record: FilingRecord; place: Place }[]> {
  for (const [index, { side, read }] of SOURCES.entries()) {
    if (index < start || side !== (only ?? side)) continue;
    let next: Key | undefined = index === start ? startKey : FIRST_KEY;
    while (next) {
      const after: Key = next;
      const rows = await slice((tx) => read(tx, period, after));
      yield rows.map(({ key, item }) => ({ record: item, place: [index, key] }));
      next = rows[RECORDS_PER_SLICE - 1]?.key;
    }
  }
}
