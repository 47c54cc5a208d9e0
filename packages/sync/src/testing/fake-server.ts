import {
  addSaleToShift,
  assessSale,
  type Changes,
  type CommandEnvelope,
  changes,
  commands,
  type Document,
  EMPTY_SHIFT_TOTALS,
  fromCents,
  fromHundredths,
  MAX_BODY_BYTES,
  type PushResult,
  pushInput,
  Refused,
  type Role,
  toCents,
  toHundredths,
  toProblem,
  unnumberedDocument,
  withoutSecrets,
} from '@pos/core';
import { stockKey } from '../cache';
import type { Clock } from '../ports';
import { ANA, BUSINESS, CEMENT, MARIA, newId, REGISTER, WAREHOUSE } from './records';

/** Keeps the server's side of the sync contract, in memory. */
export class FakeServer {
  version = 0;
  scope = 'first';
  role: Role = 'cashier';
  signedIn: string | null = ANA.id;
  isMember = true;
  pageSize = 500;
  /** Ids of commands on which the server fails, or that it refuses whatever their mark. */
  readonly failing = new Set<string>();
  readonly forbidden = new Set<string>();
  readonly documents = new Map<string, Document>();
  readonly pushes: CommandEnvelope[][] = [];
  readonly watchers = new Set<(version: number) => void>();
  pullCount = 0;
  private readonly rows = new Map<string, { name: keyof Changes; row: unknown; version: number }>();
  private readonly receipts = new Map<string, { content: string; answer: PushResult }>();

  constructor(private readonly clock: Clock) {
    this.save('business', BUSINESS);
    this.save('warehouses', WAREHOUSE);
    this.save('registers', REGISTER);
    this.save('products', CEMENT);
    this.save('customers', MARIA);
    this.save('stock', { productId: CEMENT.id, warehouseId: WAREHOUSE.id, qty: '10' });
  }

  save(name: keyof Changes, row) {
    this.version++;
    this.rows.set(`${name}/${row.id ?? stockKey(row)}`, { name, row, version: this.version });
    queueMicrotask(() => {
      for (const watcher of this.watchers) watcher(this.version);
    });
    return row;
  }

  row(name: keyof Changes, key: string | null) {
    return this.rows.get(`${name}/${key}`)?.row;
  }

  forget(name: keyof Changes, key: string) {
    this.rows.delete(`${name}/${key}`);
  }

  stock(productId: string) {
    return toHundredths(this.row('stock', stockKey({ productId, warehouseId: WAREHOUSE.id }))?.qty ?? '0');
  }

  respond(url: string, body = '', expectedUser = this.signedIn): Response {
    try {
      if (!this.signedIn || this.signedIn !== expectedUser) throw new Refused({ code: 'unauthenticated' });
      return Response.json(this.route(new URL(url), body));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      const headers = { 'content-type': 'application/problem+json' };
      return new Response(JSON.stringify(error.problem), { status: error.problem.status, headers });
    }
  }

  private route({ pathname, searchParams }: URL, body: string) {
    if (!this.isMember) throw new Refused({ code: 'forbidden', permission: 'member' });
    if (pathname.endsWith('/sync/changes')) return this.pull(searchParams.get('scope'), searchParams.get('since'));
    if (pathname.endsWith('/sync/commands')) {
      if (Buffer.byteLength(body) > MAX_BODY_BYTES) throw new Refused({ code: 'too_large' });
      const parsed = pushInput.safeParse(JSON.parse(body));
      if (!parsed.success) throw new Refused({ code: 'invalid_input', errors: [] });
      this.pushes.push(parsed.data.commands);
      return { results: parsed.data.commands.map((envelope) => this.run(envelope)) };
    }
    if (pathname.endsWith('/sync/proofs')) return { proofs: {} };
    const document = this.documents.get(pathname.split('/').pop());
    if (!document) throw new Refused({ code: 'not_found' });
    return document;
  }

  private pull(scope: string | null, since: string | null) {
    this.pullCount++;
    const reset = scope !== this.scope;
    const newer = [...this.rows.values()].filter(({ version }) => reset || version > Number(since));
    const page = newer.sort((a, b) => a.version - b.version).slice(0, this.pageSize);
    const more = page.length < newer.length;
    const rowsOf = (name: string) => [name, page.filter((item) => item.name === name).map(({ row }) => row)];
    return {
      ...{ scope: this.scope, role: this.role, reset, more },
      version: more ? page.at(-1).version : this.version,
      serverTime: new Date(this.clock.now()).toISOString(),
      changes: Object.fromEntries(Object.keys(changes.shape).map(rowsOf)),
    };
  }

  private run({ id, name, input, completedOfflineAt }: CommandEnvelope): PushResult {
    const refused = (refusal) => ({ id, outcome: 'refused' as const, problem: toProblem(refusal) });
    const content = JSON.stringify(withoutSecrets(commands[name], input));
    const receipt = this.receipts.get(id);
    if (receipt) return receipt.content === content ? receipt.answer : refused({ code: 'id_reused' });
    if (this.failing.has(id)) return { id, outcome: 'failed' };
    if (this.forbidden.has(id)) return refused({ code: 'forbidden', permission: commands[name].permission });
    let answer: PushResult;
    try {
      const result = this[name](commands[name].input.parse(input), completedOfflineAt);
      answer = { id, outcome: 'done', version: this.version, result };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      if (!completedOfflineAt) return refused(error.problem);
      answer = { id, outcome: 'parked', problem: error.problem };
    }
    this.receipts.set(id, { content, answer });
    return answer;
  }

  issueInvoice(input, offlineAt?: string) {
    const shift = this.row('shifts', input.shiftId);
    const customer = this.row('customers', input.customerId);
    if (!shift && !offlineAt) throw new Refused({ code: 'shift_required' });
    const { body, objections } = assessSale(input, {
      ...{ business: BUSINESS, role: this.role, sellerName: ANA.name, customer },
      issuedAt: new Date(offlineAt ?? this.clock.now()),
      product: (id) => this.row('products', id),
      stock: (id) => this.stock(id),
    });
    if (objections[0] && !offlineAt) throw new Refused(objections[0]);
    for (const { productId, qty } of body.lines) {
      const left = fromHundredths(this.stock(productId) - toHundredths(qty));
      this.save('stock', { productId, warehouseId: WAREHOUSE.id, qty: left });
    }
    if (shift) this.save('shifts', { ...shift, totals: addSaleToShift(shift.totals, body) });
    if (customer) {
      this.save('customers', { ...customer, balance: fromCents(toCents(customer.balance) + toCents(body.balance)) });
    }
    const document = { ...unnumberedDocument(body, BUSINESS, newId), number: this.documents.size + 1 };
    this.documents.set(input.id, document);
    return document;
  }

  openShift({ pin, ...opening }, offlineAt?: string) {
    if (pin !== '1234' && !offlineAt) throw new Refused({ code: 'wrong_pin', triesLeft: 4 });
    return this.save('shifts', {
      ...opening,
      ...{ cashierId: ANA.id, cashierName: ANA.name, status: 'open', totals: EMPTY_SHIFT_TOTALS },
      ...{ closedAt: null, closedByName: null, counted: null, difference: null, note: null },
      openedAt: offlineAt ?? new Date(this.clock.now()).toISOString(),
    });
  }

  closeShift({ id, counted }) {
    return this.save('shifts', { ...this.row('shifts', id), status: 'closed', counted });
  }

  addCustomer(input) {
    if (input.taxId === MARIA.taxId) {
      throw new Refused({ code: 'invalid_input', errors: [{ field: 'taxId', code: 'duplicate' }] });
    }
    return this.save('customers', { ...MARIA, ...input, creditLimit: '0.00' });
  }
}
