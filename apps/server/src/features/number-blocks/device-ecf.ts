import {
  DELIVERY_HOURS,
  type DeviceEcf,
  type Document,
  dayOf,
  HOUR_MS,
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
import { certificateBlock, insertEcf, issuerOf, PRODUCTION, type SignedEcf } from '../fiscal';
import { type Block, isOpen, numberOf, openBlocksOf, type Register, setAsideBlocks, spendLeased } from './blocks';
import { findLeased } from './leases';

/** DGII rejects a signature from the future. One made by a fast clock waits for its time, if that comes soon enough. */
const isTooFarAhead = (signedAt: Date | string, now: Date): boolean =>
  new Date(signedAt).getTime() - now.getTime() >= DELIVERY_HOURS * HOUR_MS;

/** The sale in the words and with the date of the customer's receipt, though names may have changed since. */
function asSignedOnDevice(document: Document, signed: DeviceEcf, lines: InvoiceInput['lines']): Document {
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

function toSignedEcf(
  documentId: string,
  ecf: Numbering & SignedInvoice,
  { register, block, signedAt }: { register: Register; block: Block; signedAt: Date },
  { services, actor }: CommandContext,
): SignedEcf {
  const now = services.now();
  const dueAt = signedAt > now && !isTooFarAhead(signedAt, now) ? signedAt : now;
  // The server that a restore replaced may have sent it, so DGII is asked first.
  const maybeSent = register.history_id !== services.historyId || numberOf(ecf.encf) < block.next_number;
  const queue = sql`insert into outbox (document_id, environment, task, due_at, maybe_sent)
                    values (${documentId}, ${PRODUCTION}, 'deliver', ${dueAt}, ${maybeSent})`;
  return { ...ecf, writes: [spendLeased(actor.businessId, ecf.encf), insertEcf(documentId, ecf, null), queue] };
}

/**
 * The e-CF that a register signed, byte for byte, if it is sound. Otherwise the sale is flagged, and the server signs
 * it under the number on the customer's receipt; where that cannot be, it gives nothing, and the sale takes another.
 * The issuer and dates that a device names count only under its own sound signature.
 */
export async function keepDeviceEcf(
  document: Document,
  { signed, lines }: InvoiceInput,
  business: Row<'businesses'>,
  context: CommandContext,
): Promise<{ document: Document; ecf: SignedEcf } | undefined> {
  if (!signed) return undefined;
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
  const source = { ...leased, signedAt: numbering.signedAt };
  const printed = asSignedOnDevice(document, signed, lines);
  const verdict = isTooFarAhead(signed.signedAt, now)
    ? 'time'
    : await verified(printed, numbering, signed.xml, register);
  if (typeof verdict !== 'string') {
    return { document: printed, ecf: toSignedEcf(id, { ...numbering, ...verdict }, source, context) };
  }

  flag(verdict);
  if (!isAtRegister || certificateBlock(business, now)) return undefined;
  const anew = { encf, sequenceExpiresOn: sequenceExpires(ecfType) ? block.expires_on : null, signedAt: now };
  const { signer } = await issuerOf(tx, services, business, PRODUCTION);
  const replacement = { ...anew, ...(await signInvoice(document, anew, signer)) };
  return { document, ecf: toSignedEcf(id, replacement, source, context) };
}
