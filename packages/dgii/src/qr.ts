import { type DgiiEnvironment, formatFiscalTime, goesAsSummary, type InvoiceBody, toCents } from '@pos/core';
import { type DgiiHosts, serviceUrl } from './hosts';
import { issueDate } from './invoice-fields';

/** The link in a receipt's QR. DGII compares each value, as text, with the signed XML. */
export function qrUrl(
  body: InvoiceBody,
  { encf, securityCode, signedAt }: { encf: string; securityCode: string; signedAt: Date },
  { hosts, environment }: { hosts: DgiiHosts; environment: DgiiEnvironment },
): string {
  if (goesAsSummary(body.ecfType, toCents(body.total))) {
    return serviceUrl(hosts.fc, environment, 'consultatimbrefc', {
      rncemisor: body.issuer.rnc,
      encf,
      montototal: body.total,
      codigoseguridad: securityCode,
    });
  }
  return serviceUrl(hosts.ecf, environment, 'consultatimbre', {
    rncemisor: body.issuer.rnc,
    rnccomprador: body.ecfType === 'E43' || body.ecfType === 'E47' ? null : (body.buyer?.taxId ?? null),
    encf,
    fechaemision: issueDate(body),
    montototal: body.total,
    fechafirma: formatFiscalTime(signedAt),
    codigoseguridad: securityCode,
  });
}
