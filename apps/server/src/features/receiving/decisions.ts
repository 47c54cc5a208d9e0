import { formatDay, formatFiscalTime, type InboxItem, Refused } from '@pos/core';
import { signApproval } from '@pos/dgii';
import type { Tx } from '../../db/database';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { certificateBlock, issuerOf, PRODUCTION } from '../fiscal';
import { queueExchanges } from './exchanges';
import { loadItem } from './inbox';

/** Signs the ACECF once, and queues it for DGII and the issuer. A `reason` makes it a refusal. */
export async function decide(item: InboxItem, reason: string | null, context: CommandContext): Promise<void> {
  const { tx, services, actor, at } = context;
  const decision = reason ? 'refused' : 'approved';
  if (item.standing !== 'valid') throw new Refused({ code: 'inbox_blocked', obstacle: 'unconfirmed' });
  if (item.decision === decision) return;
  if (item.decision) throw new Refused({ code: 'inbox_decided' });
  const business = await loadBusiness(tx, actor.businessId);
  const block = certificateBlock(business, at);
  if (block) throw new Refused(block);

  const { id, encf, issuerTaxId } = item;
  const fields = {
    RNCEmisor: issuerTaxId,
    eNCF: encf,
    FechaEmision: formatDay(item.issuedOn, '-'),
    MontoTotal: item.total,
    RNCComprador: business.rnc,
    Estado: reason ? '2' : '1',
    DetalleMotivoRechazo: reason,
    FechaHoraAprobacionComercial: formatFiscalTime(at),
  };
  const xml = await signApproval(fields, (await issuerOf(tx, services, business, PRODUCTION)).signer);
  await tx
    .updateTable('inbox')
    .set({ decision, refusal_reason: reason, approval_xml: xml })
    .where('id', '=', id)
    .execute();
  await queueExchanges(tx, { id, encf, issuer_tax_id: issuerTaxId }, ['approval_to_dgii', 'approval_to_issuer'], at);
}

export async function file(tx: Tx, id: string): Promise<InboxItem> {
  await tx.updateTable('inbox').set({ filed: true }).where('id', '=', id).execute();
  return loadItem(tx, id);
}

export const approveReceived: CommandHandler<'approveReceived'> = {
  async handle({ id }, context) {
    await decide(await loadItem(context.tx, id), null, context);
    return loadItem(context.tx, id);
  },
};

export const refuseReceived: CommandHandler<'refuseReceived'> = {
  async handle({ id, reason }, context) {
    const item = await loadItem(context.tx, id);
    if (item.purchaseId) throw new Refused({ code: 'inbox_recorded' });
    await decide(item, reason, context);
    return file(context.tx, id);
  },
};

export const fileReceived: CommandHandler<'fileReceived'> = { handle: ({ id }, { tx }) => file(tx, id) };
