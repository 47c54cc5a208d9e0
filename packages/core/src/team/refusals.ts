import type { Descriptions, NoFacts } from '../refusal-types';

export interface TeamRefusals {
  no_password: NoFacts;
  wrong_code: NoFacts;
  too_many_codes: { minutes: number };
  code_not_sent: NoFacts;
  last_admin: NoFacts;
  invitation_unanswered: NoFacts;
  invitation_gone: NoFacts;
  too_many_invitations: { limit: number };
  invited_too_often: { minutes: number };
  too_many_members: { limit: number };
  too_many_businesses: { limit: number };
}

export const teamRefusals: Descriptions<TeamRefusals> = {
  no_password: [401, 'This account has no password. Sign in with a code, which can set one'],
  wrong_code: [401, 'code: wrong, expired or already used'],
  too_many_codes: [429, ({ minutes }) => `Too many codes were asked for. Try again in ${minutes} minutes`],
  code_not_sent: [424, 'The mail server did not take the message with the code'],
  last_admin: [409, 'A business needs an active administrator. Make someone else one first'],
  invitation_unanswered: [409, 'active: the person has not accepted the invitation'],
  invitation_gone: [409, 'The invitation was already answered or withdrawn'],
  too_many_invitations: [429, ({ limit }) => `A business may send ${limit} invitations in 24 hours`],
  invited_too_often: [429, ({ minutes }) => `This address was invited too often. Try again in ${minutes} minutes`],
  too_many_members: [422, ({ limit }) => `A business may have ${limit} members`],
  too_many_businesses: [422, ({ limit }) => `An account may administer ${limit} businesses`],
};

export const teamFieldErrors = {
  code_format: 'must be 8 digits',
  already_member: 'belongs to a member of the business',
  business_exists: 'belongs to another of your businesses',
} as const;
