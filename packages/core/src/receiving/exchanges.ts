import { z } from 'zod';
import { RECEPTION_FAULTS } from './reception';

/** The calls that follow an e-CF: ours goes to its buyer; a supplier's is checked, and then answered. */
const EXCHANGE_KINDS = ['to_buyer', 'check', 'approval_to_dgii', 'approval_to_issuer'] as const;
export type ExchangeKind = (typeof EXCHANGE_KINDS)[number];

/**
 * `unlisted`: the other party is not in DGII's directory. `unsafe`: its address there is not public HTTPS,
 * or passed on a seed of DGII's.
 * `failed`: the tries ran out.
 */
const EXCHANGE_STATUSES = ['queued', 'done', 'refused', 'unlisted', 'unsafe', 'failed'] as const;
export type ExchangeStatus = (typeof EXCHANGE_STATUSES)[number];

export const exchange = z.object({
  id: z.string(),
  kind: z.enum(EXCHANGE_KINDS),
  status: z.enum(EXCHANGE_STATUSES),
  /** What the other side or the network said when it last went wrong. */
  detail: z.string().nullable(),
  /** The buyer's signed ARECF, and its reason for not receiving. */
  acknowledgement: z.string().nullable(),
  fault: z.enum(RECEPTION_FAULTS).nullable(),
  triedAt: z.string().nullable(),
});
export type Exchange = z.output<typeof exchange>;

/** An ACECF about one of our e-CF. Nothing proves that its signer acts for the buyer. */
const buyerApproval = z.object({
  approved: z.boolean(),
  reason: z.string().nullable(),
  signerName: z.string(),
  receivedAt: z.string(),
  xml: z.string(),
});

export const MAX_BUYER_APPROVALS = 10;

export const buyerExchange = z.object({
  /** Null until DGII has accepted it, and for an e-CF that goes to no buyer. */
  delivery: exchange.nullable(),
  /** Newest first. */
  approvals: z.array(buyerApproval),
});
