import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CODE_RULES, type Role } from '@pos/core';
import { sql } from 'kysely';
import PostalMime from 'postal-mime';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { Services } from '../../services';
import type { Message } from '../mail';
import { type Code, digitsOf } from './codes';

const APP_NAME = 'Mostrador';
/** An invitation whose sender died is taken up again after this long. */
const CLAIM_MS = 5 * 60_000;
const ROLE_NAMES: Record<Role, string> = {
  admin: 'administrador',
  seller: 'vendedor',
  cashier: 'cajero',
  accountant: 'contador',
};

export const spaced = (digits: string): string => digits.replace(/(\d{4})(?=\d)/g, '$1 ');

/** How the ids of an address's messages with a code begin, and so the names of their saved files. */
const codeMailPrefix = (email: string): string => `code.${hash('sha256', email).slice(0, 16)}.`;

/** The newest message with a code that a server with no mail server has saved for the address. */
export async function lastSavedCodeMail(
  outbox: string,
  email: string,
): Promise<{ savedAt: Date; text: string } | undefined> {
  const prefix = codeMailPrefix(email);
  const names = await readdir(outbox).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
  const name = names
    .filter((each) => each.startsWith(prefix))
    .sort()
    .at(-1);
  if (!name) return undefined;
  const { text = '' } = await PostalMime.parse(await readFile(join(outbox, name)));
  return { savedAt: new Date(Number.parseInt(name.slice(prefix.length), 10)), text: text.trim() };
}

async function send(
  services: Services,
  code: Code,
  { to, subject, paragraphs }: Pick<Message, 'to' | 'subject'> & { paragraphs: string[] },
): Promise<NonNullable<Code['mail_status']>> {
  const stamp = `${services.now().getTime()}.${hash('sha256', code.id).slice(0, 8)}`;
  const messageId = `<${codeMailPrefix(to)}${stamp}@invoicing-point-sale.invalid>`;
  const text = paragraphs.join('\n\n');
  return services.mailer.send({ messageId, senderName: APP_NAME, to, subject, text }).catch((error: unknown) => {
    services.logError(error, 'sending a code by e-mail');
    return 'failed' as const;
  });
}

export const mailSignInCode = (services: Services, code: Code, to: string): ReturnType<typeof send> =>
  send(services, code, {
    to,
    subject: `Su código para entrar a ${APP_NAME}`,
    paragraphs: [
      `Su código: ${spaced(digitsOf(services.key, code))}`,
      `Sirve una sola vez, durante ${CODE_RULES.signInMinutes} minutos, en el equipo donde lo pidió. No se lo dé a nadie.`,
      'Si no lo pidió usted, ignore este mensaje.',
    ],
  });

type Invitation = Code & { invited_to: string; email: string; role: Role; shop: string };

async function claimInvitation(tx: Tx, now: Date): Promise<Invitation | undefined> {
  const { rows } = await sql<Invitation>`
    with claimed as (
      update sign_in_codes set due_at = ${new Date(now.getTime() + CLAIM_MS)} where id = (
        select id from sign_in_codes where mail_status = 'queued' and due_at <= ${now} and expires_at > ${now}
        order by due_at limit 1 for update skip locked)
      returning *)
    select c.*, u.email, m.role, coalesce(b.trade_name, b.legal_name) as shop
    from claimed c join users u on u.id = c.user_id join businesses b on b.id = c.invited_to
    join memberships m on (m.business_id, m.user_id) = (b.id, u.id)`.execute(tx);
  return rows[0];
}

/** False when none is due. The administrator's list shows how it went. */
export async function mailNextInvitation(services: Services): Promise<boolean> {
  const { db, key, publicUrl } = services;
  const invitation = await db.transaction((tx) => claimInvitation(tx, services.now()), 'background');
  if (!invitation) return false;
  const { email, role, shop } = invitation;
  const mail_status = await send(services, invitation, {
    to: email,
    subject: `Invitación de ${shop}`,
    paragraphs: [
      `${shop} le invita a usar ${APP_NAME} con el rol de ${ROLE_NAMES[role]}.`,
      `Su código: ${spaced(digitsOf(key, invitation))}`,
      publicUrl
        ? `Escríbalo en ${publicUrl}/sign-in?invited=${encodeURIComponent(email)}`
        : `Abra ${APP_NAME}, toque «Tengo una invitación» y escriba su correo y el código.`,
      `Si ya usa ${APP_NAME} con este correo, también puede aceptarla en Cuenta → Cambiar de negocio.`,
      `El código sirve una sola vez, durante ${CODE_RULES.invitationHours} horas. No se lo dé a nadie, tampoco a quien le invita.`,
    ],
  });
  await db.transaction(async (tx) => {
    await lockBusiness(tx, invitation.invited_to);
    await tx.updateTable('sign_in_codes').set({ mail_status }).where('id', '=', invitation.id).execute();
  }, 'background');
  return true;
}
