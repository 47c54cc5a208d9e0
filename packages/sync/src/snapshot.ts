import type { Business, Document, InvoiceInput, Problem, Role, Shift } from '@pos/core';
import type { Tables } from './cache';
import { chargedDocument, type Effect, type Entry, landedDocument } from './entry';
import type { LinkStatus } from './link';
import * as overlay from './overlay';
import type { Replica } from './replica';
import type { Table } from './table';

export interface ShopStatus extends LinkStatus {
  /** The cache holds a whole pull, from now or from an earlier run, so the till can sell. */
  ready: boolean;
  /** Commands shown as done that the server has not acknowledged, and the sales among them. */
  unsentCount: number;
  unsentSalesCount: number;
  /** Queued records that this version of the app cannot read. They are kept. */
  unreadableCount: number;
}

/** A sale that was being charged when the app stopped. */
export interface InterruptedSale {
  id: string;
  /** Set if it is another person's. */
  authorId?: string;
  input: InvoiceInput;
  /** The server's if `landed`. */
  document: Document;
  /** The server is known to have recorded it. */
  landed: boolean;
}

/** A command that was shown as done and that the server did not apply. */
export interface TroubledCommand {
  id: string;
  name: string;
  /** `refused` is still being sent; `parked` waits for the administrator; `conflict` landed with other content. */
  kind: 'refused' | 'parked' | 'conflict';
  problem: Problem;
  /** For a sale: as the till charged it, and, in a conflict, as the server has it. */
  document: Document | undefined;
  landed: Document | undefined;
}

/** What the screens read. Each member keeps its identity until its content changes. */
export interface ShopSnapshot extends Omit<Tables, 'business'> {
  status: ShopStatus;
  /** Of the last pull. It moves with every write in the business. */
  version: number;
  role: Role | undefined;
  business: Business | undefined;
  /** The person's own. */
  openShift: Shift | undefined;
  /** The ids of the sales being charged, here or in another tab, or cut short too lately to be `interrupted`. */
  deciding: readonly string[];
  interrupted: readonly InterruptedSale[];
  troubled: readonly TroubledCommand[];
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Computes again only when one of the inputs is another object. */
function memo<T>(): (inputs: readonly unknown[], compute: () => T) => T {
  let last: { inputs: readonly unknown[]; value: T } | undefined;
  return (inputs, compute) => {
    if (!last || !sameItems(last.inputs, inputs)) last = { inputs, value: compute() };
    return last.value;
  };
}

type Overlay<Row> = (table: Table<Row>, effects: readonly Effect[]) => Table<Row>;

/** A new sale is laid over the last result, so that it costs the same after a day offline. */
function memoOverlay<Row>(affects: (effect: Effect) => boolean, lay: Overlay<Row>): Overlay<Row> {
  let last: { table: Table<Row>; effects: readonly Effect[]; laid: Table<Row> } | undefined;
  return (table, pending) => {
    const effects = pending.filter(affects);
    const isContinued = last?.table === table && last.effects.every((effect, index) => effect === effects[index]);
    const laid = last && isContinued ? lay(last.laid, effects.slice(last.effects.length)) : lay(table, effects);
    last = { table, effects, laid };
    return laid;
  };
}

export function snapshotBuilder(): (replica: Replica, link: LinkStatus) => ShopSnapshot {
  const stock = memoOverlay(overlay.affectsStock, overlay.overlayStock);
  const customers = memoOverlay(overlay.affectsCustomers, overlay.overlayCustomers);
  const shifts = memoOverlay(overlay.affectsShifts, overlay.overlayShifts);
  const statusMemo = memo<ShopStatus>();
  const decidingMemo = memo<string[]>();
  const interruptedMemo = memo<InterruptedSale[]>();
  const troubledMemo = memo<TroubledCommand[]>();
  const snapshotMemo = memo<ShopSnapshot>();

  return ({ cache, queue, unreadableCount }, link) => {
    const { tables, head } = cache;
    const effects = overlay.pendingEffects(queue, cache);
    const unsent = queue.filter(({ state }) => state === 'unsent');
    const deciding = queue.flatMap(({ id, name, state }) =>
      state === 'deciding' && name === 'issueInvoice' ? id : [],
    );
    const interrupted = queue.filter(({ state }) => state === 'interrupted');
    const troubled = queue.filter((entry) => entry.problem && entry.completedOfflineAt);
    const status: ShopStatus = {
      ...link,
      ready: head !== undefined,
      unsentCount: unsent.length,
      unsentSalesCount: unsent.filter(({ name }) => name === 'issueInvoice').length,
      unreadableCount,
    };
    const ownShifts = shifts(tables.shifts, effects);
    const snapshot: ShopSnapshot = {
      ...tables,
      status: statusMemo(Object.values(status), () => status),
      version: head?.version ?? 0,
      role: head?.role,
      business: tables.business.values()[0],
      stock: stock(tables.stock, effects),
      customers: customers(tables.customers, effects),
      shifts: ownShifts,
      openShift: latestOpen(ownShifts.values()),
      deciding: decidingMemo(deciding, () => deciding),
      interrupted: interruptedMemo(interrupted, () => interrupted.flatMap(asInterrupted)),
      troubled: troubledMemo(troubled, () => troubled.flatMap(asTroubled)),
    };
    return snapshotMemo(Object.values(snapshot), () => snapshot);
  };
}

/** A shift opened offline can meet one that is open on another device. */
const latestOpen = (shifts: readonly Shift[]): Shift | undefined =>
  shifts.filter(({ status }) => status === 'open').sort((a, b) => Date.parse(b.openedAt) - Date.parse(a.openedAt))[0];

export function asInterrupted(entry: Entry): InterruptedSale[] {
  const landed = landedDocument(entry);
  const document = landed ?? chargedDocument(entry);
  return document ? [{ id: entry.id, input: entry.input as InvoiceInput, document, landed: Boolean(landed) }] : [];
}

function asTroubled(entry: Entry): TroubledCommand[] {
  const { id, name, state, problem } = entry;
  const kind = state === 'parked' || state === 'conflict' ? state : 'refused';
  return problem ? [{ id, name, kind, problem, document: chargedDocument(entry), landed: landedDocument(entry) }] : [];
}
