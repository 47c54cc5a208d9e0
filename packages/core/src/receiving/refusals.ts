import type { Descriptions, NoFacts } from '../refusal-types';
import type { InboxObstacle } from './inbox';
import type { ReceptionFault } from './reception';

export interface ReceivingRefusals {
  ecf_not_received: { fault: ReceptionFault };
  receiver_busy: NoFacts;
  inbox_blocked: { obstacle: InboxObstacle };
  inbox_decided: NoFacts;
  inbox_recorded: NoFacts;
}

const FAULTS: Record<ReceptionFault, string> = {
  specification: "is not an e-CF in DGII's format, as XML in UTF-8 with no DTD",
  signature: 'is not signed, or was changed after it was signed',
  duplicate: 'has the number of another e-CF, which DGII has confirmed',
  wrong_buyer: "does not name this business's RNC as its buyer",
};

const OBSTACLES: Record<InboxObstacle, string> = {
  unconfirmed: 'DGII has not confirmed this e-CF',
  refused: 'This e-CF was refused',
  not_a_purchase: 'An e-CF of this type, or with no amount, is not recorded as a purchase',
  original_missing: 'Record the invoice that this note changes first',
  replaces_recorded: 'The receipt that it replaces is recorded. Correct that purchase, or void it first',
  replaced: 'The supplier gave an E31 in its place. Record that one',
};

export const receivingRefusals: Descriptions<ReceivingRefusals> = {
  ecf_not_received: [422, ({ fault }) => `file: ${FAULTS[fault]}`],
  receiver_busy: [429, 'Too many documents are arriving. Send it again in a minute'],
  inbox_blocked: [409, ({ obstacle }) => OBSTACLES[obstacle]],
  inbox_decided: [409, 'This e-CF already has the opposite answer, which cannot be taken back'],
  inbox_recorded: [409, 'This e-CF is recorded as a purchase. Void that first'],
};

export const receivingFieldErrors = {} as const;
