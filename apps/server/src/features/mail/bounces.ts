import { createHmac } from 'node:crypto';
import PostalMime from 'postal-mime';
import type { Services } from '../../services';
import { recordStatus } from './emails';

const UUID = '[0-9a-f-]{36}';
const OUR_MESSAGE_ID = new RegExp(`<(${UUID})\\.(${UUID})\\.[0-9a-f]{24}@mostrador\\.invalid>`);

/** Signed, so that only someone who has the message itself can report it as bounced. */
export function messageIdOf({ key }: Services, businessId: string, emailId: string): string {
  const signature = createHmac('sha256', key.derive('mail'))
    .update(businessId + emailId)
    .digest('hex')
    .slice(0, 24);
  return `<${businessId}.${emailId}.${signature}@mostrador.invalid>`;
}

/** Reads a delivery status notification (RFC 3464). True if it reports one of our messages as failed for good. */
export async function recordBounce(services: Services, report: Buffer): Promise<boolean> {
  const { attachments } = await PostalMime.parse(report, { attachmentEncoding: 'utf8', forceRfc822Attachments: true });
  const textOf = (type: RegExp): string =>
    attachments.flatMap(({ mimeType, content }) => (type.test(mimeType) ? String(content) : [])).join('\n');
  const status = textOf(/delivery-status$/);
  // 5.1.x is a bad address and 5.2.1 a disabled mailbox; a full mailbox or a spam filter is neither.
  const isBadAddress = /^Action:\s*failed/im.test(status) && /^Status:\s*5\.(1\.\d|2\.1\b|0\.0|4\.4)/im.test(status);
  const [messageId, businessId, emailId] = OUR_MESSAGE_ID.exec(textOf(/rfc822/)) ?? [];
  if (!isBadAddress || !businessId || !emailId || messageId !== messageIdOf(services, businessId, emailId))
    return false;
  await services.db.transaction((tx) => recordStatus(tx, businessId, emailId, 'undeliverable'));
  return true;
}
