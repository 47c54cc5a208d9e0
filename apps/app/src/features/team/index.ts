export { AuditScreen } from './audit-screen';
export { DevicesScreen, OwnDevices } from './devices';
export { TeamScreen } from './team-screen';
