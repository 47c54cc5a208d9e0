import type { DgiiEnvironment } from '../ecf';

/** What DGII requires of every electronic receiver, after a prefix of the receiver's choice. */
export const RECEIVER_PATHS = {
  reception: '/fe/recepcion/api/ecf',
  approval: '/fe/aprobacioncomercial/api/ecf',
  seed: '/fe/autenticacion/api/semilla',
  token: '/fe/autenticacion/api/validacioncertificado',
} as const;

export const RECEIVER_ROOT = '/receptor/';

type ReceptionUrls = Record<'base' | keyof typeof RECEIVER_PATHS, string>;

/**
 * Where a business receives. DGII's directory holds `base` for all three services, and callers add the rest.
 * Only what arrives under `ecf` reaches the inbox.
 */
export function receptionUrls(
  publicUrl: string,
  businessId: string,
  environment: DgiiEnvironment | ':environment',
): ReceptionUrls {
  const base = `${publicUrl.replace(/\/$/, '')}${RECEIVER_ROOT}${businessId}/${environment}`;
  const { reception, approval, seed, token } = RECEIVER_PATHS;
  return { base, reception: base + reception, approval: base + approval, seed: base + seed, token: base + token };
}
