import { listAuditEvents } from './audit';
import { addBusiness } from './businesses';
import { listDevices, revokeDevice } from './devices';
import { cancelInvitation, changeMember, inviteMember, listMembers, resetPin } from './members';

export const teamHandlers = {
  commands: { inviteMember, cancelInvitation, changeMember, resetPin, revokeDevice, addBusiness },
  queries: { listMembers, listDevices, listAuditEvents },
};
