import { randomBytes } from 'node:crypto';
import {
  accountInput,
  businessInput,
  field,
  fieldErrorMessages,
  fieldErrorsOf,
  normalizeTaxId,
  Refused,
  type Role,
} from '@pos/core';
import type { z } from 'zod';
import type { Tx } from '../db/database';
import { createUser, findUser, grantRole, hashSecret, replacePassword } from '../features/accounts';
import { createBusiness } from '../features/business';
import { OperatorError } from '../store/operator-error';

const newPassword = (): string => randomBytes(12).toString('base64url');
const flagOf = (name: string): string => `--${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

function parseFlags<Schema extends z.ZodType>(schema: Schema, flags: object): z.output<Schema> {
  const parsed = schema.safeParse(flags);
  if (parsed.success) return parsed.data;
  const errors = fieldErrorsOf(parsed.error).map((error) => `${flagOf(error.field)} ${fieldErrorMessages[error.code]}`);
  throw new OperatorError(errors.join('\n'));
}

export async function userIdOf(tx: Tx, email: string): Promise<string> {
  const user = await findUser(tx, field.email.safeParse(email).data ?? '');
  if (!user) throw new OperatorError(`There is no account for ${email}.`);
  return user.id;
}

/** By id or RNC; with one business, it need not be named. */
async function businessIdOf(tx: Tx, named: string | undefined): Promise<string> {
  const all = await tx.selectFrom('businesses').select(['id', 'rnc', 'legal_name']).orderBy('created_at').execute();
  if (all.length === 0) throw new OperatorError('There is no business yet. Start the server and open its set-up link.');
  const [match, another] = all.filter(({ id, rnc }) => !named || named === id || normalizeTaxId(named) === rnc);
  if (match && !another) return match.id;
  const list = all.map(({ id, rnc, legal_name }) => `  ${id}  ${rnc}  ${legal_name}`);
  throw new OperatorError(['Name one of these with --business, by id or RNC:', ...list].join('\n'));
}

export async function addAccount(
  tx: Tx,
  flags: { email: string; name?: string; role: Role; business?: string },
): Promise<string> {
  const businessId = await businessIdOf(tx, flags.business);
  const { email } = parseFlags(accountInput.pick({ email: true }), { email: flags.email });
  const existing = await findUser(tx, email);
  if (existing) {
    await grantRole(tx, businessId, existing.id, flags.role).catch((error: unknown) => {
      throw error instanceof Refused ? new OperatorError(`${error.message}.`) : error;
    });
    const entry = existing.password_hash
      ? 'keeps the same password'
      : 'has no password: use sign-in-code or reset-password';
    return `${email} now has the role ${flags.role}, and ${entry}.`;
  }
  const { name, password } = parseFlags(accountInput, { name: flags.name, email, password: newPassword() });
  const userId = await createUser(tx, { name, email, passwordHash: await hashSecret(password) }, new Date());
  await grantRole(tx, businessId, userId, flags.role);
  return `Made ${email} with the role ${flags.role}. Password: ${password}`;
}

export async function addBusiness(
  tx: Tx,
  { rnc, legalName, address, admin }: Record<'rnc' | 'legalName' | 'address' | 'admin', string>,
): Promise<string> {
  const input = parseFlags(businessInput, { rnc, legalName, address });
  const adminId = await userIdOf(tx, admin);
  const id = await createBusiness(tx, input, new Date());
  await grantRole(tx, id, adminId, 'admin');
  return `Made ${input.legalName} with the id ${id}.`;
}

export async function resetPassword(tx: Tx, { email }: { email: string }): Promise<string> {
  const password = newPassword();
  await replacePassword(tx, await userIdOf(tx, email), await hashSecret(password));
  return `${email} is signed out everywhere. New password: ${password}`;
}
