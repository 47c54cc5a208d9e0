import { ADMIN, NOBODY } from './roles';

export const routes = {
  'GET members': ADMIN,
  'POST invitations': ADMIN,
  'POST members/:id/cancel-invitation': ADMIN,
  'PUT members/:id': ADMIN,
  'POST members/:id/reset-pin': ADMIN,
  'GET devices': ADMIN,
  'POST devices/:id/revoke': ADMIN,
  'PUT new-businesses/:id': ADMIN,
  'GET audit': ADMIN,
};

export const tables = {
  sign_in_codes: [NOBODY, NOBODY, NOBODY],
  audit_events: [ADMIN, NOBODY, NOBODY],
};

/** Making the shop has already left a trail. */
export async function fill() {}
