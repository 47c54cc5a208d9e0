import { z } from 'zod';
import { ROLES } from '../permissions';
import { businessInput } from './business';
import * as field from './fields';

/** An installation of the app, which makes its own id. A program signs in without one. */
const device = z.strictObject({ id: field.id, name: field.text(80), kind: z.enum(['browser', 'phone']) });
export type Device = z.output<typeof device>;

export const signInInput = z.strictObject({ email: field.email, password: field.password, device: device.optional() });

/** A code's digits, the misses that spend it, and how long it lasts. */
export const CODE_RULES = { digits: 8, tries: 5, signInMinutes: 10, invitationHours: 24 } as const;

/** It is written in two groups, and is often pasted with its space. */
const code = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_RULES.digits}}$`), 'code_format');

export const codeRequestInput = signInInput.omit({ password: true });

/** `saved`: the server has no mail server, so its operator gives the code. */
export const codeSent = z.object({ delivery: z.enum(['sent', 'saved']) });

/** With `newPassword` it also sets or resets the password, which ends every other session. */
export const codeSignInInput = codeRequestInput.extend({ code, newPassword: field.optional(field.newPassword) });

export const passwordChangeInput = z.strictObject({ password: field.password, newPassword: field.newPassword });

export const invitationAnswerInput = z.strictObject({ businessId: field.id, accept: z.boolean() });

const signedInDevice = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['browser', 'phone', 'program']),
  userId: z.string(),
  userName: z.string(),
  signedInAt: z.string(),
  lastSeenAt: z.string(),
  /** The one that is asking. */
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDevice>;

export const MAX_DEVICES_LISTED = 1000;
export const signedInDevices = z.object({ items: z.array(signedInDevice) });

export const accountInput = z.strictObject({ name: field.text(80), email: field.email, password: field.newPassword });

export const setUpInput = accountInput.extend({
  token: z.string().max(200),
  business: businessInput,
  device: device.optional(),
});

/** A browser gets null: its token is in an HttpOnly cookie. */
export const signedIn = z.object({ token: z.string().nullable() });

const workplace = z.object({ id: z.string(), name: z.string(), role: z.enum(ROLES) });

/** The defaults are for a session that an older app remembered. */
export const session = z.object({
  user: z.object({ id: z.string(), name: z.string(), email: z.string(), hasPassword: z.boolean().default(true) }),
  businesses: z.array(workplace.extend({ hasPin: z.boolean() })),
  /** Businesses that are waiting for the person's answer. */
  invitations: z.array(workplace).default([]),
});
export type Session = z.output<typeof session>;

/** The first PIN needs no password; changing it does. */
export const pinInput = z.strictObject({ pin: field.pin, password: field.password.optional() });

/** A browser's tabs share one cookie. With this header, a request is refused if someone else has signed in since. */
export const EXPECTED_USER_HEADER = 'x-expected-user';

/** So many misses lock a PIN for so long, on the server and on a device alike. */
export const PIN_LIMIT = { tries: 5, minutes: 15 } as const;
