import { type DgiiEnvironment, formatFiscalTime, goesAsSummary, type InvoiceBody, textIn, toCents } from '@pos/core';
import { type DgiiHosts, serviceUrl } from './hosts';
import { issueDate } from './invoice-fields';
import type { Fields } from './xml';

interface Destination {
  hosts: DgiiHosts;
  environment: DgiiEnvironment;
}

/** The link in a receipt's QR. DGII compares each value, as text, with the signed XML. */
export function qrUrlOfFields(
  fields: Fields,
  { securityCode, summarized }: { securityCode: string; summarized: boolean },
  { hosts, environment }: Destination,
): string {
  const [rncemisor, encf, montototal] = [
    textIn(fields, 'RNCEmisor'),
    textIn(fields, 'eNCF'),
    textIn(fields, 'MontoTotal'),
  ];
  if (summarized) {
    return serviceUrl(hosts.fc, environment, 'consultatimbrefc', {
      rncemisor,
      encf,
      montototal,
      codigoseguridad: securityCode,
    });
  }
  return serviceUrl(hosts.ecf, environment, 'consultatimbre', {
    rncemisor,
    rnccomprador: /^E4[37]/.test(encf ?? '') ? null : textIn(fields, 'RNCComprador'),
    encf,
    fechaemision: textIn(fields, 'FechaEmision'),
    montototal,
    fechafirma: textIn(fields, 'FechaHoraFirma'),
    codigoseguridad: securityCode,
  });
}

export function qrUrl(
  body: InvoiceBody,
  { encf, securityCode, signedAt }: { encf: string; securityCode: string; signedAt: Date },
  destination: Destination,
): string {
  const fields = {
    RNCEmisor: body.issuer.rnc,
    RNCComprador: body.buyer?.taxId ?? null,
    eNCF: encf,
    FechaEmision: issueDate(body),
    MontoTotal: body.total,
    FechaHoraFirma: formatFiscalTime(signedAt),
  };
  const summarized = goesAsSummary(body.ecfType, toCents(body.total));
  return qrUrlOfFields(fields, { securityCode, summarized }, destination);
}
