import { RECEPTION_FAULTS, type ReceptionFault } from '@pos/core';
import { ACECF_LAYOUT } from './layouts';
import { envelop, type Signer, signatureOf } from './signature';
import { addDgiiEscapes, element, type Fields, type Layout, writeCanonicalXml } from './xml';

const ARECF = element(
  'ARECF',
  element(
    'DetalleAcusedeRecibo',
    'Version',
    'RNCEmisor',
    'RNCComprador',
    'eNCF',
    'Estado',
    'CodigoMotivoNoRecibido',
    'FechaHoraAcuseRecibo',
  ),
);

async function sign(layout: Layout, fields: Fields, signer: Signer): Promise<string> {
  const canonical = writeCanonicalXml(layout, { Version: '1.0', ...fields });
  return envelop(addDgiiEscapes(canonical), await signatureOf(canonical, signer));
}

type AcknowledgementFields = Record<'RNCEmisor' | 'RNCComprador' | 'eNCF' | 'FechaHoraAcuseRecibo', string>;

/** The ARECF, with which a buyer says that an e-CF was received, or why not. */
export function signAcknowledgement(
  fields: AcknowledgementFields,
  fault: ReceptionFault | null,
  signer: Signer,
): Promise<string> {
  const code = fault && String(RECEPTION_FAULTS.indexOf(fault) + 1);
  return sign(ARECF, { ...fields, Estado: fault ? '1' : '0', CodigoMotivoNoRecibido: code }, signer);
}

/** As DGII names and writes them, since its certification set must be copied as text. `Estado` is 1, or 2 to refuse. */
type ApprovalFields = Record<
  'RNCEmisor' | 'eNCF' | 'FechaEmision' | 'MontoTotal' | 'RNCComprador' | 'Estado' | 'FechaHoraAprobacionComercial',
  string
> & { DetalleMotivoRechazo: string | null };

/** The ACECF, with which a buyer approves or refuses an e-CF. */
export const signApproval = (fields: ApprovalFields, signer: Signer): Promise<string> =>
  sign(ACECF_LAYOUT, fields, signer);
