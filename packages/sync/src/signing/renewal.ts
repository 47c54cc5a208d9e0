import {
  commands,
  dayOf,
  type LeaseTerms,
  numbersHeld,
  queries,
  Refused,
  TILL_ECF_TYPES,
  type TillEcfType,
  topUpSize,
} from '@pos/core';
import type { Link } from '../link';
import { reconcile } from './reconcile';
import { hasEnded, liveBlocks, type RecordFile, reportsOf, type SigningRecord } from './record';

export interface Line {
  file: RecordFile;
  link: Link;
  newId: () => string;
}

/** Changes the record, unless another tab has made the device another register meanwhile. */
const amend = ({ file }: Line, { id }: SigningRecord, change: (record: SigningRecord) => SigningRecord) =>
  file.update((record) => (record?.id === id ? change(record) : undefined));

function report({ link }: Line, record: SigningRecord, history: string): Promise<LeaseTerms> {
  const blocks = reportsOf(record.blocks);
  return link.call(commands.reportBlocks, { id: record.id, history, blocks, ended: hasEnded(record) });
}

/** Sets the device's blocks against the server's record. Undefined if the two are not of one history yet. */
export async function checkBlocks(line: Line): Promise<LeaseTerms | undefined> {
  const { file, link } = line;
  const earlier = await file.read();
  if (!earlier || (hasEnded(earlier) && earlier.blocks.length === 0)) return undefined;
  let terms = await link.call(queries.getLeaseTerms, { id: earlier.id });
  const { history } = terms;
  if (history !== earlier.history) terms = await report(line, earlier, history);
  if (terms.history !== history) return undefined;

  const record = await amend(line, earlier, (now) => {
    const isReported = now.blocks.every(({ id }) => earlier.blocks.some((block) => block.id === id));
    const isCurrent = now.history === history || (now.history === earlier.history && isReported);
    return isCurrent ? reconcile({ ...now, history }, earlier, terms, link.serverNow()) : now;
  });
  if (record?.id !== earlier.id || record.history !== history) return undefined;
  const owesReport = record.blocks.some(({ id, givenUp }) => givenUp && terms.blocks.some((open) => open.id === id));
  if (owesReport) await report(line, record, history);
  return terms;
}

/** The block's id, if the server has one under it. */
async function askFor(line: Line, record: SigningRecord, ecfType: TillEcfType, held: number): Promise<string | null> {
  const askOf = (from: SigningRecord | undefined) => from?.asked.find((ask) => ask.ecfType === ecfType);
  const ask = askOf(
    await amend(line, record, (now) =>
      askOf(now) || now.state !== 'active' ? now : { ...now, asked: [...now.asked, { id: line.newId(), ecfType }] },
    ),
  );
  if (!ask) return null;
  try {
    await line.link.call(commands.leaseBlock, { ...ask, signingRegisterId: record.id, held });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    if (error.problem.code !== 'id_reused') return null;
  }
  return ask.id;
}

/** Checks the blocks and tops them up. A block is taken only from the terms, which say whether it is still untouched. */
export async function renewBlocks(line: Line): Promise<void> {
  const terms = await checkBlocks(line);
  const record = line.file.seen;
  if (!terms || record?.state !== 'active') return;
  const leased: string[] = [];
  for (const ecfType of TILL_ECF_TYPES) {
    const held = numbersHeld(liveBlocks(record), ecfType, dayOf(line.link.serverNow()));
    const id = topUpSize(held, terms.targets[ecfType]) > 0 && (await askFor(line, record, ecfType, held));
    if (id) leased.push(id);
  }
  if (leased.length === 0 || !(await checkBlocks(line))) return;
  await amend(line, record, (now) => ({ ...now, asked: now.asked.filter(({ id }) => !leased.includes(id)) }));
}
