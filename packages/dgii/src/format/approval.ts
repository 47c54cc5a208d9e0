import { ANY_NCF, DATE, decimal, TAX_ID, TIME, text, VERSION, whole } from './forms';
import { group, REQUIRED, ruleOf, value } from './rule';

/** A buyer's commercial approval of an e-CF, or its refusal. */
export const ACECF = group('ACECF', REQUIRED, [
  group('DetalleAprobacionComercial', REQUIRED, [
    value('Version', VERSION, REQUIRED),
    value('RNCEmisor', TAX_ID, REQUIRED),
    value('eNCF', ANY_NCF, REQUIRED),
    value('FechaEmision', DATE, REQUIRED),
    value('MontoTotal', decimal(2, { padded: 'always' }), REQUIRED),
    value('RNCComprador', TAX_ID, REQUIRED),
    value('Estado', whole(1, 2), REQUIRED),
    value('DetalleMotivoRechazo', text(250)),
    value('FechaHoraAprobacionComercial', TIME, REQUIRED),
  ]),
]);

export const ACECF_RULE = ruleOf(ACECF);
