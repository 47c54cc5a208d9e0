import { commands, fieldRefusal, type LeaseTerms, queries, Refused, type Reserve } from '@pos/core';
import { type Signer, signCanonicalXml } from '@pos/dgii';
import type { KeyAndCertificate } from '@pos/dgii/p12';
import type { Link } from '../link';
import { ended } from './reconcile';
import type { HeldBlock } from './record';
import { checkBlocks, type Line } from './renewal';
import type { KeyVault } from './vault';

/** These calls wait for DGII. */
const TIMEOUT_MS = 60_000;

export interface Enrolment {
  registerId: string;
  reserve: Reserve;
  /** Left out, a register that signs already keeps its own. */
  key?: KeyAndCertificate | undefined;
}

async function signSeed(link: Link, signer: Signer): Promise<string> {
  const { seed } = await link.call(queries.getSigningSeed, {}, TIMEOUT_MS);
  // The key signs only its own sales and this, whatever a server sends.
  if (!/^<SemillaModel[ >]/.test(seed)) throw new Refused({ code: 'dgii_unreachable', reason: 'SemillaModel' });
  return signCanonicalXml(seed, signer);
}

/** The new leases name the new certificate. */
const withLeases = (blocks: HeldBlock[], terms: LeaseTerms): HeldBlock[] =>
  blocks.map((block) => ({ ...block, lease: terms.blocks.find(({ id }) => id === block.id)?.lease ?? block.lease }));

export async function enrol(line: Line, vault: KeyVault, { registerId, reserve, key }: Enrolment): Promise<void> {
  const { file, link, newId } = line;
  await checkBlocks(line);
  const earlier = file.seen;
  const current = earlier?.state === 'active' ? earlier : undefined;
  const id = current?.id ?? newId();
  const { keyId, certificateDer } = (!key && current) || { keyId: newId(), certificateDer: key?.certificate };
  if (key) await vault.keep(keyId, key.privateKey);
  try {
    const opened = await vault.open(keyId);
    if (!opened || !certificateDer) throw new Refused(fieldRefusal('file', 'required'));
    const signedSeed = await signSeed(link, { ...opened, certificate: certificateDer });
    const input = { id, registerId, reserve, signedSeed };
    const { certificate, terms } = await link.call(commands.saveSigningRegister, input, TIMEOUT_MS);
    const own = { registerId, keyId, certificateDer, certificate };
    await file.update((record) => {
      if (record?.id === id) return { ...record, ...own, blocks: withLeases(record.blocks, terms) };
      const blocks = record ? ended(record, 'revoked', link.serverNow()).blocks : [];
      return { history: terms.history, hosts: terms.hosts, format: 1, id, state: 'active', ...own, blocks, asked: [] };
    });
  } catch (error) {
    if (key) await vault.forget(keyId);
    throw error;
  }
  if (earlier && key) await vault.forget(earlier.keyId);
}
