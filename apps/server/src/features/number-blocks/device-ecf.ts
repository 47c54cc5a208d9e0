import {
  DELIVERY_HOURS,
  type DeviceEcf,
  type Document,
  dayOf,
  hasRequiredBuyer,
  type InvoiceInput,
  type SignedEcfFault,
  sequenceExpires,
  toCents,
} from '@pos/core';
import { type Numbering, type SignedInvoice, signInvoice } from '@pos/dgii';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { readDeviceSignature } from '../../dgii';
import type { CommandContext } from '../../requests/handlers';
import { certificateBlock, enqueue, insertEcf, issuerOf, PRODUCTION, type SignedEcf } from '../fiscal';
import { type Block, isOpen, openBlocksOf, type Register, setAsideBlocks } from './blocks';
import { findLeased } from './leases';

/** The sale in the words and with the date of the customer's receipt, though names may have changed since. */
export function asSignedOnDevice(document: Document, { signed, lines }: InvoiceInput): Document {
  if (!signed) return document;
  const signedOn = dayOf(signed.signedAt);
  return {
    ...document,
    issuer: { ...signed.issuer, rnc: document.issuer.rnc },
    ecfIssuedOn: signedOn === dayOf(document.issuedAt) ? null : signedOn,
    lines: document.lines.map((line, index) => {
      const { description = line.description, kind = line.kind, unit = line.unit } = lines[index] ?? {};
      return { ...line, description, kind, unit };
    }),
  };
}

export async function noteSlip({ tx, at }: CommandContext): Promise<void> {
  await sql`insert into provisional_slips (last_at) values (${at})
            on conflict (business_id) do update set last_at = greatest(provisional_slips.last_at, ${at})`.execute(tx);
}

const numberOf = (encf: string): number => Number(encf.slice(3));

const holds = (block: Block, encf: string): boolean =>
  encf.startsWith(block.ecf_type) && block.start_number <= numberOf(encf) && numberOf(encf) <= block.end_number;

async function verified(
  document: Document,
  numbering: Numbering,
  xml: string,
  register: Register,
): Promise<SignedInvoice | SignedEcfFault> {
  const signature = readDeviceSignature(xml);
  if (!signature) return 'signature';
  const { fingerprint256, validFrom, validTo } = signature.certificate;
  const wasInForce = new Date(validFrom) <= numbering.signedAt && numbering.signedAt <= new Date(validTo);
  if (!wasInForce || !register.fingerprints.includes(fingerprint256)) return 'certificate';
  let rebuilt: SignedInvoice | undefined;
  const fault = await signature.check(async (signer) => {
    rebuilt = await signInvoice(document, numbering, signer);
    return rebuilt.xml;
  });
  return fault ?? rebuilt ?? 'content';
}

/** DGII rejects a signature from the future, so one made by a fast clock waits for its time, if that comes soon enough. */
function sendingTime(signedAt: Date, now: Date): Date {
  const aheadMs = signedAt.getTime() - now.getTime();
  return aheadMs > 0 && aheadMs < DELIVERY_HOURS * 3_600_000 ? signedAt : now;
}

function toSignedEcf(id: string, ecf: Numbering & SignedInvoice, block: Block, now: Date): SignedEcf {
  const spend = sql`
    update number_blocks set used_count = used_count + 1, next_number = greatest(next_number, ${numberOf(ecf.encf) + 1})
    where id = ${block.id}`;
  return { ...ecf, writes: [spend, insertEcf(id, ecf, null), enqueue('deliver', id, sendingTime(ecf.signedAt, now))] };
}

/**
 * The e-CF that a register signed, byte for byte, if it is sound. Otherwise the sale is flagged, and the server signs
 * it under the number on the customer's receipt; where that cannot be, it gives nothing, and the sale takes another.
 */
export async function keepDeviceEcf(
  document: Document,
  signed: DeviceEcf,
  business: Row<'businesses'>,
  context: CommandContext,
): Promise<SignedEcf | undefined> {
  const { tx, services, actor, object } = context;
  const { encf, sequenceExpiresOn } = signed;
  const { id, ecfType } = document;
  const now = services.now();
  function flag(fault: SignedEcfFault): undefined {
    object({ code: 'signed_ecf_replaced', encf, fault });
  }

  const leased = await findLeased({ id: signed.blockId, lease: signed.lease }, context);
  if (!leased || !holds(leased.block, encf)) return flag('lease');
  const { register, block } = leased;
  const isAtRegister = actor.device.id === register.device_id;
  const { rows } = await sql<{ taken: boolean }>`select number_is_taken(${encf}) as taken`.execute(tx);
  if (rows[0]?.taken) {
    const open = isAtRegister && isOpen(block) ? await openBlocksOf(tx, register.id) : [];
    await setAsideBlocks(
      tx,
      register,
      open.map((suspect) => suspect.id),
      now,
    );
    return flag('number_taken');
  }
  const isSignable =
    ecfType === block.ecf_type &&
    hasRequiredBuyer(ecfType, toCents(document.total), document.buyer) &&
    (sequenceExpiresOn !== null || !sequenceExpires(ecfType));
  if (!isSignable) return flag('content');

  if (register.ending === 'revoked') object({ code: 'signed_by_revoked', encf });
  const numbering = { encf, sequenceExpiresOn, signedAt: new Date(signed.signedAt) };
  const verdict = await verified(document, numbering, signed.xml, register);
  if (typeof verdict !== 'string') return toSignedEcf(id, { ...numbering, ...verdict }, block, now);

  flag(verdict);
  if (!isAtRegister || certificateBlock(business, now)) return undefined;
  const anew = { ...numbering, signedAt: now };
  const { signer } = await issuerOf(tx, services, business, PRODUCTION);
  return toSignedEcf(id, { ...anew, ...(await signInvoice(document, anew, signer)) }, block, now);
}
