import { type Certificate, can, commands, dayOf, numbersHeld, queries, Refused, type TillEcfType } from '@pos/core';
import { DECISION_MS } from '../counter';
import { chargedDocument, type Entry, entry } from '../entry';
import { parseJson } from '../json';
import { keysOf, type Owner, QUEUES } from '../keys';
import type { Link } from '../link';
import { type Clock, type Store, within } from '../ports';
import type { Replica } from '../replica';
import { type Enrolment, enrol } from './enrolment';
import { ended } from './reconcile';
import { hasEnded, liveBlocks, RecordFile, reportsOf, type SigningRecord } from './record';
import { checkBlocks, type Line, renewBlocks } from './renewal';
import { nextBlock, type SigningObstacle, signSale } from './sign-sale';
import type { KeyVault, SigningKey } from './vault';

export interface SigningOptions {
  /** Makes a UUID. */
  newId: () => string;
  /** Without it, the device cannot be a signing register. */
  vault?: KeyVault | undefined;
  /** Nothing is signed while this is true. */
  isLocked?: () => boolean;
}

export interface SigningStatus extends Pick<SigningRecord, 'id' | 'registerId' | 'state'> {
  certificate: Certificate;
  numbers: Record<TillEcfType, { left: number; obstacle: SigningObstacle | null }>;
}

/** This device as a signing register of the business. */
export interface Signing {
  /** Undefined if it never was one. It is the same object until something in it changes. */
  status(): SigningStatus | undefined;
  /** Makes it one, or gives it another certificate or reserve. Throws `Refused` or `Unreachable`. */
  enrol(enrolment: Enrolment): Promise<void>;
  /** Stops signing for good, then has the unused numbers voided and says how many. Repeat it if it throws. */
  retire(): Promise<number>;
  /** When the oldest e-CF that only this device has was signed, by whomever. */
  oldestUnsent(): Promise<string | undefined>;
}

interface Surroundings extends SigningOptions {
  owner: Owner;
  store: Store;
  clock: Clock;
  link: Link;
  replica: Replica;
  onChange(origin: 'here' | 'store'): void;
}

export class SigningRegister implements Signing {
  readonly file: RecordFile;
  private readonly line: Line;
  /** Whether the blocks have been set against the server's record since the app started. */
  private isChecked = false;
  private key: { id: string; isMissing: boolean } | undefined;
  private shown: { text: string; status: SigningStatus } | undefined;

  constructor(private readonly around: Surroundings) {
    const { store, owner, link, newId, onChange } = around;
    this.file = new RecordFile(store, owner.businessId, onChange);
    this.line = { file: this.file, link, newId };
  }

  /** By the server's clock, and never before the last contact: a power cut can set a device's clock back by years. */
  now(): Date {
    const { link } = this.around;
    const { lastContactAt, clockOffsetMs } = link.status;
    const earliest = this.file.seen?.state === 'active' && lastContactAt !== null ? lastContactAt + clockOffsetMs : 0;
    return new Date(Math.max(link.serverNow(), earliest));
  }

  status(): SigningStatus | undefined {
    const record = this.file.seen;
    if (!record) return undefined;
    const now = this.now();
    const lacksKey = this.key?.id === record.keyId && this.key.isMissing;
    const standing = (ecfType: TillEcfType): SigningStatus['numbers'][TillEcfType] => {
      const block = nextBlock(record, ecfType, now);
      const obstacle = typeof block === 'string' ? block : lacksKey ? 'key_missing' : null;
      return { left: numbersHeld(liveBlocks(record), ecfType, dayOf(now)), obstacle };
    };
    const { id, registerId, state, certificate } = record;
    const status = { id, registerId, state, certificate, numbers: { E31: standing('E31'), E32: standing('E32') } };
    const text = JSON.stringify(status);
    if (this.shown?.text !== text) this.shown = { text, status };
    return this.shown.status;
  }

  /** The sale, signed and stored; or undefined, if it is the server's to number. */
  async sign(sale: Entry): Promise<Entry | undefined> {
    const { store, owner, clock, link, isLocked } = this.around;
    if (!this.file.seen) return undefined;
    if (!this.isChecked && link.status.online && this.file.seen.state === 'active') {
      // A restored profile must not get a sale in before the first round finds it out.
      const check = checkBlocks(this.line).catch(() => undefined);
      if (await within(clock, DECISION_MS, check)) this.isChecked = true;
      else link.report({ online: false });
    }
    if (isLocked?.()) throw new Refused({ code: 'till_locked' });
    return signSale(sale, { store, keys: keysOf(owner), file: this.file, openKey: (id) => this.openKey(id) });
  }

  /** A step of each round of syncing. */
  async renew(): Promise<void> {
    const role = this.around.replica.cache.head?.role;
    if (!this.file.seen || !role || !can(role, queries.getLeaseTerms.permission)) return;
    await renewBlocks(this.line);
    this.isChecked = true;
    const record = this.file.seen;
    if (hasEnded(record) && !this.key?.isMissing) await this.forgetKey(record.keyId);
    else if (this.key?.id !== record.keyId) await this.openKey(record.keyId);
  }

  async enrol(enrolment: Enrolment): Promise<void> {
    if (!this.around.vault) throw new Refused({ code: 'signing_needs_app' });
    await enrol(this.line, this.around.vault, enrolment);
  }

  async retire(): Promise<number> {
    const { link } = this.around;
    // It never goes back to signing: the request may land at any time, and void what it would sign.
    const record = await this.file.update((now) => (now?.state === 'active' ? { ...now, state: 'retiring' } : now));
    if (!record) return 0;
    const { id, blocks, asked, keyId } = record;
    const input = { id, blocks: reportsOf(blocks), unreceived: asked.map((ask) => ask.id) };
    const { voided } = hasEnded(record) ? { voided: 0 } : await link.call(commands.retireSigningRegister, input);
    await this.file.update((now) => (now?.id === id ? ended(now, 'retired', link.serverNow()) : now));
    await this.forgetKey(keyId);
    return voided;
  }

  async oldestUnsent(): Promise<string | undefined> {
    const { store, owner } = this.around;
    const times = [...(await store.read([`${QUEUES}${owner.businessId}/`])).values()].flatMap((text) => {
      const queued = parseJson(entry, text);
      return (queued?.state === 'unsent' && chargedDocument(queued)?.signedAt) || [];
    });
    return times.sort()[0];
  }

  /** A vault that fails must not stop a sale, which then goes the way of any other till's. */
  private async openKey(id: string): Promise<SigningKey | undefined> {
    const key = await this.around.vault?.open(id).catch(() => undefined);
    this.key = { id, isMissing: !key };
    this.around.onChange('store');
    return key;
  }

  private async forgetKey(id: string): Promise<void> {
    await this.around.vault?.forget(id);
    this.key = { id, isMissing: true };
  }
}
