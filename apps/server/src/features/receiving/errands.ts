import {
  type ExchangeKind,
  type ExchangeStatus,
  RECEIVER_PATHS,
  type ReceivedStanding,
  type ReceptionFault,
} from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import {
  checkReceived,
  type DgiiIssuer,
  failureOf,
  findListing,
  isSuccess,
  type Peers,
  sendApproval,
} from '../../dgii';
import type { Services } from '../../services';
import { readAcknowledgement } from './reading';

/** One try at a row of `exchanges`. `self` is the business that makes it. */
interface Errand {
  services: Services;
  peers: Peers;
  self: DgiiIssuer;
  row: Row<'exchanges'>;
}

/** `queued` asks for another try. */
export interface Result {
  status: ExchangeStatus;
  detail?: string | null;
  fault?: ReceptionFault | null;
  acknowledgement?: string;
  standing?: ReceivedStanding;
}

const read = <Value>({ services }: Errand, work: (tx: Tx) => Promise<Value>): Promise<Value> =>
  services.db.transaction(work, 'background');

const itemOf = (errand: Errand) =>
  read(errand, (tx) =>
    tx
      .selectFrom('inbox')
      .select(['content', 'security_code', 'approval_xml'])
      .where('business_id', '=', errand.row.business_id)
      .where('id', '=', errand.row.inbox_id)
      .executeTakeFirst(),
  );

const approvalOf = async (errand: Errand): Promise<string> => (await itemOf(errand))?.approval_xml ?? '';

/** Posts a file to the other party's service. Null if DGII's directory lists none. */
async function post({ services, peers, self, row }: Errand, service: 'reception' | 'approval', xml: string) {
  const listing = await findListing(services.dgii, self, row.party_tax_id);
  const base = listing?.[service];
  if (!base) return null;
  const opensDgii = (seed: string): Promise<boolean> => services.dgii.takesSeed(self, seed);
  const token = listing.authentication && (await peers.signIn(listing.authentication, self.signer, opensDgii));
  const file = { name: `${self.rnc}${row.encf}.xml`, xml };
  return peers.send(base, RECEIVER_PATHS[service], { file, ...(token && { token }) });
}

export const ERRANDS: Record<ExchangeKind, (errand: Errand) => Promise<Result>> = {
  async to_buyer(errand) {
    const { row, self } = errand;
    const ecf = await read(errand, (tx) =>
      tx
        .selectFrom('ecfs')
        .select('xml')
        .where('business_id', '=', row.business_id)
        .where('document_id', '=', row.document_id)
        .where('encf', '=', row.encf)
        .where('ending', 'is', null)
        .executeTakeFirst(),
    );
    // Another e-CF has taken its place, and has a delivery of its own.
    if (!ecf) return { status: 'failed' };
    const reply = await post(errand, 'reception', ecf.xml);
    if (!reply) return { status: 'unlisted' };
    const answer = await readAcknowledgement(Buffer.from(reply.text));
    if ('fault' in answer || answer.content.encf !== row.encf || answer.content.issuerTaxId !== self.rnc) {
      return { status: 'queued', detail: isSuccess(reply) ? 'No signed ARECF for it' : failureOf(reply).message };
    }
    const fault = answer.content.state === '0' ? null : (answer.content.fault ?? 'specification');
    // A duplicate is our own earlier delivery, whose answer was lost.
    return { status: fault && fault !== 'duplicate' ? 'refused' : 'done', fault, acknowledgement: answer.xml };
  },

  async check(errand) {
    const item = await itemOf(errand);
    if (!item) return { status: 'failed' };
    const claims = { ...item.content, securityCode: item.security_code };
    const standing = await checkReceived(errand.services.dgii, errand.self, claims);
    // An issuer in contingency has 72 hours to send it to DGII.
    return { standing, status: standing === 'pending' || standing === 'not_found' ? 'queued' : 'done' };
  },

  async approval_to_dgii(errand) {
    const file = { encf: errand.row.encf, xml: await approvalOf(errand) };
    const { taken, messages } = await sendApproval(errand.services.dgii, errand.self, file);
    return taken ? { status: 'done' } : { status: 'refused', detail: messages.map(({ text }) => text).join(' · ') };
  },

  async approval_to_issuer(errand) {
    const reply = await post(errand, 'approval', await approvalOf(errand));
    if (!reply) return { status: 'unlisted' };
    if (isSuccess(reply)) return { status: 'done' };
    return { status: reply.status === 400 ? 'refused' : 'queued', detail: failureOf(reply).message };
  },
};
