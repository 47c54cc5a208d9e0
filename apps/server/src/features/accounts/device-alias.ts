import { hash } from 'node:crypto';

/**
 * The id by which a business knows a device, as a version 8 UUID. The true one stays on the device: whoever has it
 * can use up that device's tries at sign-in, and spend the codes that it asks for.
 */
export const deviceAlias = (businessId: string, deviceId: string): string =>
  hash('sha256', `${businessId} ${deviceId}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
