import {
  type DeviceEcf,
  type Document,
  dayOf,
  formatEncf,
  isTillType,
  sequenceExpires,
  type TillEcfType,
  usableBlocks,
} from '@pos/core';
import { qrUrl, signInvoice } from '@pos/dgii';
import { chargedDocument, type Entry } from '../entry';
import { claimKey } from '../history';
import type { Keys } from '../keys';
import type { Store } from '../ports';
import { type HeldBlock, liveBlocks, parseRecord, type RecordFile, type SigningRecord } from './record';
import type { SigningKey } from './vault';

/** Why a signing register cannot sign a sale now. */
export type SigningObstacle = 'ended' | 'certificate_expired' | 'key_missing' | 'no_numbers';

export function nextBlock(record: SigningRecord, ecfType: TillEcfType, at: Date): HeldBlock | SigningObstacle {
  if (record.state !== 'active') return 'ended';
  if (new Date(record.certificate.expiresAt) <= at) return 'certificate_expired';
  return usableBlocks(liveBlocks(record), ecfType, dayOf(at))[0] ?? 'no_numbers';
}

async function signed(
  entry: Entry,
  sale: Document,
  { record, block, key }: { record: SigningRecord; block: HeldBlock; key: SigningKey },
): Promise<Entry> {
  const { ecfType, dueOn, issuer, issuedAt: signedAt } = sale;
  const encf = formatEncf(ecfType, block.next);
  const sequenceExpiresOn = sequenceExpires(ecfType) ? block.expiresOn : null;
  const numbering = { encf, sequenceExpiresOn, signedAt: new Date(signedAt) };
  const { xml, securityCode } = await signInvoice(sale, numbering, { ...key, certificate: record.certificateDer });
  const ecf: DeviceEcf = { blockId: block.id, lease: block.lease, encf, sequenceExpiresOn, signedAt, issuer, xml };
  const document: Document = {
    ...{ ...sale, encf, securityCode, signedAt, sequenceExpiresOn },
    qrUrl: qrUrl(sale, { ...numbering, securityCode }, { hosts: record.hosts, environment: 'ecf' }),
    // This copy is shown only until the server has the sale.
    contingency: true,
  };
  return {
    ...entry,
    input: { ...entry.input, ecfType, dueOn, signed: ecf },
    state: 'unsent',
    completedOfflineAt: signedAt,
    effect: entry.effect?.type === 'sale' ? { ...entry.effect, document } : entry.effect,
  };
}

interface SigningDesk {
  store: Store;
  keys: Keys;
  file: RecordFile;
  openKey(id: string): Promise<SigningKey | undefined>;
}

/**
 * Numbers and signs a sale, and stores the number, the bytes and the sale in one transaction. Bytes whose transaction
 * loses to another tab's are dropped unseen. Undefined if the server is to number it, which is then marked for good:
 * a request for it may still land long after it was refused or given up.
 */
export async function signSale(entry: Entry, { store, keys, file, openKey }: SigningDesk): Promise<Entry | undefined> {
  const sale = chargedDocument(entry);
  if (sale?.fiscalStatus !== 'queued') return undefined;
  const [queued, leftToServer] = [keys.queue + entry.id, claimKey(keys, entry.id, 'server')];
  const untouched = { [queued]: null, [keys.history + entry.id]: null, [leftToServer]: null };
  for (;;) {
    const stored = await store.read([file.key, ...Object.keys(untouched)]);
    if (Object.keys(untouched).some((key) => stored.has(key))) return undefined;
    const before = stored.get(file.key);
    const record = parseRecord(before);
    const at = new Date(sale.issuedAt);
    const block = record && isTillType(sale.ecfType) ? nextBlock(record, sale.ecfType, at) : undefined;
    const key = record && typeof block === 'object' && (await openKey(record.keyId));
    if (!key) {
      if (await store.write({ [leftToServer]: 'taken' }, untouched)) return undefined;
      continue;
    }
    const done = await signed(entry, sale, { record, block, key });
    const spent = { ...block, next: block.next + 1, touchedAt: at.getTime() };
    const after = JSON.stringify({ ...record, blocks: record.blocks.map((held) => (held === block ? spent : held)) });
    const changes = { [file.key]: after, [queued]: JSON.stringify(done) };
    if (await store.write(changes, { ...untouched, [file.key]: before ?? null })) {
      file.note(after, 'here');
      return done;
    }
  }
}
