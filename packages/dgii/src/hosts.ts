import type { DgiiEnvironment } from '@pos/core';

/** Base URLs, without the environment. `fc` serves the summaries of small consumer invoices; `ecf`, all the rest. */
export interface DgiiHosts {
  ecf: string;
  fc: string;
}

export const DGII_HOSTS: DgiiHosts = { ecf: 'https://ecf.dgii.gov.do', fc: 'https://fc.dgii.gov.do' };

/** Null parameters are left out. Colons stay as they are, as in DGII's own links. */
export function serviceUrl(
  host: string,
  environment: DgiiEnvironment,
  path: string,
  query: Record<string, string | null> = {},
): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === null ? [] : `${name}=${encodeURIComponent(value).replace(/%3A/g, ':')}`,
  );
  const url = `${host.replace(/\/$/, '')}/${environment}/${path}`;
  return parameters.length > 0 ? `${url}?${parameters.join('&')}` : url;
}
