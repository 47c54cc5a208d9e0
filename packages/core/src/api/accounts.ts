import { z } from 'zod';
import { ROLES } from '../permissions';
import { businessInput } from './business';
import * as field from './fields';

/** An installation of the app, which makes its own id. A program signs in without one. */
const device = z.strictObject({ id: field.id, name: field.text(80), kind: z.enum(['browser', 'phone']) });
export type Device = z.output<typeof device>;

export const signInInput = z.strictObject({ email: field.email, password: field.password, device: device.optional() });

export const accountInput = z.strictObject({ name: field.text(80), email: field.email, password: field.newPassword });

export const setUpInput = accountInput.extend({
  token: z.string().max(200),
  business: businessInput,
  device: device.optional(),
});

/** A browser gets null: its token is in an HttpOnly cookie. */
export const signedIn = z.object({ token: z.string().nullable() });

export const session = z.object({
  user: z.object({ id: z.string(), name: z.string(), email: z.string() }),
  businesses: z.array(z.object({ id: z.string(), name: z.string(), role: z.enum(ROLES), hasPin: z.boolean() })),
});
export type Session = z.output<typeof session>;

/** The first PIN needs no password; changing it does. */
export const pinInput = z.strictObject({ pin: field.pin, password: field.password.optional() });

/** A browser's tabs share one cookie. With this header, a request is refused if someone else has signed in since. */
export const EXPECTED_USER_HEADER = 'x-expected-user';

/** So many misses lock a PIN for so long, on the server and on a device alike. */
export const PIN_LIMIT = { tries: 5, minutes: 15 } as const;
