import { z } from 'zod';
import { signedInDevices } from '../api/accounts';
import { businessInput } from '../api/business';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { auditEvent, auditInput } from './audit';
import { invitationInput, member, memberChangeInput } from './members';

export const teamCommands = {
  inviteMember: {
    method: 'POST',
    path: 'invitations',
    permission: 'team.manage',
    summary: 'Invite a person by e-mail, or send their invitation again with a new code',
    input: invitationInput,
    output: member,
  },
  cancelInvitation: {
    method: 'POST',
    path: 'members/:id/cancel-invitation',
    permission: 'team.manage',
    summary: 'Withdraw an invitation that has not been answered',
    input: field.byId,
    output: field.nothing,
  },
  changeMember: {
    method: 'PUT',
    path: 'members/:id',
    permission: 'team.manage',
    summary: "Change a member's role, or deactivate or reactivate them",
    input: memberChangeInput,
    output: member,
  },
  resetPin: {
    method: 'POST',
    path: 'members/:id/reset-pin',
    permission: 'team.manage',
    summary: "Forget a member's PIN, so that they choose a new one",
    input: field.byId,
    output: member,
  },
  revokeDevice: {
    method: 'POST',
    path: 'devices/:id/revoke',
    permission: 'team.manage',
    summary: "End this business's access for the sessions on a member's device",
    input: field.byId.extend({ userId: field.id }),
    output: field.nothing,
  },
  addBusiness: {
    method: 'PUT',
    path: 'new-businesses/:id',
    permission: 'business.manage',
    summary: "Add an empty business to one's account, as its administrator",
    input: field.byId.extend({ business: businessInput }),
    output: z.object({ businessId: z.string() }),
    createsOnce: true,
  },
} as const satisfies Record<string, Command>;

export const teamQueries = {
  listMembers: {
    method: 'GET',
    path: 'members',
    permission: 'team.manage',
    summary: 'Everyone who belongs to the business, did, or is invited',
    input: field.nothing,
    output: z.object({ items: z.array(member) }),
  },
  listDevices: {
    method: 'GET',
    path: 'devices',
    permission: 'team.manage',
    summary: 'The devices on which a member is signed in with access to the business',
    input: field.nothing,
    output: signedInDevices,
  },
  listAuditEvents: {
    method: 'GET',
    path: 'audit',
    permission: 'audit.read',
    summary: 'Who changed prices, stock, the team, ranges and certificates, newest first',
    input: auditInput,
    output: field.page(auditEvent),
  },
} as const satisfies Record<string, BusinessEndpoint>;
